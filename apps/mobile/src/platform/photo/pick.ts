import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { t } from '@/locale';
import { DeviceError } from '../device-error';
import { checkFileSize } from './file-size';
import { encodeJpeg } from './jpeg';
import { fitPhoto, nudgePhoto, type Photo, type PhotoShape, type PhotoSource, type Rendering } from './shape';

export const hasCamera: boolean = true;

/** The manipulator reads pixels upright, and only pixels are written again: no EXIF. */
async function render(original: ImageRef, { crop, width, height, quality }: Rendering): Promise<Uint8Array> {
  const image = await ImageManipulator.manipulate(original).crop(crop).resize({ width, height }).renderAsync();
  try {
    return await encodeJpeg(image, quality);
  } finally {
    image.release();
  }
}

async function convert(uri: string, shape: PhotoShape): Promise<Photo> {
  const original = await ImageManipulator.manipulate(uri)
    .renderAsync()
    .catch(() => {
      throw new DeviceError(t('This phone cannot open that picture: it is damaged or in an unusual format.'));
    });
  try {
    return await fitPhoto(original, shape, (rendering) => render(original, rendering));
  } finally {
    original.release();
  }
}

/** Null when the person backs out. */
export async function pickPhoto(source: PhotoSource, shape: PhotoShape = nudgePhoto): Promise<Photo | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new DeviceError(t('Urgent Nudge may not use the camera. Allow it in the phone’s settings.'), true);
  }
  const options: ImagePickerOptions = { mediaTypes: 'images', quality: 1, allowsEditing: shape.square, aspect: [1, 1] };
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(options);
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  try {
    checkFileSize(assets[0]?.fileSize ?? 0);
    return await convert(uri, shape);
  } finally {
    // The picker's copy in the app's cache still has its EXIF.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  }
}

/** Phones have no paste or drop of files. */
export function watchPastedPhotos(_onPhoto: (photo: Promise<Photo>) => void): () => void {
  return () => {};
}
