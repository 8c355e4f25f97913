import { type CallInput, toTimestamp } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import type { Core } from '../../core.ts';
import type { Handlers } from '../../outbox/jobs.ts';
import { ownAddress } from '../../sealing/sealer.ts';
import { contactOf, leftOutInQueue, ownDevices, sosReaders } from '../circle/circle.ts';
import { resealIfNeeded } from './own.ts';

type Update = CallInput<'update_sos'>;

function noteSealed(change: Change, { sosId, sealed }: Update): void {
  const own = change.docs.ownSos;
  if (own?.id !== sosId) return;
  change.docs.ownSos = { ...own, sealedFor: Object.keys(sealed.keys) };
  resealIfNeeded(change);
}

function forgetOwn({ docs }: Change, sosId: string): void {
  if (docs.ownSos?.id === sosId) docs.ownSos = null;
}

export function sosHandlers({
  cache,
  link,
  session,
  time,
}: Core): Handlers<'sos.start' | 'sos.update' | 'sos.resolve' | 'sos.respond'> {
  function sealUpdate(sosId: string): Update | null {
    const own = cache.docs.ownSos;
    if (own?.id !== sosId || own.resolving) return null;
    const { sealer } = session;
    const body = { message: own.message ?? '', position: own.position };
    const sealed = sealer.seal(ownAddress('sos', sosId, sealer.userId), body, time.now(), sosReaders(cache.docs));
    return { sosId, sealed, writtenAt: toTimestamp(time.now()) };
  }

  return {
    'sos.start': {
      async run({ sosId }) {
        const update = sealUpdate(sosId);
        if (!update) return undefined;
        await link.call('start_sos', { ...update, leftOut: leftOutInQueue(cache.docs) });
        if (!cache.docs.ownSos?.server) await link.pull();
        return (change) => {
          // Caught up, and still no word of it: the server had it as ended.
          if (change.docs.ownSos?.server || change.docs.ownSos?.resolving) noteSealed(change, update);
          else forgetOwn(change, sosId);
        };
      },
      /** Whatever the refusal, the screen goes on saying that nobody has been alerted. */
      refused: (_, error, { journal }) => void journal.push({ type: 'refused', error }),
    },
    'sos.update': {
      async run({ sosId }) {
        const update = sealUpdate(sosId);
        if (!update) return undefined;
        if (!(await link.call('update_sos', update)).active) await link.pull();
        return (change) => noteSealed(change, update);
      },
    },
    'sos.resolve': {
      async run({ sosId }) {
        const { sealer } = session;
        const { envelope } = sealer.seal(ownAddress('safe', sosId, sealer.userId), {}, time.now(), []);
        await link.call('resolve_sos', { sosId, safe: envelope });
        return (change) => forgetOwn(change, sosId);
      },
      refused: (_, error, { journal }) => void journal.push({ type: 'refused', error }),
    },
    'sos.respond': {
      async run({ sosId, responding, etaMinutes }) {
        const { sealer } = session;
        const sender = contactOf(cache.docs, cache.docs.incomingSos[sosId]?.from.userId ?? '');
        if (!sender) return undefined;
        const address = {
          type: 'sos-response',
          id: sosId,
          senderId: sealer.userId,
          to: sender.connection.userId,
          urgent: false,
        } as const;
        const readers = [...sender.devices, ...ownDevices(cache.docs)];
        const response = etaMinutes === null ? undefined : sealer.seal(address, { etaMinutes }, time.now(), readers);
        await link.call('respond_sos', { sosId, responding, response });
        await link.pull();
        return ({ docs }) => {
          const sos = docs.incomingSos[sosId];
          if (sos?.responding) docs.incomingSos = { ...docs.incomingSos, [sosId]: { ...sos, etaMinutes } };
        };
      },
      refused: (_, error, { journal }) => void journal.push({ type: 'refused', error }),
    },
  };
}
