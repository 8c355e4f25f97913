import type { Cancel, Engine, Ring } from '@nudge/client';
import { checkInLine } from '../show/sos.ts';
import { messageOf } from '../terminal/failure.ts';
import { note, type Output } from '../terminal/output.ts';
import { listenForEnter } from './enter-key.ts';

const BELL_EVERY_MS = 1400;

/** Nudges and SOSes have lines of their own. These rings would otherwise sound with no word of why. */
function reasonFor(engine: Engine, { subject }: Ring): string[] {
  if (subject === 'check_in') return [checkInLine(engine.getState().checkIn, engine.now())];
  return subject === 'test' ? ['This is a test of your pager.'] : [];
}

/** Rings the terminal for as long as anything rings. Enter acknowledges the ring that is sounding. */
export function startRinger(engine: Engine, output: Output): { update(): void; stop: Cancel } {
  let sounding: Ring | undefined;
  let bell: NodeJS.Timeout | undefined;
  const enter = listenForEnter(() => {
    if (sounding) engine.ringing.acknowledge(sounding).catch((error) => note(`Not acknowledged: ${messageOf(error)}`));
  });

  function update(): void {
    const [first] = engine.getState().rings;
    if (first?.id === sounding?.id && first?.round === sounding?.round) return;
    sounding = first;
    clearInterval(bell);
    if (!first) return;
    note(reasonFor(engine, first));
    const caller = first.from ? ` for ${first.from.displayName}` : '';
    if (enter.isHeard())
      note(`Ringing${caller}. Press Enter to ${first.subject === 'nudge' ? 'acknowledge' : 'silence it'}.`);
    output.bell();
    bell = setInterval(() => output.bell(), BELL_EVERY_MS);
  }

  return {
    update,
    stop() {
      clearInterval(bell);
      enter.stop();
    },
  };
}
