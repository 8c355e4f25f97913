import { join } from 'node:path';
import type { Theme } from '@nudge/protocol';
import type { Counterpart } from '../harness/counterpart.ts';
import { Stage, type VisitOptions } from '../harness/stage.ts';
import { startTileServer } from '../harness/tiles.ts';
import { firstRun, obstacles, settings } from './account.ts';
import { circle, contactMenu } from './circle.ts';
import { detour, PLAIN_HOST } from './detour.ts';
import { gatherFamily } from './family.ts';
import { ringing, thread } from './nudges.ts';
import { checkIn, incomingSos, ownSos } from './sos.ts';
import { type Look, Tour } from './tour.ts';
import { troubles } from './troubles.ts';

export type { Pose, Tour } from './tour.ts';

export interface TourOptions extends VisitOptions {
  /** Poses the rare and passing states in place of the usual ones. */
  detour?: 'short' | 'whole';
  themes?: readonly Theme[];
  /** The browser's text size, where 1 is its default. */
  textScale?: number;
  databaseUrl?: string;
  /** Adds to Sam's account once the family is in it. */
  fill?(tour: Tour, phone: Counterpart): Promise<void>;
}

const MAP_CREDIT = 'Test tiles';
const STOPPED_AT = join(import.meta.dirname, '../../output/failures/tour.png');

async function walk(tour: Tour, fill: TourOptions['fill']): Promise<void> {
  const phone = await firstRun(tour);
  const family = await gatherFamily(tour, phone);
  await fill?.(tour, phone);
  await circle(tour, phone, family);
  await thread(tour, phone, family);
  await contactMenu(tour);
  await tour.sam.goHome();
  await ringing(tour, phone, family);
  await settings(tour);
  await ownSos(tour, phone, family);
  await incomingSos(tour, family);
  await checkIn(tour);
  await troubles(tour, phone, family);
  await obstacles(tour, phone);
}

/** Poses every screen and important state, through a real server and real engines, and calls `look` at each. */
export async function takeTour(options: TourOptions, look: Look): Promise<void> {
  const { detour: length, themes = ['sunrise'], textScale = 1, databaseUrl, fill, ...visit } = options;
  const tiles = await startTileServer();
  const stage = await Stage.open({
    databaseUrl,
    allowedOrigins: [tiles.origin],
    env: { NUDGE_MAP_TILES_URL: `${tiles.origin}/{z}/{x}/{y}.svg`, NUDGE_MAP_ATTRIBUTION: MAP_CREDIT },
    browserArgs: [
      `--blink-settings=defaultFontSize=${16 * textScale}`,
      `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
    ],
  });
  try {
    const sam = await stage.visit({ path: length ? '/icons/favicon.png' : '/', ...visit });
    const tour = new Tour(stage, sam, themes, look);
    tour.typed(MAP_CREDIT);
    await (length ? detour(tour, length) : walk(tour, fill));
  } catch (error) {
    await stage.visitors[0]?.page.screenshot({ path: STOPPED_AT });
    throw error;
  } finally {
    tiles.close();
    await stage.close();
  }
}
