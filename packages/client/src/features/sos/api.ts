import { PagerError, parseInput, sosResponseBody, typedSosMessage } from '@nudge/protocol';
import type { SosApi } from '../../api.ts';
import type { Change } from '../../cache/cache.ts';
import { without } from '../../cache/documents.ts';
import { type Core, newId } from '../../core.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { enqueue } from '../../outbox/jobs.ts';
import { stopRing } from '../ringing/rings.ts';
import { confirmSos } from './incoming.ts';
import { beginSos, resolveSos } from './own.ts';
import type { SosRunner } from './runner.ts';

export function sosApi(core: Core, runner: SosRunner): SosApi {
  const { cache, session } = core;

  async function commit(edit: (change: Change) => void): Promise<void> {
    session.require();
    await cache.writeOrHold(edit);
  }

  const answer = (sosId: string, responding: boolean, etaMinutes: number | null): Promise<void> =>
    commit((change) => {
      const sos = change.docs.incomingSos[sosId];
      if (sos?.phase !== 'active') throw new PagerError('not_found', { message: 'That SOS has ended.' });
      if (responding) stopRing(change, sosId, sos.round);
      enqueue(change, { type: 'sos.respond', sosId, responding, etaMinutes });
    });

  return {
    async start(typed) {
      const message = parseInput(typedSosMessage, typed);
      const id = newId(core);
      await commit((change) => beginSos(change, id, message));
      runner.tryLocationAgain();
      return id;
    },
    async shareLocation() {
      await commit(({ docs }) => {
        if (docs.ownSos && !docs.ownSos.resolving) docs.ownSos = { ...docs.ownSos, sharing: true };
      });
      runner.tryLocationAgain();
    },
    alertEveryone: () =>
      commit((change) => {
        const own = change.docs.ownSos;
        if (!own || own.resolving) throw new PagerError('not_found', { message: 'That SOS has ended.' });
        enqueueCall(change, 'alert_everyone', { sosId: own.id });
      }),
    resolve: () => commit(resolveSos),
    respond: async (sosId, options) =>
      answer(sosId, true, options?.etaMinutes === undefined ? null : parseInput(sosResponseBody, options).etaMinutes),
    withdraw: (sosId) => answer(sosId, false, null),
    markDelivered: (sosId) => commit((change) => confirmSos(change, sosId)),
    async dismiss(sosId) {
      await cache.write(({ docs }) => {
        const senderId = docs.incomingSos[sosId]?.from.userId;
        docs.incomingSos = without(
          docs.incomingSos,
          ({ from, phase }) => from.userId === senderId && phase !== 'active',
        );
      });
      await cache.scrub();
    },
  };
}
