# Sourced with $root set. Leaves a suitable Node first on PATH, and the packages installed.
# Stdin and stdout belong to the command that follows, so nothing here touches them.

node_is_suitable() {
  case $(node --version 2>/dev/null) in
    v24.[0-2].*) return 1 ;;
    v24.* | v2[6-9].* | v[3-9][0-9].*) return 0 ;;
    *) return 1 ;;
  esac
}

fetch_node() {
  conda_tool=$(command -v micromamba || command -v mamba || command -v conda) || {
    echo "Urgent Nudge needs Node 24. Install it from https://nodejs.org, or install micromamba to have it fetched."
    exit 1
  }
  mkdir -p "$root/.toolchain"
  node_lock="$root/.toolchain/node.lock"
  [ -w "$root/.toolchain" ] || {
    echo "Cannot fetch Node 24: $root/.toolchain is not writable."
    exit 1
  }
  until ln -s "$$" "$node_lock" 2>/dev/null; do
    if kill -0 "$(readlink "$node_lock")" 2>/dev/null; then sleep 1; else rm -f "$node_lock"; fi
  done
  if [ ! -e "$node_prefix/.complete" ]; then
    echo "Fetching Node 24 from conda-forge into .toolchain. This happens once."
    rm -rf "$node_prefix"
    "$conda_tool" create -q -y -p "$node_prefix" --override-channels -c conda-forge nodejs=24
    touch "$node_prefix/.complete"
  fi
  rm -f "$node_lock"
}

if ! node_is_suitable; then
  node_prefix="$root/.toolchain/node"
  [ -e "$node_prefix/.complete" ] || fetch_node >&2 </dev/null
  PATH="$node_prefix/bin:$PATH"
fi

cmp -s "$root/package-lock.json" "$root/node_modules/.installed-lock.json" ||
  node "$root/scripts/setup/packages.ts" >&2 </dev/null
