import type { Engine, Happening } from '@nudge/client';
import { Platform } from 'react-native';
import { androidRinging, ringing } from '../../../modules/ringing';
import { reportError } from '../errors';
import { follow } from '../follow';
import { onFrontChange } from '../front';
import { timeRingsBy } from './android-alerts';
import { accountFields, wordFields } from './fields';
import { followRings } from './ios-alerts';

/** Call it only when the server has been heard: before that, the engine's time rests on the phone's date. */
export function shareServerTime(engine: Engine): void {
  if (Platform.OS === 'android') androidRinging.setServerTime(engine.now());
}

/** An acknowledgement waits in the ledger until the engine knows what it is for. */
async function takeAcknowledgements(engine: Engine): Promise<void> {
  for (const acknowledgement of ringing.acknowledgements()) {
    const { id, subject, round } = acknowledgement;
    const { session, rings } = engine.getState();
    if (session !== 'signed_in') return;
    const isKnown =
      subject === 'nudge'
        ? (await engine.nudges.get(id)) !== null
        : rings.some((ring) => ring.id === id && ring.round >= Number(round));
    if (!isKnown) continue;
    await engine.ringing.acknowledge({ id, round: Number(round) });
    ringing.forgetAcknowledgement(acknowledgement);
  }
}

function dismissWhenDealtWith(happening: Happening): void {
  if (happening.type === 'sos.resolved') ringing.dismiss(happening.sos.id);
  if (happening.type !== 'nudge.status' || happening.nudge.direction !== 'received') return;
  if (!happening.nudge.unseen || !happening.nudge.open) ringing.dismiss(happening.nudge.id);
}

/** Keeps the native ledger and the engine in step for as long as JavaScript lives, with or without a screen. */
export function keepLedger(engine: Engine): void {
  const take = (): void => void takeAcknowledgements(engine).catch(reportError);
  ringing.setWords(wordFields());
  follow(
    engine,
    ({ session, me, contacts, incomingRequests }) => [
      session,
      me,
      contacts,
      incomingRequests,
      engine.account.receiptCredential()?.receiptToken,
    ],
    async () => ringing.setAccount(accountFields(engine)),
  );
  follow(
    engine,
    ({ link }) => [link],
    async () => ['live', 'polling'].includes(engine.getState().link) && shareServerTime(engine),
  );
  follow(
    engine,
    ({ rings, nudgesVersion }) => [rings, nudgesVersion],
    () => takeAcknowledgements(engine),
  );
  ringing.addListener('onAcknowledged', take);
  engine.onHappening(dismissWhenDealtWith);
  if (Platform.OS === 'android') timeRingsBy(() => engine.now());
  else onFrontChange(followRings);
}
