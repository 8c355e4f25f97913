const START = 0xffd8;
const END = 0xffd9;
const SCAN = 0xffda;
const COMMENT = 0xfffe;
/** Baseline, extended and progressive: the kinds that every phone and browser draws. */
const FRAMES = [0xffc0, 0xffc1, 0xffc2];
const ADOBE = 0xffee;
const COLOUR_PROFILE = 0xffe2;

export interface BareJpeg {
  bytes: Buffer;
  width: number;
  height: number;
}

/** Of the application segments, only those that say how to read the colours stay. */
function isMetadata(marker: number, segment: Buffer): boolean {
  if (marker === COLOUR_PROFILE) return segment.toString('latin1', 4, 15) !== 'ICC_PROFILE';
  return marker === COMMENT || (marker >= 0xffe0 && marker <= 0xffef && marker !== ADOBE);
}

/** Within a scan's data, 0xff is followed only by a zero or a restart marker. */
function endOfScan(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

/** The picture without EXIF, XMP, comments, thumbnails or anything after its end. Null unless it is a whole JPEG. */
export function stripJpeg(jpeg: Buffer): BareJpeg | null {
  if (jpeg.length < 2 || jpeg.readUInt16BE(0) !== START) return null;
  const kept = [jpeg.subarray(0, 2)];
  let size: { width: number; height: number } | undefined;
  let hasScan = false;

  for (let at = 2; at + 2 <= jpeg.length && jpeg[at] === 0xff; ) {
    const marker = jpeg.readUInt16BE(at);
    if (marker === 0xffff) {
      at++;
      continue;
    }
    if (marker === END) {
      const bytes = Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
      return size?.width && size.height && hasScan ? { bytes, ...size } : null;
    }
    if (at + 4 > jpeg.length) return null;
    const headerEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const end = marker === SCAN ? endOfScan(jpeg, headerEnd) : headerEnd;
    const segment = jpeg.subarray(at, end);
    if (FRAMES.includes(marker)) {
      if (size || segment.length < 9) return null;
      size = { height: segment.readUInt16BE(5), width: segment.readUInt16BE(7) };
    }
    hasScan ||= marker === SCAN && size !== undefined;
    if (!isMetadata(marker, segment)) kept.push(segment);
    at = end;
  }
  return null;
}
