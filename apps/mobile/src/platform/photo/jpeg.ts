import { File } from 'expo-file-system';
import { type ImageRef, SaveFormat } from 'expo-image-manipulator';

export async function encodeJpeg(image: ImageRef, quality: number): Promise<Uint8Array> {
  const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
