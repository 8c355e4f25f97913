import type { Notice } from '@nudge/client';
import { t } from '@/locale';
import { acceptedText, type NoticeText, newDeviceText, nudgeText, requestText, signedOutText } from './alert-text';
import { errorMessage } from './error-message';

export { type NoticeText, previewOf, ringText, sosReminderText } from './alert-text';

export function noticeText(notice: Notice): NoticeText {
  switch (notice.type) {
    case 'nudge':
      return nudgeText(notice.from, notice.nudge.content, notice.count, notice.missed);
    case 'nudge.failed':
      return {
        title: notice.to
          ? t('Your nudge to {{name}} was not sent', { name: notice.to.displayName })
          : t('Your nudge was not sent'),
        body: errorMessage(notice.nudge.failure),
        href: notice.to ? `/thread/${notice.to.userId}` : '/',
      };
    case 'request.received':
      return requestText(notice.from);
    case 'request.accepted':
      return acceptedText(notice.from);
    case 'device.added':
      return newDeviceText();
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
      return signedOutText();
  }
}
