export { DraftPhoto } from './DraftPhoto';
export { NudgePhoto } from './NudgePhoto';
export { NudgeVoice } from './NudgeVoice';
export { RecordingPanel } from './RecordingPanel';
export { StickerSheet } from './StickerSheet';
export { VoicePlayer } from './VoicePlayer';
