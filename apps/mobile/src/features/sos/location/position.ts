import { coordinatesOf, type Position } from '@nudge/protocol';

export function mapsLink(position: Position, platform: string): string {
  const [latitude, longitude] = coordinatesOf(position);
  const point = `${latitude},${longitude}`;
  if (platform === 'ios') return `https://maps.apple.com/?ll=${point}&q=SOS`;
  if (platform === 'android') return `geo:${point}?q=${point}(SOS)`;
  return `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}#map=17/${latitude}/${longitude}`;
}
