import { createHash } from 'node:crypto';
import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, parse, relative } from 'node:path';
import { type BuildOptions, build } from 'esbuild';
import { APP } from './step.ts';

const SOURCES = join(APP, 'web');
/** Beside Expo's own files, whose names also change with their content. */
const HASHED = '/_expo/static/workers';
const ICONS = ['favicon', 'notification', 'pwa_192', 'pwa_512', 'pwa_maskable'];
const NOT_CACHED = /^\/(index\.html|metadata\.json)$/;

const shared: BuildOptions = { bundle: true, minify: true, target: 'es2022', tsconfig: join(SOURCES, 'tsconfig.json') };

/** Adds to an Expo web export what Metro does not build: the workers, the microphone's worklet and the icons. */
export async function addWorkers(output: string): Promise<void> {
  const worker = await bundleHashed(output, 'database-worker.ts', { format: 'esm', loader: { '.wasm': 'file' } });
  const opener = await bundleHashed(output, 'envelope-worker.ts', { format: 'esm' });
  const heic = await bundleHashed(output, 'heic-worker.ts', { format: 'esm' });
  const worklet = await bundleHashed(output, 'microphone-worklet.ts', { format: 'esm' });
  const boot = await bundleHashed(output, 'boot.ts', {
    define: {
      DATABASE_WORKER_URL: JSON.stringify(worker),
      ENVELOPE_WORKER_URL: JSON.stringify(opener),
      HEIC_WORKER_URL: JSON.stringify(heic),
      MICROPHONE_WORKLET_URL: JSON.stringify(worklet),
    },
  });
  const page = join(output, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('<title>', `<script src="${boot}"></script>\n<title>`));

  await mkdir(join(output, 'icons'), { recursive: true });
  for (const icon of ICONS) await copyFile(join(APP, `assets/icons/${icon}.png`), join(output, `icons/${icon}.png`));

  await build({
    ...shared,
    entryPoints: [join(SOURCES, 'service-worker/main.ts')],
    outfile: join(output, 'service-worker.js'),
    define: { BUILD: JSON.stringify(await describeBuild(output)) },
  });
}

async function bundleHashed(output: string, entry: string, options: BuildOptions): Promise<string> {
  const { metafile } = await build({
    ...shared,
    ...options,
    entryPoints: [join(SOURCES, entry)],
    outdir: join(output, HASHED),
    entryNames: '[name]-[hash]',
    publicPath: HASHED,
    metafile: true,
  });
  const [script] = Object.keys(metafile.outputs).filter((file) => file.endsWith('.js'));
  return `${HASHED}/${basename(script as string)}`;
}

async function describeBuild(output: string): Promise<{ id: string; files: string[]; screens: string[] }> {
  const entries = await readdir(output, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => `/${relative(output, join(entry.parentPath, entry.name))}`)
    .sort();
  const digest = createHash('sha256');
  for (const file of files) digest.update(file).update(await readFile(join(output, file)));
  const routes = (await readdir(join(APP, 'src/app'))).map((file) => parse(file).name);
  return {
    id: digest.digest('hex').slice(0, 16),
    files: files.filter((file) => !NOT_CACHED.test(file)),
    screens: routes.map((route) => (route === 'index' ? '' : route)),
  };
}
