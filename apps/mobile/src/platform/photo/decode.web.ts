import { t } from '@/locale';
import { DeviceError } from '../device-error';
import { checkFileSize } from './file-size';
import { decodeHeic } from './heic.web';

const BROWSER_FORMATS = ['jpg', 'png', 'apng', 'gif', 'webp', 'avif', 'bmp'];

const damaged = (): DeviceError => new DeviceError(t('That photo is damaged and cannot be opened. Try another one.'));

function converterMissing(): never {
  throw new DeviceError(t('That file needs a converter that could not be loaded. Check your connection.'));
}

/** What the browser could not open is either HEIC, or gets a sentence that names its format. */
async function decodeOrExplain(file: Blob): Promise<ImageBitmap> {
  const { fileTypeFromBuffer } = await import('file-type').catch(converterMissing);
  const bytes = new Uint8Array(await file.arrayBuffer());
  const type = await fileTypeFromBuffer(bytes);
  if (!type) throw new DeviceError(t('That file is not a photo. Choose a JPEG, PNG, HEIC, WebP or GIF.'));
  if (type.ext === 'heic') {
    const pixels = await decodeHeic(bytes).catch(converterMissing);
    if (!pixels) throw damaged();
    return pixels;
  }
  if (BROWSER_FORMATS.includes(type.ext)) throw damaged();
  const format = type.ext.toUpperCase();
  throw new DeviceError(
    type.mime.startsWith('image/')
      ? t('This browser cannot open {{format}} pictures. Save it as a JPEG first.', { format })
      : t('That is a {{format}} file, not a photo. Choose a JPEG, PNG, HEIC, WebP or GIF.', { format }),
  );
}

/** Upright pixels, going by the file's content and never by its name. */
export async function decodeImage(file: Blob): Promise<ImageBitmap> {
  if (file.size === 0) throw new DeviceError(t('That file is empty. Choose another photo.'));
  checkFileSize(file.size);
  return createImageBitmap(file.slice()).catch(() => decodeOrExplain(file));
}
