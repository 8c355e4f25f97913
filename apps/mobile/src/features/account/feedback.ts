import { toast } from '@/design';
import { errorMessage } from '@/engine';
import { t } from '@/locale';
import { copyText } from '@/platform/share';

/** For a change made with one tap, which has no field to hold an error. */
export function toastFailure(error: unknown): void {
  toast(errorMessage(error), 'error');
}

export async function copyAndTell(text: string, done: string): Promise<void> {
  if (await copyText(text)) toast(done);
  else toast(t('That could not be copied. Select it and copy it yourself.'), 'error');
}
