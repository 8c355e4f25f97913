import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { bundledVariables, expoExport } from './expo.ts';
import { APP, inTurn, ROOT, runStep } from './step.ts';
import { addWorkers } from './web-workers.ts';

const OUTPUT = join(APP, 'dist');
const STAMP = '.inputs';
const INPUT_FOLDERS = ['apps/mobile', 'packages/client', 'packages/protocol', 'scripts/setup'];
const NOT_INPUT = /^(node_modules|dist|android|ios|\.expo)$|\.(test\.ts|jest\.tsx|md)$/;
const COMPRESSIBLE = /\.(html|js|mjs|css|json|webmanifest|svg|wasm|ttf|otf|wav|ico)$/;
/** The levels above this are many times slower, which a first start would wait for. */
const BROTLI_QUALITY = 9;

/** Builds apps/mobile/dist unless it was built from exactly these sources. */
export async function ensureWebBuild(): Promise<void> {
  if (isBuiltFrom(hashInputs())) return;
  await inTurn('web-build', async () => {
    const inputs = hashInputs();
    if (isBuiltFrom(inputs)) return;
    // Built aside, so that a failed or interrupted build leaves the last good one in place.
    const draft = join(APP, '.expo/web-build');
    await runStep('Building the web app', expoExport('web', draft));
    await addWorkers(draft);
    const files = filesIn(draft).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(files.map(precompress));
    await writeFile(join(draft, STAMP), inputs);
    await rm(OUTPUT, { recursive: true, force: true });
    await rename(draft, OUTPUT);
  });
}

function isBuiltFrom(inputs: string): boolean {
  const stamp = join(OUTPUT, STAMP);
  return existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs;
}

function hashInputs(): string {
  const sources = INPUT_FOLDERS.flatMap((folder) => filesIn(join(ROOT, folder), NOT_INPUT));
  const digest = createHash('sha256').update(bundledVariables());
  for (const file of [join(ROOT, 'package-lock.json'), ...sources.sort()]) {
    digest.update(`\0${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return digest.digest('hex');
}

function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    if (skip?.test(entry.name)) return [];
    const path = join(folder, entry.name);
    if (entry.isDirectory()) return filesIn(path, skip);
    return entry.isFile() ? [path] : [];
  });
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }));
}
