import { hash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { APP, type Command, installedTool, TOOLCHAIN } from './step.ts';

/** The variables that Expo writes into a bundle. */
export function bundledVariables(): string {
  const entries = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return JSON.stringify(entries.sort());
}

export function expoExport(platform: 'web' | 'android' | 'ios', outputDir: string): Command {
  // Metro caches in TMPDIR, where checkouts and users would share it, and does not notice a changed variable.
  const cache = join(TOOLCHAIN, 'metro', hash('sha256', bundledVariables()).slice(0, 8));
  mkdirSync(cache, { recursive: true });
  // The Hermes compiler ships for Linux on x86-64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  return {
    argv: [installedTool('expo'), 'export', '--platform', platform, '--output-dir', outputDir, ...bytecode],
    cwd: APP,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', CI: '1', NODE_ENV: 'production', TMPDIR: cache },
  };
}
