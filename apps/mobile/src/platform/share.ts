import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Many desktop browsers have no share sheet. */
export const canShare: boolean = Platform.OS !== 'web' || 'share' in navigator;

/** Resolves to false when the sheet failed. Closing it without sharing is no failure. */
export function shareText(message: string): Promise<boolean> {
  return Share.share({ message }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

/** Resolves to whether the text is now on the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
