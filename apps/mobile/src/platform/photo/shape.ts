import { limits } from '@nudge/protocol';

/** An upright JPEG without EXIF. */
export interface Photo {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoShape {
  edge: number;
  bytes: number;
  square: boolean;
}

export const nudgePhoto: PhotoShape = { edge: limits.photoEdge, bytes: limits.photoBytes, square: false };
export const avatarPhoto: PhotoShape = { edge: limits.avatarEdge, bytes: limits.avatarBytes, square: true };

interface Size {
  width: number;
  height: number;
}

/** Which part of the original to keep, and how large and how finely to write it. */
export interface Rendering extends Size {
  crop: Size & { originX: number; originY: number };
  quality: number;
}

const FIRST_QUALITY = 0.85;
const LOWER_QUALITY = 0.65;
const SHRINK = 0.8;

function rendering(original: Size, square: boolean, edge: number, quality: number): Rendering {
  const side = Math.min(original.width, original.height);
  const { width, height } = square ? { width: side, height: side } : original;
  const scale = Math.min(1, edge / Math.max(width, height));
  return {
    crop: {
      width,
      height,
      originX: Math.floor((original.width - width) / 2),
      originY: Math.floor((original.height - height) / 2),
    },
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
    quality,
  };
}

/** Renders until the JPEG fits: first more coarsely, then smaller. A photo is never enlarged. */
export async function fitPhoto(
  original: Size,
  shape: PhotoShape,
  render: (rendering: Rendering) => Promise<Uint8Array>,
): Promise<Photo> {
  let plan = rendering(original, shape.square, shape.edge, FIRST_QUALITY);
  for (;;) {
    const bytes = await render(plan);
    if (bytes.length <= shape.bytes) return { bytes, width: plan.width, height: plan.height };
    const edge = Math.max(plan.width, plan.height) * (plan.quality === FIRST_QUALITY ? 1 : SHRINK);
    plan = rendering(original, shape.square, edge, LOWER_QUALITY);
  }
}
