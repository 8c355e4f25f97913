// Runs a TypeScript script that imports from the app, whose imports have no file extensions.
import { build } from 'esbuild';

const { outputFiles } = await build({
  entryPoints: [process.argv[2]],
  bundle: true,
  write: false,
  format: 'esm',
  platform: 'node',
  plugins: [
    {
      name: 'installed-packages',
      setup(bundler) {
        bundler.onResolve({ filter: /^[@a-z]/ }, ({ path, kind }) =>
          kind === 'entry-point' ? undefined : { path: import.meta.resolve(path), external: true },
        );
      },
    },
  ],
});
await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
