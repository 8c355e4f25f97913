// Saves every screen in e2e/output/screenshots, with contact sheets, and refreshes the pictures in docs/screenshots.

import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { themes } from '@nudge/protocol';
import sharp from 'sharp';
import startPostgres from '../../packages/testkit/src/postgres/global-setup.ts';
import { DESKTOP } from './harness/stage.ts';
import { type TourOptions, takeTour } from './tour/index.ts';
import { keepsMoving } from './tour/inspect.ts';

const OUTPUT = join(import.meta.dirname, '../output/screenshots');
const DOCS = join(import.meta.dirname, '../../docs/screenshots');
const SHEET = { width: 2000, gap: 12, rows: 2 };

const views: Record<string, TourOptions> = {
  phone: { themes, deviceScaleFactor: 2 },
  wide: { viewport: DESKTOP, deviceScaleFactor: 2 },
  rtl: { locale: 'ar-XB' },
  'large-text': { viewport: { width: 320, height: 568 }, textScale: 2 },
};

const published: Record<string, string> = {
  'phone-sunrise home': 'home.png',
  'phone-ocean thread': 'thread.png',
  'phone-sunrise urgent': 'urgent.png',
  'phone-night sos-responded': 'sos.png',
  'wide-sunrise thread': 'wide.png',
};

async function saveContactSheets(set: string, files: string[]): Promise<void> {
  const shape = await sharp(files[0]).metadata();
  const columns = shape.width > shape.height ? 3 : 6;
  const rows = shape.width > shape.height ? 2 * SHEET.rows : SHEET.rows;
  const across = Math.floor(SHEET.width / columns);
  const width = across - SHEET.gap;
  const down = Math.round((width * shape.height) / shape.width) + SHEET.gap;
  for (let first = 0; first < files.length; first += columns * rows) {
    const tiles = files.slice(first, first + columns * rows).map(async (file, place) => ({
      input: await sharp(file).resize(width).toBuffer(),
      left: (place % columns) * across + SHEET.gap / 2,
      top: Math.floor(place / columns) * down + SHEET.gap / 2,
    }));
    await sharp({ create: { width: SHEET.width, height: rows * down, channels: 3, background: 'grey' } })
      .composite(await Promise.all(tiles))
      .toFile(join(OUTPUT, `${set}-${first / (columns * rows) + 1}.png`));
  }
}

async function photograph(view: string, options: TourOptions): Promise<void> {
  const sets = new Map<string, string[]>();
  await takeTour({ reducedMotion: 'reduce', ...options }, async ({ name, theme, visitor: { page }, isLive }) => {
    const set = `${view}-${theme}`;
    const files = sets.get(set) ?? [];
    if (files.length === 0) await rm(join(OUTPUT, set), { recursive: true, force: true });
    const path = join(OUTPUT, set, `${String(files.length + 1).padStart(2, '0')}-${name}.png`);
    sets.set(set, [...files, path]);
    if (!isLive) await keepsMoving(page);
    await page.screenshot({
      path,
      style: ':root :focus-visible { outline: none !important; box-shadow: none !important }',
    });
    const picture = published[`${set} ${name}`];
    if (picture) await sharp(path).png({ palette: true, dither: 0.5 }).toFile(join(DOCS, picture));
  });
  for (const [set, files] of sets) await saveContactSheets(set, files);
  console.log(`${view}: ${[...sets.values()].flat().length} pictures in ${OUTPUT}`);
}

const asked = process.argv.slice(2);
if (asked.some((view) => !(view in views))) {
  console.error(`Usage: npm run screenshots -- [${Object.keys(views).join('] [')}]`);
  process.exit(2);
}
await mkdir(DOCS, { recursive: true });
const stopPostgres = await startPostgres();
try {
  for (const view of asked.length > 0 ? asked : Object.keys(views)) {
    await photograph(view, { ...views[view] });
    await photograph(`${view}-rare`, { ...views[view], detour: 'whole' });
  }
} finally {
  await stopPostgres();
}
