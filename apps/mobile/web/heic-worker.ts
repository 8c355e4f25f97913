// Decodes one HEIC photo. That takes seconds, during which the page must still be able to ring.

import loadLibheif from 'libheif-js/libheif-wasm/libheif-bundle.mjs';

/** Null for a damaged file. libheif applies the file's rotation. */
async function decode(bytes: Uint8Array): Promise<ImageBitmap | null> {
  const { HeifDecoder } = await loadLibheif();
  const images = new HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) return null;
  const pixels = await new Promise<ImageData | null>((resolve) =>
    image.display(new ImageData(image.get_width(), image.get_height()), resolve),
  );
  return pixels && createImageBitmap(pixels);
}

addEventListener('message', async ({ data }: MessageEvent<Uint8Array>) => {
  const bitmap = await decode(data).catch(() => null);
  postMessage(bitmap, bitmap ? [bitmap] : []);
});
