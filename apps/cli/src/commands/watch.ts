import type { Cancel, Engine, EngineState, Happening } from '@nudge/client';
import { systemClock } from '@nudge/client-node/clock';
import type { Command } from 'commander';
import { requireSignIn, withEngine } from '../device/open.ts';
import { nameAndId, personJson } from '../show/people.ts';
import { examples } from '../terminal/help.ts';
import { catchInterruption } from '../terminal/interruption.ts';
import { note, type Output } from '../terminal/output.ts';
import { Printer } from '../watch/printer.ts';
import { startRinger } from '../watch/ringer.ts';

/** What the person has not been shown, whichever command stored it and however long ago. */
async function backlogOf(engine: Engine, output: Output): Promise<Happening[]> {
  // A script gets each nudge once. A person is told again what the bell is ringing for.
  const ringing = engine.getState().rings.filter(({ subject }) => output.isForPerson && subject === 'nudge');
  const again = await Promise.all(ringing.map(({ id }) => engine.nudges.get(id)));
  const nudges = [...(await engine.nudges.unalerted()), ...again.filter((nudge) => nudge !== null)];
  const active = engine.getState().incomingSos.filter((sos) => sos.phase === 'active');
  return [
    ...nudges.map((nudge) => ({ type: 'nudge.received' as const, nudge })),
    ...active.map((sos) => ({ type: 'sos.alert' as const, sos })),
  ];
}

function linkReporter(): (state: EngineState) => void {
  let wasOffline = false;
  return ({ link }) => {
    if (link === 'connecting' || wasOffline === (link === 'offline')) return;
    wasOffline = !wasOffline;
    note(wasOffline ? 'The server cannot be reached, so nothing can page you here. Trying again…' : 'Connected again.');
  };
}

async function watch(engine: Engine, output: Output): Promise<void> {
  if (engine.getState().session === 'signed_out') requireSignIn(engine);
  const interruption = catchInterruption();
  let pending: Happening[] = [];
  let change = Promise.withResolvers<void>();
  const wake = (): void => change.resolve();
  interruption.addEventListener('abort', wake);
  engine.subscribe(wake);
  engine.onHappening((happening) => {
    pending.push(happening);
    wake();
  });

  engine.connect();
  const online = await engine.sync({ isPressing: true });
  const me = requireSignIn(engine);
  await output.show({ type: 'ready', ...personJson(me), online }, `Watching as ${nameAndId(me)}. Ctrl-C stops.`);
  const backlog = await backlogOf(engine, output);
  const sosIds = backlog.flatMap((happening) => (happening.type === 'sos.alert' ? happening.sos.id : []));
  pending = [...backlog, ...pending.filter((heard) => heard.type !== 'sos.alert' || !sosIds.includes(heard.sos.id))];

  const printer = new Printer(engine, output);
  const ringer = startRinger(engine, output);
  const reportLink = linkReporter();
  try {
    while (!interruption.aborted) {
      while (pending.length > 0 && !interruption.aborted) await printer.printNext(pending);
      requireSignIn(engine);
      reportLink(engine.getState());
      if (pending.length === 0) ringer.update();
      await change.promise;
      change = Promise.withResolvers();
    }
  } finally {
    ringer.stop();
  }
}

export function addWatchCommand(program: Command, output: Output): void {
  let reminders: Cancel[] = [];
  function scheduleSosReminders(delaysMs: readonly number[]): void {
    const remind = (): void => {
      output.bell();
      note('Are you safe? Your SOS is still active. To end it: nudge sos safe');
    };
    for (const cancel of reminders) cancel();
    reminders = delaysMs.map((delay) => systemClock.after(delay, remind));
  }

  program
    .command('watch')
    .description('print what arrives, and ring the terminal while something is urgent')
    .addHelpText(
      'after',
      examples('nudge watch', `nudge watch --json | jq --unbuffered -r 'select(.type == "nudge.received") | .text'`),
    )
    .action(() =>
      withEngine((engine) => watch(engine, output), { scheduleSosReminders }).finally(() => scheduleSosReminders([])),
    );
}
