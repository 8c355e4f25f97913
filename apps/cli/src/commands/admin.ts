import type { Account, Report } from '@nudge/server';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { asHost, type SettingFlags, withSettingFlags } from '../host/settings.ts';
import { counted, formatBytes, formatUtc } from '../show/amounts.ts';
import { examples } from '../terminal/help.ts';
import type { Output } from '../terminal/output.ts';

type Flags = SettingFlags & { last: number; suspended?: boolean };

function parseCount(typed: string): number {
  if (!/^[1-9]\d{0,8}$/.test(typed)) throw new InvalidArgumentError('Give a whole number from 1 up.');
  return Number(typed);
}

const lastOption = (): Option => new Option('--last <number>', 'how many to list').argParser(parseCount).default(50);

// People choose their names and notes, so each comes last on its line, where it cannot pass for the server's word.
function reportLines({ createdAt, reason, note, about, by }: Report): string[] {
  const standing = about.displayName === null ? ' (deleted)' : about.suspended ? ' (suspended)' : '';
  return [
    `${formatUtc(createdAt)}  ${reason}`,
    `  about ${about.pagerId}${standing}  ${about.displayName ?? ''}`.trimEnd(),
    ...(by ? [`  by    ${by.pagerId}  ${by.displayName}`] : []),
    ...(note ? [`  note  ${note}`] : []),
  ];
}

const accountLine = ({ pagerId, createdAt, suspended, email, displayName }: Account): string =>
  [pagerId, createdAt.slice(0, 10), suspended ? 'suspended' : 'active   ', email ?? '(Apple)', displayName].join('  ');

export function addAdminCommands(program: Command, output: Output): void {
  const admin = withSettingFlags(program.command('admin'))
    .description('see reports and counts, and suspend an account')
    .addHelpText(
      'after',
      examples(
        'nudge admin status',
        'nudge admin reports --settings nudge.env',
        'nudge admin suspend K7QM4XPD',
        'nudge admin reinstate sam@example.org',
      ),
    );

  admin
    .command('status')
    .description('count accounts, devices, nudges and stored bytes')
    .action(async (_, command: Command) => {
      const counts = await asHost(command.optsWithGlobals(), (server, options) => server.readCounts(options));
      await output.print(counts, [
        `${counted(counts.accounts, 'account')}, ${counts.suspended} suspended`,
        `${counted(counts.devices, 'device')}, ${counts.connectedDevices} connected now`,
        `${counted(counts.nudgesLastDay, 'nudge')} in the last 24 hours`,
        `${counted(counts.activeSos, 'active SOS', 'active SOSes')}, ${counted(counts.checkInTimers, 'check-in timer')}`,
        counted(counts.reports, 'report'),
        `${formatBytes(counts.databaseBytes)} of database, ${formatBytes(counts.mediaBytes)} of media`,
      ]);
    });

  admin
    .command('reports')
    .description('list what people have reported, newest last')
    .addOption(lastOption())
    .action(async (_, command: Command) => {
      const flags = command.optsWithGlobals<Flags>();
      const reports = await asHost(flags, (server, options) => server.listReports(options, flags.last));
      await output.print(reports, reports.length > 0 ? reports.flatMap(reportLines) : 'There are no reports.');
    });

  admin
    .command('accounts')
    .description('list accounts, newest last')
    .addOption(lastOption())
    .option('--suspended', 'only those that are suspended')
    .action(async (_, command: Command) => {
      const { last, suspended = false, ...flags } = command.optsWithGlobals<Flags>();
      const accounts = await asHost(flags, (server, options) => server.listAccounts(options, last, suspended));
      await output.print(accounts, accounts.length > 0 ? accounts.map(accountLine) : 'There are none.');
    });

  for (const [name, suspended, description, outcome] of [
    ['suspend', true, 'cut an account off at once; its data stays', 'can no longer send or receive, not even an SOS'],
    ['reinstate', false, 'lift a suspension', 'can send and receive again'],
  ] as const) {
    admin
      .command(name)
      .description(description)
      .argument('<who>', 'a pager ID or an email address')
      .action(async (who: string, _, command: Command) => {
        const account = await asHost(command.optsWithGlobals(), (server, options) =>
          server.changeSuspension(options, who, suspended),
        );
        await output.print(account, `${account.pagerId} (${account.displayName}) ${outcome}.`);
      });
  }
}
