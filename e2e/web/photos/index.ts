import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';

/** 1600 by 1200, red on the left and blue on the right, encoded with `heif-enc -q 60`. */
export const heic: Buffer = readFileSync(join(import.meta.dirname, 'halves.heic'));

export const GPS_MARK = 'WGS-84 home';

/** Red on the left; on the right blue, or nothing at all. */
export async function drawHalves(
  page: Page,
  type: string,
  width: number,
  height: number,
  right: string,
): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    ({ type, right, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
      for (const [half, colour] of ['red', right].entries()) {
        pen.fillStyle = colour;
        pen.fillRect((half * size.width) / 2, 0, size.width / 2, size.height);
      }
      return canvas.toDataURL(type);
    },
    { type, width, height, right },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',')), 'base64');
}

/** As a phone held upright saves it: the pixels on their side, with EXIF that says so and where it was taken. */
export function withPhoneExif(jpeg: Buffer): Buffer {
  const tiff = [
    '4d4d002a 00000008',
    // Two tags: orientation 6, and where the GPS tags are.
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    // Latitude north, and the map datum's name.
    '0002 0001 0002 00000002 4e000000 0012 0002 0000000c 00000044 00000000',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(`${GPS_MARK}\0`),
  ]);
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from([0xff, 0xe1, 0, exif.length + 2]), exif, jpeg.subarray(2)]);
}

/** The size of a picture as the browser decodes it, and the colours of its top left and bottom right. */
export function lookAt(page: Page, bytes: Uint8Array): Promise<{ width: number; height: number; corners: string[] }> {
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
    const { width, height } = image;
    const pen = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
    pen.drawImage(image, 0, 0);
    const names: Record<string, string> = { '100': 'red', '001': 'blue', '111': 'white', '000': 'black' };
    const corners = [0.1, 0.9].map((share) => {
      const [...channels] = pen.getImageData(width * share, height * share, 1, 1).data.subarray(0, 3);
      return names[channels.map((value) => Math.round(value / 255)).join('')] ?? 'other';
    });
    return { width, height, corners };
  }, Buffer.from(bytes).toString('base64'));
}
