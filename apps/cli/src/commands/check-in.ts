import type { Engine } from '@nudge/client';
import { DEFAULT_SOS_MESSAGE, PagerError } from '@nudge/protocol';
import type { Command } from 'commander';
import { type Device, warnIfOffline, withDevice } from '../device/open.ts';
import { submit } from '../device/submit.ts';
import { readText } from '../input/text.ts';
import { parseDuration, parseTimeOfDay } from '../input/time.ts';
import { checkInJson, checkInLine } from '../show/sos.ts';
import { refused } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { note, type Output } from '../terminal/output.ts';

const MESSAGE_HELP = 'what your circle reads if you miss it; - reads stdin';

function refuseIfMissed(engine: Engine): void {
  if (!engine.getState().ownSos?.missedCheckIn) return;
  throw refused('check_in_missed', 'The deadline has passed, and your SOS is active.', 'To end it: nudge sos safe');
}

export function addCheckInCommands(program: Command, output: Output): void {
  function printTimer(engine: Engine, first: string[] = []): Promise<void> {
    const { checkIn } = engine.getState();
    return output.print(checkInJson(checkIn), [...first, checkInLine(checkIn, engine.now())]);
  }

  async function start(
    { engine, me }: Device,
    when: Parameters<Engine['checkIn']['start']>[0],
    words: string[],
  ): Promise<void> {
    await engine.checkIn.start(when, (await readText(words)).trim() || me.sosPreset || DEFAULT_SOS_MESSAGE);
    if (!engine.getState().contacts.some((contact) => contact.inSos)) {
      note('Nobody would be alerted: your circle has no one who gets your SOS.');
    }
    await printTimer(engine);
  }

  function answer(give: (engine: Engine) => Promise<void>, done: string[]): Promise<void> {
    return withDevice(
      async (device) => {
        const { engine } = device;
        refuseIfMissed(engine);
        if (!engine.getState().checkIn) {
          throw device.online ? refused('not_found', checkInLine(null, engine.now())) : new PagerError('offline');
        }
        await submit(device, () => give(engine), {
          meanwhile: 'This has not gone through yet: the deadline still stands.',
        });
        refuseIfMissed(engine);
        await printTimer(engine, done);
      },
      { aboutSos: true },
    );
  }

  const checkIn = program
    .command('check-in')
    .description('have the server raise an SOS unless you check in on time')
    .addHelpText(
      'after',
      examples(
        'nudge check-in start 45m "Walking home by the canal"',
        'nudge check-in extend 15m',
        'nudge check-in ok',
        'nudge check-in daily 09:30',
      ),
    );

  checkIn
    .command('start')
    .description('set the timer, replacing any other')
    .argument('<duration>', 'such as 45m, 2h or 90s', parseDuration)
    .argument('[message...]', MESSAGE_HELP)
    .addHelpText('after', examples('nudge check-in start 2h "Hiking the north ridge"'))
    .action((durationMs: number, words: string[]) =>
      withDevice((device) => start(device, { dueAt: Math.round(device.engine.now() + durationMs) }, words)),
    );

  checkIn
    .command('daily')
    .description("set a timer that repeats each day, by this machine's time zone")
    .argument('<time>', 'such as 09:30', parseTimeOfDay)
    .argument('[message...]', MESSAGE_HELP)
    .action((time: string, words: string[]) => {
      const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      return withDevice((device) => start(device, { daily: { time, zone } }, words));
    });

  checkIn
    .command('ok')
    .description('check in')
    .action(() => answer((engine) => engine.checkIn.ok(), ['Checked in.']));

  checkIn
    .command('extend')
    .description('move the deadline')
    .argument('<duration>', 'such as 15m', parseDuration)
    .action((byMs: number) => answer((engine) => engine.checkIn.extend(byMs), []));

  checkIn
    .command('stop')
    .description('end the timer, a daily one too')
    .action(() => answer((engine) => engine.checkIn.stop(), []));

  checkIn
    .command('status')
    .description('show the deadline')
    .action(() =>
      withDevice((device) => {
        warnIfOffline(device);
        return printTimer(device.engine);
      }),
    );
}
