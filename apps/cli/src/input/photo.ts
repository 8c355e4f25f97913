import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { limits } from '@nudge/protocol';
import sharp, { type Sharp } from 'sharp';
import { messageOf, refused } from '../terminal/failure.ts';

const QUALITIES = [85, 70, 50, 30];

// A photo from someone else is parsed here, so only the decoders of the formats that phones save are switched on.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif', 'Tiff'].map((format) => `VipsForeignLoad${format}Buffer`),
});

export interface Photo {
  bytes: Uint8Array;
  width: number;
  height: number;
}

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder, not a photo',
  EACCES: 'cannot be read with your permissions',
};

async function readPhotoFile(path: string): Promise<Buffer> {
  const file = await buffer(createReadStream(path, { end: limits.pictureFileBytes })).catch(
    (error: NodeJS.ErrnoException) => {
      throw refused('invalid_input', `${path} ${FILE_FAULTS[error.code ?? ''] ?? `cannot be read (${error.code})`}.`);
    },
  );
  if (file.length === 0) throw refused('invalid_input', `${path} is empty.`);
  if (file.length > limits.pictureFileBytes)
    throw refused('too_large', `${path} is over 100 MB, too large for a photo.`);
  return file;
}

/** HEIC and AVIF share a container, whose first box lists the brands. sharp's own builds decode only AVIF. */
function isHeic(file: Buffer): boolean {
  if (file.toString('latin1', 4, 8) !== 'ftyp') return false;
  const brands = file.toString('latin1', 8, Math.min(file.readUInt32BE(0), 256));
  return /hei[cx]|hev[cx]/.test(brands) && !/avi[fs]/.test(brands);
}

async function openHeic(file: Buffer): Promise<Sharp> {
  const { log } = console;
  // The decoder reports damage on stdout, as well as by failing.
  console.log = () => {};
  try {
    const { default: decode } = await import('heic-decode');
    const { data, width, height } = await decode({ buffer: file });
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    console.log = log;
  }
}

async function toJpeg(image: Sharp): Promise<Photo | null> {
  const fitted = image
    .resize(limits.photoEdge, limits.photoEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  for (const quality of QUALITIES) {
    const { data, info } = await fitted.jpeg({ quality }).toBuffer({ resolveWithObject: true });
    if (data.length <= limits.photoBytes) return { bytes: data, width: info.width, height: info.height };
  }
  return null;
}

function causeOf(error: unknown): string {
  const message = messageOf(error);
  if (/unsupported image format/.test(message)) return 'is not a JPEG, PNG, HEIC, WebP, AVIF, GIF or TIFF picture';
  if (/pixel limit/.test(message)) return 'has too many pixels (over 268 million)';
  return 'is damaged or incomplete, so it cannot be read as a picture';
}

/** An upright JPEG within the limits and without metadata, from a picture of any common format, whatever its name. */
export async function preparePhoto(path: string): Promise<Photo> {
  const file = await readPhotoFile(path);
  let photo: Photo | null;
  try {
    // Some phones write JPEGs that decode whole but with warnings.
    photo = await toJpeg(isHeic(file) ? await openHeic(file) : sharp(file, { autoOrient: true, failOn: 'error' }));
  } catch (error) {
    throw refused('invalid_input', `${path} ${causeOf(error)}.`);
  }
  if (!photo) throw refused('too_large', `${path} cannot be made smaller than 3 MB.`);
  return photo;
}
