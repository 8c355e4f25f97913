import { SECOND } from '@nudge/protocol';
import { t } from '@/locale';
import { DeviceError } from '../device-error';

declare global {
  /** Set by web/boot.ts. */
  var microphoneWorkletUrl: string;
}

export interface Microphone {
  sampleRate: number;
  /** Gives all that was heard since it opened, in order, as mono samples. */
  listen(onSamples: (samples: Float32Array) => void): void;
  /** It was unplugged, or the system took it, as for a phone call. */
  isLost(): boolean;
  /** Resolves once the listener has had the last samples. */
  close(): Promise<void>;
}

/** An audio thread that the system has stopped may never answer. */
const LAST_SAMPLES_WITHIN_MS = 2 * SECOND;

export function recorderMissing(): never {
  throw new DeviceError(t('The voice recorder could not be loaded. Check your connection.'));
}

function explain(error: unknown): never {
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotAllowedError') {
    throw new DeviceError(
      t('The microphone is blocked for this site. Allow it beside the address bar, then try again.'),
    );
  }
  if (name === 'NotFoundError') throw new DeviceError(t('No microphone was found. Connect one, then try again.'));
  throw new DeviceError(t('The microphone could not be started. Another program may be using it.'));
}

export async function openMicrophone(): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } }).catch(explain);
  // Larger buffers, which a busy machine fills in time.
  const audio = new AudioContext({ latencyHint: 'playback' });

  function stopTracks(): void {
    for (const track of stream.getTracks()) track.stop();
  }

  await Promise.all([audio.audioWorklet.addModule(microphoneWorkletUrl), audio.resume()]).catch(() => {
    stopTracks();
    void audio.close();
    recorderMissing();
  });
  const tap = new AudioWorkletNode(audio, 'microphone', { channelCount: 1, channelCountMode: 'explicit' });
  const input = audio.createMediaStreamSource(stream);
  // The tap is silent. A node that leads nowhere need not be run.
  input.connect(tap).connect(audio.destination);
  let onLastSamples = (): void => {};

  return {
    sampleRate: audio.sampleRate,
    listen(onSamples: (samples: Float32Array) => void): void {
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array | null>): void =>
        data ? onSamples(data) : onLastSamples();
    },
    isLost: () => !input.mediaStream.active || audio.state !== 'running',
    async close(): Promise<void> {
      stopTracks();
      await new Promise<void>((resolve) => {
        onLastSamples = resolve;
        setTimeout(resolve, LAST_SAMPLES_WITHIN_MS);
        tap.port.postMessage('stop');
      });
      tap.port.close();
      void audio.close();
    },
  };
}
