import { setTimeout as sleep } from 'node:timers/promises';
import type { Engine, EngineState, IncomingSos } from '@nudge/client';
import { DEFAULT_SOS_MESSAGE, MINUTE, PagerError, parseInput, SECOND, timings, typedSosMessage } from '@nudge/protocol';
import type { Command } from 'commander';
import { type Device, requireSignIn, warnIfOffline, withDevice, withEngine } from '../device/open.ts';
import { flushReceipts, STILL_QUEUED, submit } from '../device/submit.ts';
import { waitFor } from '../device/wait.ts';
import { readText } from '../input/text.ts';
import { parseDuration } from '../input/time.ts';
import { findPerson } from '../input/who.ts';
import { CALL_EMERGENCY_SERVICES, incomingSosJson, incomingSosLines, ownSosJson, ownSosLines } from '../show/sos.ts';
import { notDoneYet, refused } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { catchInterruption } from '../terminal/interruption.ts';
import { note, type Output } from '../terminal/output.ts';

const withSos = (work: (device: Device) => Promise<void>): Promise<void> => withDevice(work, { aboutSos: true });

async function countDown(signal: AbortSignal): Promise<void> {
  for (let left = timings.sosHold / SECOND; left > 0; left--) {
    note(`SOS in ${left}… Ctrl-C stops it.`);
    await sleep(SECOND, null, { signal }).catch(() => {
      throw refused('cancelled', 'No SOS was started.');
    });
  }
}

/** Once the command has ended nothing would retry, so it stays until the server has the SOS. */
async function waitForServer(engine: Engine, signal: AbortSignal): Promise<void> {
  note('Sending your SOS…');
  let warned = false;
  const check = ({ ownSos }: EngineState): true | undefined => {
    requireSignIn(engine);
    if (ownSos?.phase !== 'starting') return true;
    if (!ownSos.offline || warned) return;
    warned = true;
    note([
      'The server cannot be reached: nobody has been alerted.',
      CALL_EMERGENCY_SERVICES,
      'Trying again every 10 s…',
    ]);
  };
  engine.connect();
  if (!(await waitFor(engine, check, signal))) {
    throw notDoneYet('Nobody has been alerted.', STILL_QUEUED, 'To withdraw it: nudge sos safe');
  }
}

function printOwnSos(engine: Engine, output: Output): Promise<void> {
  const { ownSos } = engine.getState();
  if (!ownSos) throw refused('not_found', 'You have no active SOS.');
  return output.print(ownSosJson(engine, ownSos), ownSosLines(engine, ownSos));
}

function findIncomingSos(engine: Engine, who: string): IncomingSos {
  const senders = engine.getState().incomingSos.map((sos) => ({ ...sos.from, sos }));
  const { sos } = findPerson(who, senders, { code: 'not_found', sentence: `There is no SOS from "${who}".` });
  if (sos.phase !== 'active') throw refused('not_found', 'That SOS has ended.', ...incomingSosLines(sos, engine.now()));
  return sos;
}

function saySafe(output: Output): Promise<void> {
  let withdrawnId: string | undefined;
  async function withdrawUnsent(engine: Engine): Promise<void> {
    const { ownSos, session } = engine.getState();
    if (session !== 'signed_in' || ownSos?.phase !== 'starting') return;
    withdrawnId = ownSos.id;
    await engine.sos.resolve();
  }
  async function end(device: Device): Promise<void> {
    const id = device.engine.getState().ownSos?.id ?? withdrawnId;
    if (!id) {
      // Another device, or a missed check-in, may have started one since this device last heard.
      if (!device.online) throw new PagerError('offline');
      return output.print(null, 'You have no active SOS.');
    }
    const meanwhile = 'Your contacts have not been told yet.';
    await submit(device, () => device.engine.sos.resolve(), { meanwhile, closedId: id });
    await output.print({ id, state: 'safe' }, 'Your SOS has ended. Everyone it alerted is told that you are safe.');
  }
  return withDevice(end, { aboutSos: true, withdrawUnsent });
}

