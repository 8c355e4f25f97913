import type { Engine } from '@nudge/client';
import { type CircleEntry, type ReportReason, reportReasons } from '@nudge/protocol';
import { type Command, Option } from 'commander';
import { warnIfOffline, withDevice } from '../device/open.ts';
import { submit } from '../device/submit.ts';
import { findContact, findPerson } from '../input/who.ts';
import {
  contactJson,
  contactLine,
  everyoneIn,
  nameAndId,
  personJson,
  personLine,
  type Someone,
} from '../show/people.ts';
import { examples } from '../terminal/help.ts';
import type { Output } from '../terminal/output.ts';

interface Switch {
  command: string;
  description: string;
  field: keyof CircleEntry;
  /** The field's value without --off. */
  value: boolean;
}

const SWITCHES: Switch[] = [
  { command: 'emergency', description: 'alert a contact first in your SOS', field: 'isEmergency', value: true },
  { command: 'favourite', description: 'list a contact first', field: 'isFavourite', value: true },
  { command: 'notes-only', description: "take a contact's urgent nudges quietly", field: 'mayRing', value: false },
  { command: 'leave-out', description: 'leave a contact out of your SOS', field: 'inSos', value: false },
];

function findAnyone(engine: Engine, words: string[]): Someone {
  const who = words.join(' ');
  const sentence = `"${who}" is not in your circle, your requests or your blocked list.`;
  return findPerson(who, everyoneIn(engine.getState()), { code: 'not_found', sentence });
}

function addContactSettings(program: Command, output: Output): void {
  for (const { command, description, field, value } of SWITCHES) {
    program
      .command(command)
      .description(description)
      .argument('<who...>')
      .option('--off', 'undo it')
      .addHelpText('after', examples(`nudge ${command} Sam`, `nudge ${command} Sam --off`))
      .action((who: string[], { off }: { off?: boolean }) =>
        withDevice(async (device) => {
          const { engine } = device;
          const { userId, pagerId } = findContact(engine, who.join(' '));
          await submit(device, () => engine.circle.update(userId, { [field]: off ? !value : value }));
          const contact = findContact(engine, pagerId);
          await output.print(contactJson(contact), contactLine(contact));
        }),
      );
  }

  program
    .command('safety-number')
    .description("show the number that proves your keys and a contact's")
    .argument('<who...>')
    .addHelpText('after', examples('nudge safety-number Sam'))
    .action((who: string[]) =>
      withDevice(async (device) => {
        const contact = findContact(device.engine, who.join(' '));
        const safetyNumber = device.engine.circle.safetyNumber(contact.userId);
        warnIfOffline(device);
        await output.print({ ...personJson(contact), safetyNumber }, [
          safetyNumber,
          `Compare it with ${contact.displayName} in person or on a call. It changes when either of you changes devices.`,
        ]);
      }),
    );
}

function addConsentCommands(program: Command, output: Output): void {
  program
    .command('remove')
    .description('take a contact out of your circle')
    .argument('<who...>')
    .addHelpText('after', examples('nudge remove Sam'))
    .action((who: string[]) =>
      withDevice(async (device) => {
        const contact = findContact(device.engine, who.join(' '));
        await submit(device, () => device.engine.circle.remove(contact.userId));
        await output.print(personJson(contact), `Removed ${nameAndId(contact)}. Either of you may ask again.`);
      }),
    );

  program
    .command('block')
    .description('remove someone and silently drop their requests')
    .argument('<who...>')
    .addHelpText('after', examples('nudge block K7QM4XPD', 'nudge circle --blocked'))
    .action((who: string[]) =>
      withDevice(async (device) => {
        const person = findAnyone(device.engine, who);
        await submit(device, () => device.engine.circle.block(person.userId));
        await output.print(personJson(person), `Blocked ${nameAndId(person)}.`);
      }),
    );

  program
    .command('unblock')
    .description('lift a block, which does not reconnect you')
    .argument('<who...>')
    .addHelpText('after', examples('nudge unblock K7QM4XPD'))
    .action((who: string[]) =>
      withDevice(async (device) => {
        const nobody = { code: 'not_found', sentence: 'You have not blocked them. See: nudge circle --blocked' };
        const person = findPerson(who.join(' '), device.engine.getState().blocked, nobody);
        await submit(device, () => device.engine.circle.unblock(person.userId));
        await output.print(
          personJson(person),
          `Unblocked ${nameAndId(person)}. To reconnect: nudge add ${person.pagerId}`,
        );
      }),
    );

  program
    .command('report')
    .description("report someone to the server's host")
    .argument('<who...>')
    .addOption(new Option('--reason <reason>').choices(reportReasons).default('other'))
    .option('--note <text>', 'what happened, in up to 300 characters; the host can read it')
    .addHelpText('after', examples('nudge report K7QM4XPD --reason spam --note "Asks every day"'))
    .action((who: string[], { reason, note = '' }: { reason: ReportReason; note?: string }) =>
      withDevice(async (device) => {
        const person = findAnyone(device.engine, who);
        await submit(device, () => device.engine.circle.report(person.userId, reason, note));
        await output.print(personJson(person), `Reported ${nameAndId(person)}. A report does not block them.`);
      }),
    );
}

export function addCircleCommands(program: Command, output: Output): void {
  program
    .command('circle')
    .description('list your contacts')
    .option('--blocked', 'list the people you blocked instead')
    .addHelpText(
      'after',
      examples('nudge circle', "nudge circle --json | jq -r '.[] | select(.isEmergency) | .pagerId'"),
    )
    .action((options: { blocked?: boolean }) =>
      withDevice(async (device) => {
        const { contacts, blocked } = device.engine.getState();
        warnIfOffline(device);
        if (options.blocked) {
          return output.print(
            blocked.map(personJson),
            blocked.length > 0 ? blocked.map(personLine) : 'Nobody is blocked.',
          );
        }
        const whenEmpty = 'Add someone with their pager ID: nudge add PAGER_ID';
        await output.print(contacts.map(contactJson), contacts.length > 0 ? contacts.map(contactLine) : whenEmpty);
      }),
    );
  addContactSettings(program, output);
  addConsentCommands(program, output);
}
