import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const APP = join(ROOT, 'apps/mobile');

/** The text of the app's files that match, by path. */
export function sources(pattern: string): Record<string, string> {
  const paths = globSync(pattern, { cwd: APP }).sort();
  return Object.fromEntries(paths.map((path) => [path, readFileSync(join(APP, path), 'utf8')]));
}

/** Loads one of the app's modules that needs no React Native, with the app's own `@/` imports. */
// biome-ignore lint/suspicious/noExplicitAny: the app's types need its own compiler settings.
export async function importFromApp(path: string): Promise<any> {
  const { outputFiles } = await build({ entryPoints: [join(APP, path)], bundle: true, format: 'esm', write: false });
  return import(`data:text/javascript;base64,${Buffer.from(outputFiles[0]?.text ?? '').toString('base64')}`);
}
