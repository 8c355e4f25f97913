import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export type MediaType = 'image/jpeg' | 'audio/mp4';

export interface MediaUri {
  uri: string;
  release(): void;
}

const extensions: Record<MediaType, string> = { 'image/jpeg': 'jpg', 'audio/mp4': 'm4a' };
const shown = new Directory(Paths.cache, 'shown');

// An app that was killed could not release what it was showing.
if (shown.exists) shown.delete();

/** An address for decrypted bytes. On a phone it is a file, so release it as soon as it is no longer shown. */
export function createMediaUri(bytes: Uint8Array, type: MediaType): MediaUri {
  shown.create({ idempotent: true });
  const file = new File(shown, `${randomUUID()}.${extensions[type]}`);
  file.write(bytes);
  return {
    uri: file.uri,
    release(): void {
      if (file.exists) file.delete();
    },
  };
}
