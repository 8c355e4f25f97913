import type { Feature } from '../feature.ts';
import { account } from './account/index.ts';
import { apple } from './apple/index.ts';
import { avatars } from './avatars/index.ts';
import { checkIn } from './check-in/index.ts';
import { circle } from './circle/index.ts';
import { crashes } from './crashes/index.ts';
import { deletion } from './deletion/index.ts';
import { media } from './media/index.ts';
import { nudges } from './nudges/index.ts';
import { push } from './push/index.ts';
import { reports } from './reports/index.ts';
import { retention } from './retention/index.ts';
import { sos } from './sos/index.ts';
import { sync } from './sync/index.ts';

/** A snapshot lists its parts in this order, so people and their keys come before what they sent. */
export const features: Feature[] = [
  account,
  circle,
  nudges,
  reports,
  deletion,
  sync,
  sos,
  checkIn,
  media,
  avatars,
  push,
  apple,
  crashes,
  retention,
];
