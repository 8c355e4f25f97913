import type { Contact, Draft, Engine, NudgeView } from '@nudge/client';
import { systemClock } from '@nudge/client-node/clock';
import { PagerError, stickerIds } from '@nudge/protocol';
import { type Command, Option } from 'commander';
import { type Device, requireSignIn, withDevice } from '../device/open.ts';
import { STILL_QUEUED } from '../device/submit.ts';
import { waitFor } from '../device/wait.ts';
import { readText } from '../input/text.ts';
import { parseSeconds } from '../input/time.ts';
import { findContact } from '../input/who.ts';
import { nudgeJson, nudgeLine, shortId, stateOf } from '../show/nudges.ts';
import { formatSpan } from '../show/time.ts';
import { type CommandFailure, notDoneYet, refused, wrongUsage } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { catchInterruption } from '../terminal/interruption.ts';
import { note, type Output } from '../terminal/output.ts';

interface SendOptions {
  urgent?: boolean;
  photo?: string;
  sticker?: string;
  /** Milliseconds, or true for no limit. */
  wait?: number | true;
}

async function draftOf(words: string[], { photo, sticker }: SendOptions): Promise<Draft> {
  const text = await readText(words);
  if (sticker !== undefined) return { kind: 'sticker', stickerId: sticker, text };
  if (photo !== undefined) {
    const { preparePhoto } = await import('../input/photo.ts');
    return { kind: 'photo', ...(await preparePhoto(photo)), text };
  }
  if (text.trim() === '') throw wrongUsage('There is nothing to send. Give a text, --photo FILE or --sticker NAME.');
  return { kind: 'text', text };
}

function warnIfQuiet(contact: Contact, urgent: boolean): void {
  const name = contact.displayName;
  if (contact.ringLevel === 'signed_out') note(`${name} is signed out on every device.`);
  else if (urgent && !contact.letsMeRing) note(`${name} takes only notes from you, so this will not ring.`);
}

async function currentNudge(engine: Engine, id: string): Promise<NudgeView> {
  const nudge = await engine.nudges.get(id);
  requireSignIn(engine);
  if (!nudge) throw new PagerError('not_connected');
  return nudge;
}

function progressText(nudge: NudgeView): string {
  return nudge.unconfirmed ? 'none of their devices has confirmed it, try calling them' : stateOf(nudge);
}

async function waitForAcknowledgement(engine: Engine, id: string, limit: number | true): Promise<void> {
  const timeUp = new AbortController();
  const cancelTimer = limit === true ? null : systemClock.after(limit, () => timeUp.abort());
  let lastProgress = '';
  const check = async (): Promise<true | undefined> => {
    const nudge = await currentNudge(engine, id);
    if (['acknowledged', 'cancelled', 'failed'].includes(nudge.state)) return true;
    if (!engine.getState().contacts.some(({ userId }) => userId === nudge.contactId))
      throw new PagerError('not_connected');
    const progress = progressText(nudge);
    if (progress !== lastProgress && progress !== 'queued') note(`Not acknowledged yet (${progress})`);
    lastProgress = progress;
  };
  engine.connect();
  await waitFor(engine, check, AbortSignal.any([timeUp.signal, catchInterruption()])).finally(cancelTimer);
}

function refusalOf(engine: Engine, failure: NonNullable<NudgeView['failure']>, urgent: boolean): CommandFailure {
  if (failure.retryAt === null) return refused(failure.code, failure.message);
  const hint = `Try again in ${formatSpan(failure.retryAt - engine.now())}${urgent ? ', or now without --urgent' : ''}.`;
  return refused(failure.code, failure.message, hint);
}

async function send(device: Device, output: Output, who: string, draft: Draft, options: SendOptions): Promise<void> {
  const { engine, online } = device;
  const { urgent = false, wait } = options;
  const contact = findContact(engine, who);
  warnIfQuiet(contact, urgent);
  const id = await engine.nudges.send(contact.userId, draft, { urgent });
  if (online) await engine.sync({ isPressing: urgent });
  if (wait !== undefined) await waitForAcknowledgement(engine, id, wait);

  const nudge = await currentNudge(engine, id);
  if (nudge.failure) {
    // Its sender is told here and now, so it need not stay in the thread as failed.
    await engine.nudges.cancel(id);
    throw refusalOf(engine, nudge.failure, urgent);
  }
  if (nudge.state === 'cancelled') throw refused('cancelled', 'The nudge was cancelled before it was acknowledged.');
  await output.print(nudgeJson(engine, nudge), nudgeLine(engine, nudge));
  const withdraw = `To withdraw it: nudge cancel ${shortId(id)}`;
  if (nudge.state === 'queued') throw notDoneYet('The server does not have this nudge yet.', STILL_QUEUED, withdraw);
  if (wait !== undefined && nudge.state !== 'acknowledged') {
    throw notDoneYet(`${contact.displayName} has not acknowledged it. It stays open.`, withdraw);
  }
}

export function addSendCommand(program: Command, output: Output): void {
  program
    .command('send')
    .description('send a nudge')
    .argument('<who>', "a pager ID or a contact's name")
    .argument('[text...]', 'up to 500 characters; - reads stdin')
    .option('-u, --urgent', 'ring until it is acknowledged, for up to 3 minutes')
    .option('--photo <file>', 'a JPEG, PNG, HEIC, WebP, AVIF, GIF or TIFF picture')
    .addOption(new Option('--sticker <name>', 'a sticker').choices(stickerIds).conflicts('photo'))
    .option('-w, --wait [seconds]', 'return when it is acknowledged; exit 3 if the time runs out', parseSeconds)
    .addHelpText(
      'after',
      examples(
        'nudge send Sam "Dinner is ready"',
        'nudge send "Sam Lee" "Call me" --urgent',
        'nudge send K7QM4XPD "At the door" --photo door.heic',
        'tail -n 3 backup.log | nudge send Sam -',
        'nudge send Sam "Smoke alarm" --urgent --wait 180 || nudge send Maya "Smoke alarm" --urgent',
      ),
    )
    .action(async (who: string, words: string[], options: SendOptions) => {
      const draft = await draftOf(words, options);
      await withDevice((device) => send(device, output, who, draft, options), { isPressing: options.urgent });
    });
}
