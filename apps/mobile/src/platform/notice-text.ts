import type { Notice, NudgeContent, Ring } from '@nudge/client';
import { t } from '@/locale';
import { errorMessage } from './error-message';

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

function nudgeTitle({ from, count, missed }: Extract<Notice, { type: 'nudge' }>): string {
  const name = from.displayName;
  if (missed) return t('Missed urgent nudge from {{name}}', { name });
  return t('{{count}} nudges from {{name}}', { count, name, one: 'Nudge from {{name}}' });
}

export function noticeText(notice: Notice): NoticeText {
  switch (notice.type) {
    case 'nudge':
      return {
        title: nudgeTitle(notice),
        body: previewOf(notice.nudge.content),
        href: `/thread/${notice.from.userId}`,
      };
    case 'nudge.failed':
      return {
        title: notice.to
          ? t('Your nudge to {{name}} was not sent', { name: notice.to.displayName })
          : t('Your nudge was not sent'),
        body: errorMessage(notice.nudge.failure),
        href: notice.to ? `/thread/${notice.to.userId}` : '/',
      };
    case 'request.received':
      return {
        title: t('{{name}} wants to connect', { name: notice.from.displayName }),
        body: t('Accept, and you can page each other.'),
        href: '/requests',
      };
    case 'request.accepted':
      return {
        title: t('{{name}} is in your circle', { name: notice.from.displayName }),
        body: t('You can now page each other.'),
        href: `/thread/${notice.from.userId}`,
      };
    case 'device.added':
      return {
        title: t('A new device signed in to your account'),
        body: t('If it is not yours, sign it out.'),
        href: '/settings/devices',
      };
    case 'sos.resolved':
      return {
        title: t('{{name}} is safe', { name: notice.sos.from.displayName }),
        body: t('They ended their SOS.'),
        href: `/sos/${notice.sos.id}`,
      };
    case 'sos.ended':
      return {
        title: t('The SOS from {{name}} is no longer shared with you', { name: notice.sos.from.displayName }),
        body: t('This does not mean that they are safe.'),
        href: `/sos/${notice.sos.id}`,
      };
    case 'sos.response':
      return {
        title: notice.responding
          ? t('{{name}} is responding', { name: notice.from.displayName })
          : t('{{name}} cannot help after all', { name: notice.from.displayName }),
        body: t('Your SOS is still active.'),
        href: '/sos',
      };
    case 'check_in.missed':
      return { title: t('You missed your check-in'), body: t('An SOS was started for you.'), href: '/sos' };
    case 'refused':
      return { title: t('A change was not saved'), body: errorMessage(notice.error), href: '/' };
    case 'unreadable':
      return { title: t('Something new arrived'), body: t('Update Urgent Nudge to see it.'), href: '/' };
    case 'signed_out':
      return {
        title: t('This pager is signed out'),
        body: t('Nobody can page you here until you sign in.'),
        href: '/',
      };
  }
}

export function ringText(ring: Pick<Ring, 'subject' | 'id' | 'from' | 'content' | 'text'>): NoticeText {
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
