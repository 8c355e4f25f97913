import type { NudgeContent, Person, Ring } from '@nudge/client';
import type { PushPayload } from '@nudge/protocol';
import { t } from '@/locale';

// The service worker bundles this file, so it imports nothing but words.

type Sender = Pick<Person, 'userId' | 'displayName'>;

export interface NoticeText {
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

/** One line for a nudge's content. */
export function previewOf(content: NudgeContent | null): string {
  if (content?.text) return content.text;
  if (content?.kind === 'photo') return t('Photo');
  if (content?.kind === 'voice') return t('Voice nudge');
  if (content?.kind === 'sticker') return t('Sticker');
  return t('Open Urgent Nudge to see it.');
}

export function nudgeText(from: Sender, content: NudgeContent | null, count: number, missed: boolean): NoticeText {
  const name = from.displayName;
  return {
    title: missed
      ? t('Missed urgent nudge from {{name}}', { name })
      : t('{{count}} nudges from {{name}}', { count, name, one: 'Nudge from {{name}}' }),
    body: previewOf(content),
    href: `/thread/${from.userId}`,
  };
}

export function requestText({ displayName: name }: Sender): NoticeText {
  return {
    title: t('{{name}} wants to connect', { name }),
    body: t('Accept, and you can page each other.'),
    href: '/requests',
  };
}

export function acceptedText({ displayName: name, userId }: Sender): NoticeText {
  return {
    title: t('{{name}} is in your circle', { name }),
    body: t('You can now page each other.'),
    href: `/thread/${userId}`,
  };
}

export function newDeviceText(): NoticeText {
  return {
    title: t('A new device signed in to your account'),
    body: t('If it is not yours, sign it out.'),
    href: '/settings/devices',
  };
}

export function signedOutText(): NoticeText {
  return { title: t('This pager is signed out'), body: t('Nobody can page you here until you sign in.'), href: '/' };
}

export function ringText(
  ring: Pick<Ring, 'id' | 'content' | 'text'> & { subject: string; from: Sender | null },
): NoticeText {
  const name = ring.from?.displayName;
  switch (ring.subject) {
    case 'sos':
      return {
        title: name ? t('SOS: {{name}} needs help', { name }) : t('SOS: someone needs help'),
        body: ring.text || t('Open Urgent Nudge to see it.'),
        href: `/sos/${ring.id}`,
      };
    case 'check_in':
      return { title: t('Time to check in'), body: t('Check in now, or an SOS starts.'), href: '/check-in' };
    case 'test':
      return { title: t('Test of your pager'), body: t('This is how an urgent nudge rings.'), href: '/pager-check' };
    default:
      return {
        title: name ? t('Urgent nudge from {{name}}', { name }) : t('Urgent nudge'),
        body: previewOf(ring.content),
        href: ring.from ? `/thread/${ring.from.userId}` : '/',
      };
  }
}

export function sosReminderText(): NoticeText {
  return { title: t('Are you safe?'), body: t('Your SOS is still active.'), href: '/sos' };
}

export function locationStoppedText(): NoticeText {
  return {
    title: t('Your location has stopped updating'),
    body: t('Your SOS is still active. Open the app so that your people can see where you are.'),
    href: '/sos',
  };
}

/** For a push that needs no alert, where the browser insists on one. */
export function quietPushText({ alert }: PushPayload): NoticeText {
  return {
    title: alert === 'stop' ? t('Stopped ringing') : t('Something new arrived'),
    body: previewOf(null),
    href: '/',
  };
}

/** For a push whose content has not been fetched. `late`: it came after its time to ring. */
export function pushText(
  { subject, id, alert, from, to }: PushPayload,
  name: string | undefined,
  late: boolean,
): NoticeText {
  const sender = { userId: from, displayName: name ?? t('Someone') };
  if (subject === 'nudge' && (alert === 'normal' || late)) return nudgeText(sender, null, 1, alert !== 'normal');
  if (alert !== 'normal') return ringText({ subject, id, from: name ? sender : null, content: null, text: null });
  if (subject === 'request') return requestText(sender);
  if (subject === 'accepted') return acceptedText(sender);
  if (subject === 'device') return newDeviceText();
  if (subject === 'signed_out') return signedOutText();
  const body = previewOf(null);
  if (subject !== 'sos') return { title: t('Something new arrived'), body, href: '/' };
  // Only the sender's signature can say "safe", and a push has none.
  return { title: t('News of an SOS'), body, href: from === to ? '/sos' : '/' };
}
