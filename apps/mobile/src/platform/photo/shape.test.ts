import { expect, test } from 'vitest';
import { avatarPhoto, fitPhoto, nudgePhoto } from './shape';

const small = async () => new Uint8Array(1000);

test('a large photo gets a 2048 px long edge and a small one is not enlarged', async () => {
  expect(await fitPhoto({ width: 3024, height: 4032 }, nudgePhoto, small)).toMatchObject({ width: 1536, height: 2048 });
  expect(await fitPhoto({ width: 640, height: 480 }, nudgePhoto, small)).toMatchObject({ width: 640, height: 480 });
  expect(await fitPhoto({ width: 9000, height: 1 }, nudgePhoto, small)).toMatchObject({ width: 2048, height: 1 });
});

test('an avatar is the square in the middle', async () => {
  const crops = [];
  const photo = await fitPhoto({ width: 1600, height: 1200 }, avatarPhoto, ({ crop }) => {
    crops.push(crop);
    return small();
  });
  expect(photo).toMatchObject({ width: 320, height: 320 });
  expect(crops).toEqual([{ originX: 200, originY: 0, width: 1200, height: 1200 }]);
});

test('a photo that compresses badly shrinks until it fits', async () => {
  const noise = async ({ width, height, quality }) => new Uint8Array(Math.round(width * height * quality * 2));
  const photo = await fitPhoto({ width: 4000, height: 4000 }, nudgePhoto, noise);
  expect(photo.bytes.length).toBeLessThanOrEqual(3_000_000);
  expect(photo.width).toBeGreaterThan(1200);
});
