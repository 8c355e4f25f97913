import { isBuiltin } from 'node:module';
import { relative } from 'node:path';
import type { Plugin } from 'esbuild';

/** Each export is read in a call that is marked pure, so the bundle keeps only the reads that something imports. */
function standInFor(id: string): string {
  const exports = Object.keys(process.getBuiltinModule(id) ?? {}).filter((name) => name !== 'default');
  return [
    `const builtin = /* @__PURE__ */ process.getBuiltinModule('${id}');`,
    'export default builtin;',
    ...exports.map(
      (name) => `const $${name} = /* @__PURE__ */ Reflect.get(builtin, '${name}'); export { $${name} as ${name} };`,
    ),
  ].join('\n');
}

/**
 * Importing one of Node's own modules reads every export, and so loads all that Node keeps lazy: `node:process` opens
 * stdin, and `node:util` loads a dozen more. This reads only what is used.
 */
export const lazyBuiltins: Plugin = {
  name: 'lazy-builtins',
  setup(build): void {
    // The suffix gives each importer its own copy, where a shared one would become a file to load.
    build.onResolve({ filter: /^[\w:/]+$/ }, ({ path, importer, kind }) =>
      isBuiltin(path) && kind === 'import-statement'
        ? { path, namespace: 'builtin', suffix: `?${relative(build.initialOptions.absWorkingDir ?? '', importer)}` }
        : undefined,
    );
    build.onLoad({ filter: /./, namespace: 'builtin' }, ({ path }) => ({ contents: standInFor(path) }));
  },
};