function addSenderCommands(sos: Command, output: Output): void {
  sos
    .command('start')
    .description('alert your emergency contacts, then your circle')
    .argument('[message...]', 'up to 200 characters; - reads stdin; without one, your preset')
    .option('-y, --yes', 'skip the 3-second countdown')
    .addHelpText('after', examples('nudge sos start "Fell on the stairs"', 'nudge sos start --yes'))
    .action(async (words: string[], { yes }: { yes?: boolean }) => {
      const message = parseInput(typedSosMessage, await readText(words));
      // An SOS does not wait to catch up first.
      await withEngine(async (engine) => {
        const me = requireSignIn(engine);
        const interruption = catchInterruption();
        if (!yes) await countDown(interruption);
        await engine.sos.start(message || me.sosPreset || DEFAULT_SOS_MESSAGE);
        await waitForServer(engine, interruption);
        const online = await engine.sync({ isPressing: true });
        await printOwnSos(engine, output);
        await flushReceipts({ engine, me, online });
      });
    });

  sos
    .command('everyone')
    .description('alert the rest of your circle now')
    .action(() =>
      withSos(async (device) => {
        const { engine } = device;
        if (engine.getState().ownSos) await submit(device, () => engine.sos.alertEveryone());
        await printOwnSos(engine, output);
      }),
    );

  sos
    .command('safe')
    .description('say "I\'m safe", which ends your SOS')
    .action(() => saySafe(output));
}

function addRecipientCommands(sos: Command, output: Output): void {
  async function answer(device: Device, who: string[], give: (sosId: string) => Promise<void>): Promise<void> {
    const { engine } = device;
    const { id, from } = findIncomingSos(engine, who.join(' '));
    await submit(device, () => give(id), { meanwhile: `${from.displayName} has not been told yet.` });
    const answered = findIncomingSos(engine, from.pagerId);
    await output.print(incomingSosJson(answered), incomingSosLines(answered, engine.now()));
  }

  sos
    .command('respond')
    .description('say that you are responding, which stops the repeats')
    .argument('<who...>')
    .option('--eta <duration>', 'how long you need, such as 10m', parseDuration)
    .action((who: string[], { eta }: { eta?: number }) => {
      const options = eta === undefined ? {} : { etaMinutes: Math.ceil(eta / MINUTE) };
      return withSos((device) => answer(device, who, (id) => device.engine.sos.respond(id, options)));
    });

  sos
    .command('withdraw')
    .description('say that you cannot help after all')
    .argument('<who...>')
    .action((who: string[]) => withSos((device) => answer(device, who, (id) => device.engine.sos.withdraw(id))));
}

export function addSosCommands(program: Command, output: Output): void {
  const sos = program
    .command('sos')
    .description('start, answer or end an SOS')
    .addHelpText(
      'after',
      examples(
        'nudge sos start "Fell on the stairs"',
        'nudge sos status',
        'nudge sos respond Sam --eta 10m',
        'nudge sos safe',
      ),
    )
    .addHelpText('after', `\nThis is not an emergency service. ${CALL_EMERGENCY_SERVICES}`);
  addSenderCommands(sos, output);
  addRecipientCommands(sos, output);

  sos
    .command('status')
    .description("show your SOS and your contacts'")
    .action(() =>
      withSos(async (device) => {
        const { engine } = device;
        const { ownSos, incomingSos } = engine.getState();
        const lines = [
          ...(ownSos ? ownSosLines(engine, ownSos) : []),
          ...incomingSos.flatMap((incoming) => incomingSosLines(incoming, engine.now())),
        ];
        warnIfOffline(device);
        const json = { own: ownSos && ownSosJson(engine, ownSos), incoming: incomingSos.map(incomingSosJson) };
        await output.show(json, lines.length > 0 ? lines : 'No SOS is active.');
        for (const { id, phase } of incomingSos) if (phase === 'active') await engine.sos.markDelivered(id);
        await flushReceipts(device);
      }),
    );
}
