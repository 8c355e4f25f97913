import { limits, SECOND } from '@nudge/protocol';
import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { t } from '@/locale';
import { DeviceError } from '../device-error';
import { holdAudioMode } from '../phone/audio-mode';
import { levelOf, type Recorder, type Recording, voiceFormat } from './recorder';

const options = {
  ...voiceFormat,
  extension: '.m4a',
  numberOfChannels: 1,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
};

async function openRecorder(): Promise<AudioRecorder> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder(options);
  await recorder.prepareToRecordAsync();
  recorder.record({ forDuration: limits.voiceMs / SECOND });
  return recorder;
}

export async function startRecording(): Promise<Recorder> {
  if (!(await requestRecordingPermissionsAsync()).granted) {
    throw new DeviceError(t('Urgent Nudge may not use the microphone. Allow it in the phone’s settings.'), true);
  }
  const releaseMode = holdAudioMode();
  const recorder = await openRecorder().catch((error: unknown) => {
    releaseMode();
    throw error;
  });
  // The recorder's own count returns to 0 once it has stopped at the limit or for a phone call.
  let recordedMs = 0;

  function read(): ReturnType<Recorder['read']> {
    const { durationMillis, metering = Number.NEGATIVE_INFINITY, isRecording } = recorder.getStatus();
    recordedMs = Math.min(limits.voiceMs, Math.max(recordedMs, durationMillis));
    return { level: levelOf(metering), elapsedMs: recordedMs, stopped: recordedMs > 0 && !isRecording };
  }

  async function finish(): Promise<Recording> {
    read();
    const file = new File(recorder.uri ?? '');
    try {
      await recorder.stop();
      return { bytes: await file.bytes(), durationMs: Math.round(recordedMs) };
    } finally {
      releaseMode();
      if (file.exists) file.delete();
      recorder.release();
      // While recording is allowed, an iPhone plays everything quietly.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    }
  }

  return { read, finish, discard: () => void finish().catch(() => {}) };
}
