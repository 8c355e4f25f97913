import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { GUIDE, withSettingsTable } from './settings-table.ts';

test('the hosting guide lists the settings as they are declared (npm run docs:settings)', () => {
  const guide = readFileSync(GUIDE, 'utf8');
  expect(guide).toBe(withSettingsTable(guide));
});
