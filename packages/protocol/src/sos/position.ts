import { timings } from '../limits.ts';
import type { Position } from './schemas.ts';

/** About a metre. Always in Western digits with a point, since people read them out and paste them into maps. */
const DECIMALS = 5;

export const coordinatesOf = ({ latitude, longitude }: Position): [string, string] => [
  latitude.toFixed(DECIMALS),
  longitude.toFixed(DECIMALS),
];

export const isStale = (position: Position, now: number): boolean =>
  now - position.takenAt > timings.positionStaleAfter;
