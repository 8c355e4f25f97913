import { Command } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import { addAccountCommands } from './commands/account.ts';
import { addAdminCommands } from './commands/admin.ts';
import { addBackupCommands } from './commands/backup.ts';
import { addCheckInCommands } from './commands/check-in.ts';
import { addCircleCommands } from './commands/circle.ts';
import { addDeviceCommands } from './commands/devices.ts';
import { addDoctorCommand } from './commands/doctor.ts';
import { addLoginCommand } from './commands/login.ts';
import { addNudgeCommands } from './commands/nudges.ts';
import { addRequestCommands } from './commands/requests.ts';
import { addSendCommand } from './commands/send.ts';
import { addServeCommand } from './commands/serve.ts';
import { addSosCommands } from './commands/sos.ts';
import { addWatchCommand } from './commands/watch.ts';
import { reportFailure } from './terminal/failure.ts';
import { examples } from './terminal/help.ts';
import { Output } from './terminal/output.ts';

const CLOSING_HELP = `
WHO is a pager ID or a contact's name. NUDGE_HOME is the folder of this device's keys and cache.
Exit codes: 0 done, 1 refused, 2 wrong usage, 3 not done yet.
This is not an emergency service. In danger, call your local emergency number first.`;

function createProgram(): Command {
  const program: Command = new Command('nudge')
    .description('Page the people who have accepted you, end-to-end encrypted.')
    .version(manifest.version)
    .option('--json', 'print one JSON value on stdout, and nothing else there')
    .helpCommand(false)
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help to see examples.')
    .exitOverride()
    .addHelpText(
      'after',
      examples(
        'nudge login ana@example.org --server pager.example.org',
        'nudge add K7QM4XPD',
        'nudge send Sam "Call me" --urgent',
        'make deploy || nudge send Sam "Deploy failed" --urgent --wait',
        'nudge watch',
      ),
    )
    .addHelpText('after', CLOSING_HELP);
  const output = new Output(() => program.opts().json === true);

  program.commandsGroup('Nudges:');
  addSendCommand(program, output);
  addWatchCommand(program, output);
  addNudgeCommands(program, output);
  program.commandsGroup('Getting help:');
  addSosCommands(program, output);
  addCheckInCommands(program, output);
  program.commandsGroup('Your circle:');
  addRequestCommands(program, output);
  addCircleCommands(program, output);
  program.commandsGroup('Your account:');
  addLoginCommand(program, output);
  addAccountCommands(program, output);
  addDeviceCommands(program, output);
  program.commandsGroup('Hosting:');
  addServeCommand(program, output);
  addDoctorCommand(program, output);
  addBackupCommands(program, output);
  addAdminCommands(program, output);
  return program;
}

export async function run(): Promise<void> {
  // A reader that has gone must not end the work halfway: `nudge sos start 2>&1 | head -1` still starts the SOS.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  try {
    await createProgram().parseAsync();
  } catch (error) {
    process.exitCode = reportFailure(error);
  }
}
