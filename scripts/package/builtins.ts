import { isBuiltin } from 'node:module';
import { relative } from 'node:path';
import type { Plugin } from 'esbuild';

/**
 * Importing one of Node's own modules reads every export, and so loads all that Node keeps lazy: `node:process` opens
 * stdin, and `node:util` loads a dozen more. This takes each module's object instead.
 */
export const builtinsAsTheyAre: Plugin = {
  name: 'builtins-as-they-are',
  setup(build): void {
    // The suffix gives each importer its own line of code, where a shared one would become a file to load.
    build.onResolve({ filter: /^[\w:/]+$/ }, ({ path, importer, kind }) =>
      isBuiltin(path) && kind === 'import-statement'
        ? { path, namespace: 'builtin', suffix: `?${relative(build.initialOptions.absWorkingDir ?? '', importer)}` }
        : undefined,
    );
    build.onLoad({ filter: /./, namespace: 'builtin' }, ({ path }) => ({
      contents: `module.exports = process.getBuiltinModule('${path}');`,
    }));
  },
};
