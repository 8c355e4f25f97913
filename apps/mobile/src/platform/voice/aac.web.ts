import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { limits, SECOND } from '@nudge/protocol';
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import { type Recording, voiceFormat } from './recorder';

// Chromium on Linux and Firefox have no AAC encoder, so every browser uses this one.
registerAacEncoder();

export interface Encoder {
  /** Mono. What goes past the limit of a voice nudge is dropped. */
  add(samples: Float32Array): void;
  hasFailed(): boolean;
  finish(): Promise<Recording>;
  discard(): void;
}

/** Encodes while the person speaks, since a minute of sound takes seconds to encode. */
export function startEncoder(sampleRate: number): Encoder {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: voiceFormat.bitRate,
    transform: sampleRate > voiceFormat.sampleRate ? { sampleRate: voiceFormat.sampleRate } : undefined,
  });
  output.addAudioTrack(source);
  let encoded = output.start();
  let length = 0;
  let failed = false;

  async function encode(data: Float32Array, timestamp: number): Promise<void> {
    const sample = new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate, timestamp });
    await source.add(sample).finally(() => sample.close());
  }

  return {
    add(samples: Float32Array): void {
      const kept = samples.subarray(0, (limits.voiceMs / SECOND) * sampleRate - length);
      if (kept.length === 0) return;
      const timestamp = length / sampleRate;
      length += kept.length;
      encoded = encoded.then(() => encode(kept, timestamp));
      encoded.catch(() => {
        failed = true;
      });
    },
    hasFailed: () => failed,
    async finish(): Promise<Recording> {
      await encoded;
      await output.finalize();
      const bytes = new Uint8Array(output.target.buffer as ArrayBuffer);
      return { bytes, durationMs: Math.round((length / sampleRate) * SECOND) };
    },
    discard: () => void encoded.finally(() => output.cancel()).catch(() => {}),
  };
}
