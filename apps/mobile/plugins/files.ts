import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ExportedConfigWithProps } from 'expo/config-plugins';

export function resourcesOf({ modRequest }: ExportedConfigWithProps<unknown>): string {
  return join(modRequest.platformProjectRoot, 'app/src/main/res');
}

export function write(path: string, text: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, `${text}\n`);
}
