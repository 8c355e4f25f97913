import type { Feature } from '../feature.ts';
import { checkIn } from './check-in/index.ts';
import { sos } from './sos/index.ts';

/** A snapshot lists its parts in this order, so people and their keys come before what they sent. */
export const features: Feature[] = [sos, checkIn];
