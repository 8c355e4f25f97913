declare global {
  /** Set by web/boot.ts. */
  var heicWorkerUrl: string;
}

/** Null for a damaged file. libheif's memory never shrinks, so each photo gets a worker of its own. */
export function decodeHeic(bytes: Uint8Array): Promise<ImageBitmap | null> {
  const worker = new Worker(heicWorkerUrl, { type: 'module' });
  return new Promise<ImageBitmap | null>((resolve, reject) => {
    worker.onmessage = ({ data }): void => resolve(data);
    worker.onerror = reject;
    worker.postMessage(bytes);
  }).finally(() => worker.terminate());
}
