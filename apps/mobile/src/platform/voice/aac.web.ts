import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import { voiceFormat } from './recorder';

// Chromium on Linux and Firefox have no AAC encoder, so every browser uses this one.
registerAacEncoder();

export async function encodeAac(sound: AudioBuffer): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new AudioBufferSource({ codec: 'aac', bitrate: voiceFormat.bitRate });
  output.addAudioTrack(source);
  await output.start();
  await source.add(sound);
  await output.finalize();
  return new Uint8Array(output.target.buffer as ArrayBuffer);
}
