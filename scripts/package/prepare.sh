#!/bin/sh
# npm runs this after every install in a checkout, which needs no package, and before it packs one or installs one
# from git, which do. Only in the first is the checkout itself the project that npm is working on.
set -eu
root=$(pwd -P)
project=$(cd "${npm_config_local_prefix:-.}" && pwd -P)
case ${npm_command-} in
  pack | publish | link) ;;
  *) [ "$project" != "$root" ] || [ "${npm_config_global-}" = true ] || exit 0 ;;
esac

# For a global install from git, npm installs its temporary clone globally too. That puts a link to the clone where
# the package is about to be unpacked, and the package would be deleted with the clone.
installed="${npm_config_global_prefix-}/lib/node_modules/${npm_package_name-}"
if [ -n "${_PACOTE_NO_PREPARE_-}" ] && [ -L "$installed" ] && [ "$(realpath "$installed")" = "$root" ]; then
  rm "$installed"
  mkdir "$installed"
fi

# These describe the outer install, and would send the checkout's own packages there.
unset npm_config_global npm_config_prefix npm_config_location npm_config_dry_run npm_config_install_links
exec scripts/run node scripts/build-package.ts >&2
