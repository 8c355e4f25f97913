import type { OwnSos, SosRecipientView } from '@nudge/client';
import { MINUTE, timings } from '@nudge/protocol';
import type { ColorRole, IconName } from '@/design';
import { formatSpan, t } from '@/locale';
import { listNames } from '../names';

export interface OwnStatus {
  tone: 'sos' | 'unknown';
  title: string;
  headline: string;
  detail: string;
}

export interface Surroundings {
  now: number;
  emergencyNumber: string;
  nameOf: (contactId: string) => string;
}

function progressOf(sos: OwnSos, { now, emergencyNumber: number, nameOf }: Surroundings): [string, string] {
  if (sos.phase === 'starting') {
    if (!sos.offline && now - sos.startedAt < timings.unconfirmedAfter) {
      return [t('Sending your SOS'), t('Nobody has been alerted yet.')];
    }
    return [
      t('Nobody has been alerted'),
      t('No connection. Call {{number}} now. Your SOS is tried again every 10 seconds.', { number }),
    ];
  }
  const namesOf = (recipients: SosRecipientView[]): string => listNames(recipients.map((one) => nameOf(one.contactId)));

  const responders = sos.recipients.filter((one) => one.respondedAt !== null);
  if (responders.length > 0) {
    const etas = responders.flatMap((one) => one.etaMinutes ?? []);
    return [
      t('{{names}} are responding', {
        names: namesOf(responders),
        count: responders.length,
        one: '{{names}} is responding',
      }),
      etas.length > 0
        ? t('They need about {{count}} min.', { count: Math.min(...etas) })
        : t('Your SOS stays on until you say that you are safe.'),
    ];
  }

  const alerted = sos.recipients.filter((one) => one.alertedAt !== null);
  if (alerted.length === 0) {
    return [t('Nobody has been alerted'), t('There is nobody in your circle to alert. Call {{number}}.', { number })];
  }
  const reached = alerted.filter((one) => one.deliveredAt !== null);
  if (reached.length > 0) {
    return [
      t('Your SOS reached {{names}}', { names: namesOf(reached) }),
      t('Nobody has responded yet. It rings again every 3 minutes.'),
    ];
  }
  if (alerted.every((one) => one.unconfirmed || !one.reachable)) {
    return [
      t('It has reached nobody yet'),
      t('No device has confirmed your SOS. Call someone, or {{number}}.', { number }),
    ];
  }
  return [t('Alerting {{names}}', { names: namesOf(alerted) }), t('Waiting for a device to confirm.')];
}

/** The one thing that the sender most needs to know. It never claims more than the server has confirmed. */
export function ownStatus(sos: OwnSos, surroundings: Surroundings): OwnStatus {
  if (sos.phase === 'resolving') {
    return {
      tone: 'unknown',
      title: t('Ending your SOS'),
      headline: t('Your contacts have not been told yet'),
      detail: t('Your location is no longer shared. They hear that you are safe as soon as there is a connection.'),
    };
  }
  const [headline, detail] = progressOf(sos, surroundings);
  return { tone: 'sos', title: sos.phase === 'starting' ? t('SOS not sent yet') : t('SOS active'), headline, detail };
}

export interface RecipientStatus {
  words: string;
  icon: IconName;
  color: ColorRole;
  /** The app may not get through, so a call is worth trying. */
  worthCalling: boolean;
}

export function recipientStatus(recipient: SosRecipientView): RecipientStatus {
  const trouble = { icon: 'warning', color: 'ink', worthCalling: true } as const;
  const quiet = { color: 'inkMuted', worthCalling: false } as const;
  if (recipient.respondedAt !== null) {
    const words = recipient.etaMinutes
      ? t('Responding, {{time}}', { time: formatSpan(recipient.etaMinutes * MINUTE) })
      : t('Responding');
    return { words, icon: 'acknowledged', color: 'positive', worthCalling: true };
  }
  if (!recipient.reachable && recipient.deliveredAt === null) return { ...trouble, words: t('Cannot be reached') };
  if (recipient.alertedAt === null) return { ...quiet, words: t('Not alerted yet'), icon: 'clock' };
  if (recipient.deliveredAt !== null) return { ...quiet, words: t('Their device has it'), icon: 'delivered' };
  if (recipient.unconfirmed) return { ...trouble, words: t('No device has confirmed') };
  return { ...quiet, words: t('Alerting'), icon: 'sent' };
}
