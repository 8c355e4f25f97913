import type { MediaType, MediaUri } from './media-uri';

export function createMediaUri(bytes: Uint8Array, type: MediaType): MediaUri {
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
