import loadLibheif from 'libheif-js/libheif-wasm/libheif-bundle.mjs';

/** Null for a damaged file. libheif applies the file's rotation. Its memory never shrinks, so each photo gets its own. */
export async function decodeHeic(bytes: Uint8Array): Promise<ImageData | null> {
  const { HeifDecoder } = await loadLibheif();
  const images = new HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) return null;
  return new Promise((resolve) => image.display(new ImageData(image.get_width(), image.get_height()), resolve));
}
