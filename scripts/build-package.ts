// Builds dist/, which is what the npm package runs: the command, the server and the web app.
import { chmod, cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { lazyBuiltins } from './package/builtins.ts';
import { licenceNotices } from './package/notices.ts';
import { APP, inTurn, ROOT } from './setup/step.ts';
import { ensureWebBuild } from './setup/web-build.ts';

const OUTPUT = join(ROOT, 'dist');

await ensureWebBuild();
await inTurn('package', async () => {
  await rm(OUTPUT, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/cli/src/main.ts'],
    outdir: OUTPUT,
    bundle: true,
    // A command then loads only what it uses: `send` never reads the server.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    // They hold native code and WebAssembly, so npm installs them beside the bundle.
    external: Object.keys(manifest.dependencies),
    define: { PACKAGED_WEB_FOLDER: '"web"' },
    // Bundled CommonJS libraries require Node's own modules.
    banner: { js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);` },
    plugins: [lazyBuiltins],
    metafile: true,
    logLevel: 'warning',
  });
  await writeFile(
    join(OUTPUT, 'LICENCES.txt'),
    licenceNotices(Object.keys(metafile.inputs).filter((file) => !file.startsWith('builtin:'))),
  );
  await cp(join(APP, 'dist'), join(OUTPUT, 'web'), { recursive: true });
  await cp(join(ROOT, 'scripts/package/launcher.js'), join(ROOT, manifest.bin.nudge));
  await chmod(join(ROOT, manifest.bin.nudge), 0o755);
});
