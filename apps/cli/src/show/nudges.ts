import type { Engine, NudgeContent, NudgeView } from '@nudge/client';
import { isFurther, toTimestamp } from '@nudge/protocol';
import { everyoneIn, nameOf, type Someone } from './people.ts';
import { formatSpan, formatTime } from './time.ts';

/** An id starts with the time at which it was made, so its end is what tells it from its neighbours. */
export const shortId = (id: string): string => id.slice(-8);

export function contactOf(engine: Engine, contactId: string): Someone | undefined {
  const state = engine.getState();
  const isThem = ({ userId }: Someone): boolean => userId === contactId;
  return state.contacts.find(isThem) ?? everyoneIn(state).find(isThem);
}

/** One that this device cannot read has not reached the person, even when it is listed. */
export const reachesByPrinting = ({ direction, content }: NudgeView): boolean =>
  direction === 'received' && content.kind !== 'unreadable';

/** A nudge as it stands once it is on the screen. Its receipt follows the printing. */
export function asPrinted(nudge: NudgeView, progress: 'delivered' | 'seen'): NudgeView {
  if (!reachesByPrinting(nudge) || !isFurther(progress, nudge.progress ?? 'sent')) return nudge;
  return { ...nudge, progress, state: nudge.state === nudge.progress ? progress : nudge.state };
}

export function nudgeJson(engine: Engine, nudge: NudgeView): object {
  const mine = engine.getState().me?.pagerId ?? null;
  const theirs = contactOf(engine, nudge.contactId)?.pagerId ?? null;
  const { content } = nudge;
  return {
    id: nudge.id,
    from: nudge.direction === 'sent' ? mine : theirs,
    to: nudge.direction === 'sent' ? theirs : mine,
    kind: content.kind,
    urgent: nudge.urgent,
    text: content.text,
    state: nudge.state,
    createdAt: toTimestamp(nudge.createdAt),
    ...(content.kind === 'sticker' && { stickerId: content.stickerId }),
    ...(nudge.failure && { error: nudge.failure.code }),
  };
}

function attachmentOf(content: NudgeContent): string {
  switch (content.kind) {
    case 'text':
      return '';
    case 'sticker':
      return `[sticker ${content.stickerId}]`;
    case 'photo':
      return `[photo ${content.width}×${content.height}]`;
    case 'voice':
      return `[voice ${formatSpan(content.durationMs)}]`;
    case 'unreadable':
      return content.reason === 'newer' ? '[needs a newer release of nudge]' : '[sent before this device signed in]';
  }
}

export function stateOf(nudge: NudgeView): string {
  if (nudge.failure) return `failed, ${nudge.failure.code}`;
  if (nudge.needsResend) return 'none of their devices can open it, send it again';
  if (nudge.waitingForConnection) return 'waiting for connection';
  return nudge.state === 'expired' ? `${nudge.progress}, stopped ringing` : nudge.state;
}

/** The sender's text comes last, so that it cannot pose as the facts about it. */
export function nudgeLine(engine: Engine, nudge: NudgeView, { withState = true } = {}): string {
  const party = `${nudge.direction === 'sent' ? 'to' : 'from'} ${nameOf(contactOf(engine, nudge.contactId))}`;
  const facts = [nudge.urgent && 'URGENT', party, withState && `(${stateOf(nudge)})`].filter(Boolean).join(' ');
  const body = `${attachmentOf(nudge.content)} ${nudge.content.text}`.trim();
  return `${formatTime(nudge.createdAt, engine.now())}  ${shortId(nudge.id)}  ${facts}: ${body}`;
}
