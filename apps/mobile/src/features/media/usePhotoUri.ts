import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { errorMessage, useIsInFront } from '@/engine';
import { createMediaUri, type MediaUri } from '@/platform/media-uri';

/** A phone that is locked or showing another app holds nothing decrypted. A browser keeps it only in memory. */
export function useMayHoldMedia(): boolean {
  return useIsInFront() || Platform.OS === 'web';
}

/** Decrypts while `load` is given, and releases the photo when it is not. A new `load` tries again. */
export function usePhotoUri(load: (() => Promise<Uint8Array>) | null): { uri?: string; error?: string } {
  const allowed = useMayHoldMedia();
  const [result, setResult] = useState<{ uri?: string; error?: string }>({});
  useEffect(() => {
    if (!load || !allowed) return;
    let wanted = true;
    let media: MediaUri | undefined;
    load()
      .then((bytes) => {
        if (!wanted) return;
        media = createMediaUri(bytes, 'image/jpeg');
        setResult({ uri: media.uri });
      })
      .catch((error: unknown) => wanted && setResult({ error: errorMessage(error) }));
    return () => {
      wanted = false;
      media?.release();
      setResult({});
    };
  }, [load, allowed]);
  return result;
}
