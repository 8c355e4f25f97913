export { playVoice } from './play';
export { startRecording } from './record';
export type { Recorder, Recording } from './recorder';
