import { limits, type NudgeBody, nudgeBody, PagerError, parseInput, SECOND, typedNudgeText } from '@nudge/protocol';
import type { Draft } from '../../api.ts';
import type { Media } from '../media/media.ts';

/** A recorder stops a moment after it is told to. */
const RECORDER_SLACK = SECOND;

/** Checks a draft and makes the body that will be sealed. Its photo or recording is encrypted and stored. */
export async function bodyOf(draft: Draft, media: Media): Promise<NudgeBody> {
  const text = parseInput(typedNudgeText, draft.text ?? '');
  if (draft.kind === 'text' && text === '')
    throw new PagerError('invalid_input', { field: 'text', message: 'Write something first.' });
  if (draft.kind === 'text' || draft.kind === 'sticker') return parseInput(nudgeBody, { ...draft, text });

  if (draft.bytes.length > limits.photoBytes)
    throw new PagerError('too_large', { message: 'A photo or recording can be up to 3 MB.' });
  if (draft.kind === 'voice' && draft.durationMs > limits.voiceMs + RECORDER_SLACK) {
    throw new PagerError('too_large', { message: 'A voice nudge can be up to 60 seconds long.' });
  }
  const duration = draft.kind === 'voice' ? { durationMs: Math.min(Math.round(draft.durationMs), limits.voiceMs) } : {};
  return parseInput(nudgeBody, { ...draft, text, ...duration, ...(await media.keep(draft.bytes)) });
}
