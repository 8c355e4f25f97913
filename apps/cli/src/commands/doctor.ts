import type { Finding } from '@nudge/server';
import type { Command } from 'commander';
import { environmentOf, type SettingFlags, withServerCode, withSettingFlags } from '../host/settings.ts';
import { refused } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { note, type Output } from '../terminal/output.ts';

const MARKS = { works: 'ok', off: 'off', broken: 'BROKEN' };

const lineOf = ({ name, state, message }: Finding): string => `${MARKS[state].padEnd(7)}${name}: ${message}`;

export function addDoctorCommand(program: Command, output: Output): void {
  withSettingFlags(program.command('doctor'))
    .description('try the database, mail, media store, push and public address')
    .addHelpText('after', examples('nudge doctor', 'nudge doctor --settings nudge.env'))
    .action(async (flags: SettingFlags) => {
      const env = await environmentOf(flags);
      const findings = await withServerCode('failed', ({ examine }) => examine(env, note));
      await output.print(findings, findings.map(lineOf));
      const faults = findings.filter(({ state }) => state === 'broken').map(({ name }) => name);
      if (faults.length > 0) throw refused('failed', `Put right what is marked BROKEN: ${faults.join(', ')}.`);
    });
}
