import type { EngineState } from '@nudge/client';
import { type Mascot, mascots } from '@nudge/protocol';
import { type Command, Option } from 'commander';
import { requireSignIn, warnIfOffline, withDevice, withEngine } from '../device/open.ts';
import { submit } from '../device/submit.ts';
import { meJson, meLines } from '../show/account.ts';
import { personJson } from '../show/people.ts';
import { notDoneYet, wrongUsage } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { note, type Output } from '../terminal/output.ts';
import { ask, atTerminal } from '../terminal/prompt.ts';

/** A script is stopped only where signing out would lose work, or leave people alarmed. */
async function confirmSignOut({ outboxCount, ownSos, checkIn }: EngineState): Promise<void> {
  const risks = [
    outboxCount > 0 && 'What waits in the outbox would never be sent.',
    ownSos && 'Your SOS would stay active.',
    checkIn && 'Your check-in timer would keep running.',
  ].filter((risk) => typeof risk === 'string');
  if (!atTerminal()) {
    if (risks.length > 0) throw notDoneYet('Still signed in.', ...risks, 'To sign out anyway: nudge logout --yes');
    return;
  }
  note(["Signing out wipes this device's keys, and the nudges that it holds.", ...risks]);
  if (!/^y(es)?$/i.test((await ask('Sign out? [y/N]')).trim())) throw notDoneYet('Still signed in.');
}

export function addAccountCommands(program: Command, output: Output): void {
  program
    .command('whoami')
    .description('show your name and pager ID')
    .addHelpText('after', examples('nudge whoami', 'nudge whoami --json | jq -r .pagerId'))
    .action(() =>
      withDevice((device) => {
        warnIfOffline(device);
        return output.print(meJson(device.engine, device.me), meLines(device.engine, device.me));
      }),
    );

  program
    .command('profile')
    .description('change your name or mascot')
    .option('--name <name>', 'the name that your people see')
    .addOption(new Option('--mascot <mascot>', 'who knocks on their screens').choices(mascots))
    .addHelpText('after', examples('nudge profile --name "Build server" --mascot robot'))
    .action(({ name, mascot }: { name?: string; mascot?: Mascot }) => {
      if (name === undefined && !mascot) throw wrongUsage('Give --name, --mascot or both.');
      return withDevice(async (device) => {
        const { engine } = device;
        const changes = { ...(name !== undefined && { displayName: name }), ...(mascot && { mascot }) };
        await submit(device, () => engine.account.updateProfile(changes));
        const me = requireSignIn(engine);
        await output.print(meJson(engine, me), `Your people see you as ${me.displayName}, with the ${me.mascot}.`);
      });
    });

  program
    .command('logout')
    .description('sign out, and wipe the keys and nudges on this device')
    .option('-y, --yes', 'do not ask, even if something would be lost')
    .addHelpText('after', examples('nudge logout'))
    .action(({ yes }: { yes?: boolean }) =>
      withEngine(async (engine) => {
        await engine.sync();
        const state = engine.getState();
        if (state.session !== 'signed_out') {
          if (!yes) await confirmSignOut(state);
          await engine.account.signOut();
          await engine.idle();
        }
        await output.print(state.me && personJson(state.me), 'Signed out.');
      }),
    );

  program
    .command('delete-account')
    .description('delete your account and all its data, for ever')
    .requiredOption('--confirm <word>', 'the word DELETE')
    .addHelpText('after', examples('nudge delete-account --confirm DELETE'))
    .action(({ confirm }: { confirm: string }) => {
      if (confirm !== 'DELETE') throw wrongUsage('Nothing was deleted. Confirm with --confirm DELETE.');
      return withDevice(async ({ engine, me }) => {
        await engine.account.deleteAccount(confirm);
        await output.print(personJson(me), `Deleted the account of ${me.displayName}, and retired ${me.pagerId}.`);
      });
    });
}
