import { limits, SECOND } from '@nudge/protocol';
import { t } from '@/locale';
import { DeviceError } from '../device-error';
import { levelOf, type Recorder, type Recording, voiceFormat } from './recorder';

function microphoneProblem(error: unknown): DeviceError {
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotAllowedError') {
    return new DeviceError(
      t('The microphone is blocked for this site. Allow it beside the address bar, then try again.'),
    );
  }
  if (name === 'NotFoundError') return new DeviceError(t('No microphone was found. Connect one, then try again.'));
  return new DeviceError(t('The microphone could not be started. Another program may be using it.'));
}

export async function startRecording(): Promise<Recorder> {
  // Loaded first, so that nobody speaks for a minute into a recording that cannot be kept.
  const { encodeAac } = await import('./aac.web').catch(() => {
    throw new DeviceError(t('The voice recorder could not be loaded. Check your connection.'));
  });
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } }).catch((error: unknown) => {
    throw microphoneProblem(error);
  });
  const audio = new AudioContext();
  const meter = audio.createAnalyser();
  audio.createMediaStreamSource(stream).connect(meter);
  const wave = new Float32Array(meter.fftSize);

  // A browser records in a format of its own choice, which is encoded again at the end.
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }): void => resolve(data);
  });
  recorder.start();
  const startedAt = performance.now();

  function stop(): void {
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
    void audio.close();
  }

  return {
    read(): ReturnType<Recorder['read']> {
      meter.getFloatTimeDomainData(wave);
      const power = wave.reduce((sum, sample) => sum + sample * sample, 0) / wave.length;
      return {
        level: levelOf(10 * Math.log10(power)),
        elapsedMs: Math.min(limits.voiceMs, performance.now() - startedAt),
        stopped: recorder.state === 'inactive',
      };
    },
    async finish(): Promise<Recording> {
      stop();
      const { sampleRate } = voiceFormat;
      const decoder = new OfflineAudioContext(1, 1, sampleRate);
      const whole = await decoder.decodeAudioData(await (await recorded).arrayBuffer());
      const length = Math.min(whole.length, (limits.voiceMs / SECOND) * sampleRate);
      const sound = decoder.createBuffer(1, length, sampleRate);
      sound.copyToChannel(whole.getChannelData(0), 0);
      return { bytes: await encodeAac(sound), durationMs: Math.round(sound.duration * SECOND) };
    },
    discard: stop,
  };
}
