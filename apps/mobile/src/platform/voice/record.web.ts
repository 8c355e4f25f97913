import { limits } from '@nudge/protocol';
import { openMicrophone, recorderMissing } from './microphone.web';
import { levelOf, type Recorder, type Recording } from './recorder';

export async function startRecording(): Promise<Recorder> {
  // Loaded first, so that nobody speaks into a recording that cannot be kept.
  const { startEncoder } = await import('./aac.web').catch(recorderMissing);
  const microphone = await openMicrophone();
  const encoder = startEncoder(microphone.sampleRate);
  const startedAt = performance.now();
  let power = 0;
  microphone.listen((samples) => {
    power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
    encoder.add(samples);
  });

  return {
    read: () => ({
      level: levelOf(10 * Math.log10(power)),
      elapsedMs: Math.min(limits.voiceMs, performance.now() - startedAt),
      stopped: microphone.isLost() || encoder.hasFailed(),
    }),
    async finish(): Promise<Recording> {
      await microphone.close();
      return encoder.finish();
    },
    discard: () => void microphone.close().then(encoder.discard),
  };
}
