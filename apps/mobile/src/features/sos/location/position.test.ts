import { expect, test } from 'vitest';
import { mapsLink } from './position';

test('each platform opens its own maps, also on the equator and just off the meridian', () => {
  const position = { latitude: 0, longitude: 1e-7, accuracyM: 8, takenAt: 0 };
  expect(['ios', 'android', 'web'].map((platform) => mapsLink(position, platform))).toEqual([
    'https://maps.apple.com/?ll=0.00000,0.00000&q=SOS',
    'geo:0.00000,0.00000?q=0.00000,0.00000(SOS)',
    'https://www.openstreetmap.org/?mlat=0.00000&mlon=0.00000#map=17/0.00000/0.00000',
  ]);
});
