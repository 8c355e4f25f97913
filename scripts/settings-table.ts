// Writes the table of settings in the hosting guide from their declarations.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { settings } from '@nudge/server';
import { ROOT } from './setup/step.ts';

export const GUIDE = join(ROOT, 'docs/hosting.md');
const TABLE = /^\| Variable \| Default \| Meaning \|\n(\|.*\n)*/m;

export function withSettingsTable(guide: string): string {
  if (!TABLE.test(guide)) throw new Error('The hosting guide has no table of settings.');
  const rows = Object.values(settings).map((setting) => {
    const byDefault = 'default' in setting ? `\`${setting.default}\`` : '';
    return `| \`${setting.variable}\` | ${byDefault} | ${setting.help.replaceAll('|', '\\|')} |\n`;
  });
  return guide.replace(TABLE, () => `| Variable | Default | Meaning |\n|---|---|---|\n${rows.join('')}`);
}

if (import.meta.main) writeFileSync(GUIDE, withSettingsTable(readFileSync(GUIDE, 'utf8')));
