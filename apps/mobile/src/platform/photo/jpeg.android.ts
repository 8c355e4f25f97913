import { requireNativeModule } from 'expo';
import type { ImageRef } from 'expo-image-manipulator';

interface PhotoModule {
  jpegOnWhite(image: ImageRef, percentQuality: number): Promise<Uint8Array>;
}

export function encodeJpeg(image: ImageRef, quality: number): Promise<Uint8Array> {
  return requireNativeModule<PhotoModule>('Photo').jpegOnWhite(image, Math.round(quality * 100));
}
