import { type Position, timings } from '@nudge/protocol';

/** About a metre. Always in Western digits with a point, since people read them out and paste them into maps. */
const DECIMALS = 5;

export const coordinatesOf = ({ latitude, longitude }: Position): [string, string] => [
  latitude.toFixed(DECIMALS),
  longitude.toFixed(DECIMALS),
];

export const isStale = (position: Position, now: number): boolean =>
  now - position.takenAt > timings.positionStaleAfter;

export function mapsLink(position: Position, platform: string): string {
  const [latitude, longitude] = coordinatesOf(position);
  const point = `${latitude},${longitude}`;
  if (platform === 'ios') return `https://maps.apple.com/?ll=${point}&q=SOS`;
  if (platform === 'android') return `geo:${point}?q=${point}(SOS)`;
  return `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}#map=17/${latitude}/${longitude}`;
}
