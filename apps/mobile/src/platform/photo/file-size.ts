import { limits } from '@nudge/protocol';
import { t } from '@/locale';
import { DeviceError } from '../device-error';

/** Before a picture is decoded, which could take all the memory that there is. */
export function checkFileSize(bytes: number): void {
  if (bytes <= limits.pictureFileBytes) return;
  const size = limits.pictureFileBytes / 1e6;
  throw new DeviceError(t('That file is over {{size}} MB, too large for a photo.', { size }));
}
