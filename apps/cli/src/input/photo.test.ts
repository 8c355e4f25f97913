import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { preparePhoto } from './photo.ts';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];

/** 96 by 64, red on the left and blue on the right. `turned.heic` is this picture, marked as a quarter turn. */
function flag() {
  const pixels = Array.from({ length: 96 * 64 }, (_, index) => (index % 96 < 48 ? RED : BLUE));
  return sharp(Buffer.from(pixels.flat()), { raw: { width: 96, height: 64, channels: 3 } });
}

async function prepare(bytes) {
  const folder = await mkdtemp(join(tmpdir(), 'nudge-photo-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'photo.png'), await bytes);
  return preparePhoto(join(folder, 'photo.png'));
}

async function colourAt({ bytes }, left, top) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => (value > 127 ? 255 : 0));
}

test.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'])('%s becomes a JPEG, whatever its name', async (format) => {
  const photo = await prepare(flag().toFormat(format).toBuffer());
  expect(await sharp(photo.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
  expect([await colourAt(photo, 10, 30), await colourAt(photo, 85, 30)]).toEqual([RED, BLUE]);
});

const turnedHeic = () => readFile(new URL('testing/turned.heic', import.meta.url));
const turnedJpeg = () =>
  flag()
    .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

test.each([
  ['JPEG', turnedJpeg],
  ['HEIC', turnedHeic],
])('a %s that was taken sideways comes out upright and without EXIF', async (_format, picture) => {
  const photo = await prepare(picture());
  expect(photo).toMatchObject({ width: 64, height: 96 });
  expect([await colourAt(photo, 30, 10), await colourAt(photo, 30, 85)]).toEqual([RED, BLUE]);
  expect((await sharp(photo.bytes).metadata()).exif).toBeUndefined();
});

test('transparency becomes white', async () => {
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } } });
  expect(await colourAt(await prepare(clear.png().toBuffer()), 4, 4)).toEqual([255, 255, 255]);
});

test('a large picture that compresses badly still fits the limits', async () => {
  const noise = randomBytes(2100 * 2100 * 3).map((value) => (value > 127 ? 255 : 0));
  const photo = await prepare(
    sharp(noise, { raw: { width: 2100, height: 2100, channels: 3 } })
      .png({ compressionLevel: 0 })
      .toBuffer(),
  );
  expect(photo).toMatchObject({ width: 2048, height: 2048 });
  expect(photo.bytes.length).toBeLessThanOrEqual(3_000_000);
});

test('what is not a whole picture is refused with its cause', async () => {
  const half = async (bytes) => (await bytes).subarray(0, (await bytes).length * 0.55);
  await expect(prepare('')).rejects.toThrow('is empty');
  await expect(prepare('Dear Sam')).rejects.toThrow('is not a JPEG');
  await expect(prepare('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).rejects.toThrow(
    'is not a JPEG',
  );
  await expect(prepare(half(flag().resize(960).jpeg().toBuffer()))).rejects.toThrow('damaged or incomplete');
  await expect(prepare(half(turnedHeic()))).rejects.toThrow('damaged or incomplete');
  await expect(prepare(Buffer.alloc(100_000_001))).rejects.toThrow('over 100 MB');
  await expect(preparePhoto(tmpdir())).rejects.toThrow('is a folder');
  await expect(preparePhoto(join(tmpdir(), 'no-such-photo.jpg'))).rejects.toThrow('does not exist');
});
