import { writeFile } from 'node:fs/promises';
import type { Engine, NudgeView } from '@nudge/client';
import { id as nudgeId } from '@nudge/protocol';
import { type Command, InvalidArgumentError } from 'commander';
import { type Device, warnIfOffline, withDevice } from '../device/open.ts';
import { flushReceipts, reportPrinted, submit } from '../device/submit.ts';
import { findById, tidyId } from '../input/id.ts';
import { findContact } from '../input/who.ts';
import { asPrinted, nudgeJson, nudgeLine } from '../show/nudges.ts';
import { messageOf, refused } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import type { Output } from '../terminal/output.ts';

const ID_HELP = "a nudge's id as any command shows it, or its first characters";

function parseCount(typed: string): number {
  if (!/^[1-9]\d{0,8}$/.test(typed)) throw new InvalidArgumentError('Give a whole number, 1 or more.');
  return Number(typed);
}

async function findNudge(engine: Engine, typed: string): Promise<NudgeView> {
  const exact = nudgeId.safeParse(typed).success && (await engine.nudges.get(typed));
  if (exact) return exact;
  return findById(typed, await engine.nudges.withIdPart(tidyId(typed)), 'nudge');
}

async function cancelIfQueued(engine: Engine, typed: string): Promise<void> {
  // One from another device is found only after catching up.
  const nudge = await findNudge(engine, typed).catch(() => null);
  if (nudge?.state === 'queued') await engine.nudges.cancel(nudge.id);
}

export function addNudgeCommands(program: Command, output: Output): void {
  async function printList(
    device: Device,
    nudges: NudgeView[],
    progress: 'delivered' | 'seen',
    whenEmpty: string,
  ): Promise<void> {
    const { engine } = device;
    warnIfOffline(device);
    const printed = nudges.map((nudge) => asPrinted(nudge, progress));
    await output.showList(
      printed,
      (nudge) => nudgeJson(engine, nudge),
      (nudge) => nudgeLine(engine, nudge),
      whenEmpty,
    );
    // Most of a long list was reported by an earlier command, and is not written again.
    const unalerted = new Set((await engine.nudges.unalerted()).map(({ id }) => id));
    await reportPrinted(
      engine,
      nudges.filter(({ id, progress }) => progress === 'sent' || unalerted.has(id)),
    );
  }

  /** The change may lose a race with the other side, so the nudge's state afterwards decides. */
  async function close(device: Device, nudge: NudgeView, goal: 'acknowledged' | 'cancelled'): Promise<void> {
    const { engine } = device;
    const change = goal === 'acknowledged' ? engine.nudges.acknowledge : engine.nudges.cancel;
    const isLocal = nudge.state === 'failed';
    await (isLocal ? change(nudge.id) : submit(device, () => change(nudge.id), { closedId: nudge.id }));
    if (device.online) await engine.sync({ isPressing: true });
    const now = (await engine.nudges.get(nudge.id)) ?? { ...nudge, state: goal, failure: null };
    if (now.state !== goal) throw refused('conflict', `That nudge is already ${now.state}.`);
    await output.print(nudgeJson(engine, now), nudgeLine(engine, now));
  }

  program
    .command('waiting')
    .description('list the open nudges, sent and received')
    .addHelpText('after', examples('nudge waiting', "nudge waiting --json | jq -r '.[] | select(.urgent) | .id'"))
    .action(() =>
      withDevice(async (device) => {
        const nudges = (await device.engine.nudges.waiting()).flatMap((group) => group.nudges);
        nudges.sort((one, other) => one.createdAt - other.createdAt);
        await printList(device, nudges, 'delivered', 'Nothing is waiting.');
        await flushReceipts(device);
      }),
    );

  program
    .command('thread')
    .description('list your nudges with one contact, and mark them seen')
    .argument('<who...>')
    .option('-n, --last <count>', 'only the newest, and any that you have not seen', parseCount)
    .addHelpText('after', examples('nudge thread Sam', 'nudge thread Sam --last 10'))
    .action((who: string[], { last = Infinity }: { last?: number }) =>
      withDevice(async (device) => {
        const { nudges } = device.engine;
        const contact = findContact(device.engine, who.join(' '));
        const thread = await nudges.thread(contact.userId);
        const shown = thread.filter((nudge, index) => nudge.unseen || index >= thread.length - last);
        await printList(device, shown, 'seen', `No nudges with ${contact.displayName} yet.`);
        // One by one, because another command may have stored a nudge that was not printed here.
        await nudges.markSeen(shown.filter(({ unseen }) => unseen).map(({ id }) => id));
        await flushReceipts(device);
      }),
    );

  program
    .command('ack')
    .description('acknowledge a nudge, which stops its ringing on all your devices')
    .argument('<id>', ID_HELP)
    .addHelpText('after', examples('nudge ack 9f2c41d0', 'nudge ack 9f2c'))
    .action((id: string) =>
      withDevice(
        async (device) => {
          const nudge = await findNudge(device.engine, id);
          if (nudge.direction === 'sent') throw refused('invalid_input', 'Only its recipient can acknowledge a nudge.');
          await close(device, nudge, 'acknowledged');
        },
        { isPressing: true },
      ),
    );

  program
    .command('cancel')
    .description('withdraw a nudge that you sent')
    .argument('<id>', ID_HELP)
    .addHelpText('after', examples('nudge cancel 9f2c41d0'))
    .action((id: string) =>
      withDevice(
        async (device) => {
          const nudge = await findNudge(device.engine, id);
          if (nudge.direction === 'received') throw refused('invalid_input', 'Only its sender can cancel a nudge.');
          await close(device, nudge, 'cancelled');
        },
        { isPressing: true, withdrawUnsent: (engine) => cancelIfQueued(engine, id) },
      ),
    );

  program
    .command('save')
    .description('write the decrypted photo or voice of a nudge to a file')
    .argument('<id>', ID_HELP)
    .argument('<file>', 'a photo is a JPEG, and voice is AAC in MP4')
    .addHelpText('after', examples('nudge save 9f2c41d0 door.jpg', 'nudge save 41d0 voice.m4a'))
    .action((id: string, file: string) =>
      withDevice(async (device) => {
        const { engine } = device;
        const nudge = await findNudge(engine, id);
        const { kind } = nudge.content;
        if (kind !== 'photo' && kind !== 'voice') throw refused('invalid_input', 'That nudge has no photo or voice.');
        const bytes = await engine.nudges.media(nudge.id);
        await writeFile(file, bytes, { mode: 0o600 }).catch((error) => {
          throw refused('failed', `${file} cannot be written: ${messageOf(error)}`);
        });
        await output.print({ id: nudge.id, kind, file, bytes: bytes.length }, `Saved the ${kind} as ${file}.`);
      }),
    );
}
