import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from './scanner-contract';

const PAUSE_MS = 150;

async function scan(video: HTMLVideoElement, stopped: AbortSignal, onScan: (text: string) => void): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  try {
    if (stopped.aborted) return;
    video.srcObject = stream;
    const [{ readQr }] = await Promise.all([import('./scanner-decoder'), video.play()]);
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
    while (!stopped.aborted) {
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      context.drawImage(video, 0, 0);
      const text = await readQr(context.getImageData(0, 0, canvas.width, canvas.height));
      if (text && !stopped.aborted) onScan(text);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export function QrCamera({ onScan, onProblem }: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onScan);
  const report = useEffectEvent(onProblem);
  useEffect(() => {
    const stop = new AbortController();
    scan(video.current as HTMLVideoElement, stop.signal, (text) => found(text)).catch((error: Error) => {
      if (!stop.signal.aborted) report(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
    });
    return () => stop.abort();
  }, []);
  return (
    <video
      ref={video}
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
