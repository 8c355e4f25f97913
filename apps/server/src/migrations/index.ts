import type { Migration } from '../infra/db/migrate.ts';
import { apple } from './apple.ts';
import { checkIn } from './check-in.ts';
import { core } from './core.ts';
import { erasures } from './erasures.ts';
import { hotPath } from './hot-path.ts';
import { media } from './media.ts';
import { nudges } from './nudges.ts';
import { retention } from './retention.ts';
import { sos } from './sos.ts';

/** In the order that they apply. Once released, a migration never changes: a new one follows it. */
export const migrations: Migration[] = [core, nudges, sos, checkIn, media, apple, retention, erasures, hotPath];
