import type { RestoreResult } from '@nudge/server';
import type { Command } from 'commander';
import { asHost, type SettingFlags, withServerCode, withSettingFlags } from '../host/settings.ts';
import { counted, formatBytes, formatUtc } from '../show/amounts.ts';
import { refused, wrongUsage } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { note, type Output } from '../terminal/output.ts';
import { ask, atTerminal } from '../terminal/prompt.ts';

const CONFIRMATION = 'REPLACE';

const holdings = ({ accounts, media }: { accounts: number; media: number }): string =>
  `${counted(accounts, 'account')} and ${counted(media, 'media file')}`;

async function confirmReplacing(loss: string, given: string | undefined): Promise<void> {
  if (given === CONFIRMATION) return;
  if (given !== undefined || !atTerminal()) {
    throw wrongUsage(loss, `Nothing was changed. To go on, add --confirm ${CONFIRMATION}`);
  }
  note(loss);
  if ((await ask(`Type ${CONFIRMATION} to go on:`)).trim().toUpperCase() !== CONFIRMATION) {
    throw refused('cancelled', 'Nothing was changed.');
  }
}

function keptLine({ kept }: RestoreResult): string {
  if (!kept) {
    return 'This database knew nothing of what happened since: an account that was deleted or suspended after the backup is back.';
  }
  const since = [
    kept.deletedAccounts && counted(kept.deletedAccounts, 'deleted account'),
    kept.revokedDevices && counted(kept.revokedDevices, 'signed-out device'),
    kept.suspendedAccounts && counted(kept.suspendedAccounts, 'suspension'),
    kept.endedConnections && 'blocks and removals',
    kept.endedSoses && `${kept.endedSoses} "I'm safe"`,
  ].filter(Boolean);
  return since.length > 0 ? `Kept from after the backup: ${since.join(', ')}.` : '';
}

export function addBackupCommands(program: Command, output: Output): void {
  withSettingFlags(program.command('backup'))
    .description('save the database and media in one file, also while the server runs')
    .argument('[file]', 'a new file, or a folder to put a dated one in', '.')
    .addHelpText('after', examples('nudge backup', 'nudge backup /mnt/backups --settings nudge.env'))
    .action(async (target: string, flags: SettingFlags) => {
      const made = await asHost(flags, ({ backUp }, options) => backUp(options, target));
      await output.print(made, [
        `Saved ${holdings(made)} in ${made.file} (${formatBytes(made.bytes)}).`,
        "It holds email addresses and the server's secrets, so keep it private.",
      ]);
      if (made.missingMedia === 0) return;
      const lack = `The media store lacks ${counted(made.missingMedia, 'file')} that the database lists.`;
      throw refused('media_missing', lack, "Check that --data and NUDGE_S3_URL are the server's own.");
    });

  withSettingFlags(program.command('restore'))
    .description("replace the server's data with a backup, also while it runs")
    .argument('<file>', 'a file that nudge backup wrote')
    .option('--confirm <word>', `the word ${CONFIRMATION}, in place of the question`)
    .option('--check', 'only read the file, and say whether it is whole')
    .addHelpText(
      'after',
      examples('nudge restore backup.tar.gz --check', 'nudge restore backup.tar.gz --settings nudge.env'),
    )
    .action(async (file: string, flags: SettingFlags & { confirm?: string; check?: boolean }) => {
      if (flags.check) {
        const { madeAt, accounts, version } = await withServerCode('failed', (server) => server.inspectBackup(file));
        const line = `${file} is whole: ${counted(accounts, 'account')}, saved ${formatUtc(madeAt)} by ${version}.`;
        return output.print({ madeAt, accounts, version }, line);
      }
      const restored = await asHost(flags, ({ restoreBackup }, options) =>
        restoreBackup(
          {
            ...options,
            confirm: ({ accounts, backup }) =>
              confirmReplacing(
                `This replaces the server's ${counted(accounts, 'account')} with the ${backup.accounts} of ${formatUtc(backup.madeAt)}.`,
                flags.confirm,
              ),
          },
          file,
        ),
      );
      const lines = [
        `Restored ${holdings(restored)}, as of ${formatUtc(restored.madeAt)}.`,
        keptLine(restored),
        'Devices catch up by themselves. Ask people to check their circle and emergency contacts, and to sign in again on any device added since.',
      ];
      await output.print(restored, lines.filter(Boolean));
    });
}
