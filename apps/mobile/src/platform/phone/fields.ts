import type { Engine, Notice, Ring } from '@nudge/client';
import { type AlertClass, alertClasses, pushSubjects } from '@nudge/protocol';
import { themes } from '@/design/themes';
import { t } from '@/locale';
import type { Fields } from '../../../modules/ringing';
import { type NoticeText, pushText } from '../alert-text';
import { noticeText, ringText } from '../notice-text';
import { linkTo } from './links';

// What the app hands to Kotlin and Swift, which hold no sentence, colour or route of their own.

function textFields({ title, body, href }: NoticeText): Fields {
  return { title, body, link: linkTo(href) };
}

/** Native code fills in {name}, {id} and {from}. */
function template(subject: string, alert: AlertClass, late = false): NoticeText {
  if (alert === 'stop') {
    const title =
      subject === 'sos' ? t('The SOS from {{name}} stopped ringing', { name: '{name}' }) : t('No longer ringing');
    return { title, body: t('Open Urgent Nudge to see why.'), href: '/' };
  }
  // The only quiet push of an SOS goes to its sender, whose own screen it opens.
  const push = { subject, alert, id: '{id}', from: '{from}', to: '{from}', round: 0, sentAt: 0, deadline: 0 };
  return pushText(push, '{name}', late);
}

export function wordFields(): Fields {
  const templates = [...pushSubjects, 'other'].flatMap((subject) =>
    alertClasses.map((alert): [string, NoticeText] => [`${subject}.${alert}`, template(subject, alert)]),
  );
  templates.push(['nudge.missed', template('nudge', 'urgent', true)], ['sos.missed', template('sos', 'sos', true)]);
  const { urgent, onUrgent, sos, onSos } = themes.sunrise.colors;
  return {
    ...Object.fromEntries(
      templates.flatMap(([kind, text]) =>
        Object.entries(textFields(text)).map(([part, value]) => [`${part}.${kind}`, value]),
      ),
    ),
    someone: t('Someone'),
    acknowledge: t('Acknowledge'),
    openInApp: t('Open in app'),
    ringChannel: t('Urgent nudges and SOS'),
    'backupChannel.urgent': t('Urgent nudges (backup)'),
    'backupChannel.sos': t('SOS (backup)'),
    noticeChannel: t('Nudges and news'),
    'ground.urgent': urgent,
    'pen.urgent': onUrgent,
    'ground.sos': sos,
    'pen.sos': onSos,
  };
}

export function accountFields(engine: Engine): Fields {
  const credential = engine.account.receiptCredential();
  const { session, me, contacts, incomingRequests } = engine.getState();
  if (!credential || session === 'signed_out') return {};
  const people = [...incomingRequests, ...contacts, ...(me ? [me] : [])].flatMap(({ userId, displayName, mascot }) => [
    [`name.${userId}`, displayName],
    [`mascot.${userId}`, mascot],
  ]);
  return { ...Object.fromEntries(people), ...credential };
}

export function ringFields(ring: Ring, now: number): Fields {
  return {
    ...textFields(ringText(ring)),
    subject: ring.subject,
    id: ring.id,
    round: String(ring.round),
    sound: ring.sound,
    from: ring.from?.userId ?? '',
    mascot: ring.mascot,
    remainingMs: String(Math.round(ring.endsAt - now)),
  };
}

export function noticeFields(notice: Notice): Fields {
  const text = textFields(noticeText(notice));
  return notice.type === 'nudge' ? { ...text, nudgeId: notice.nudge.id, mascot: notice.from.mascot } : text;
}
