import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import type * as Server from '@nudge/server';
import type { Command } from 'commander';
import { messageOf, notDoneYet, refused } from '../terminal/failure.ts';
import { catchInterruption } from '../terminal/interruption.ts';
import { note } from '../terminal/output.ts';

export interface SettingFlags {
  settings?: string;
  data?: string;
  port?: string;
  host?: string;
}

/** Adds the options that tell a host's command which server it is about. */
export const withSettingFlags = (command: Command): Command =>
  command
    .option('--settings <file>', "the server's settings, as lines of NAME=value")
    .option('--data <folder>', 'the folder for the database and media (NUDGE_DATA)');

async function readSettingsFile(path: string): Promise<NodeJS.ProcessEnv> {
  const text = await readFile(path, 'utf8').catch((error) => {
    throw refused('invalid_input', `The settings in ${path} cannot be read (${error.code ?? messageOf(error)}).`);
  });
  return parseEnv(text.trimStart());
}

/** An option comes before the file, and the file before whatever the shell happens to have set. */
export async function environmentOf({ settings, data, port, host }: SettingFlags): Promise<NodeJS.ProcessEnv> {
  const env = { ...process.env, ...(settings !== undefined && (await readSettingsFile(settings))) };
  return {
    ...env,
    NUDGE_PORT: port ?? env.NUDGE_PORT,
    NUDGE_HOST: host ?? env.NUDGE_HOST,
    NUDGE_DATA: data ?? env.NUDGE_DATA,
  };
}

/** Loads the server's code, which no other command needs, and turns what the host has to put right into a refusal. */
export async function withServerCode<Result>(
  refusalCode: string,
  work: (server: typeof Server) => Promise<Result>,
): Promise<Result> {
  const server = await import('@nudge/server');
  try {
    return await work(server);
  } catch (error) {
    if (!(error instanceof server.StartupError || error instanceof server.PrivatePostgresError)) throw error;
    const [sentence = '', ...details] = error.message.split('\n');
    throw refused(refusalCode, sentence, ...details);
  }
}

/** Ctrl-C lets the work undo itself and stop a Postgres that it started. */
export async function asHost<Result>(
  flags: SettingFlags,
  work: (server: typeof Server, options: Server.HostOptions) => Promise<Result>,
): Promise<Result> {
  const signal = catchInterruption();
  const env = await environmentOf(flags);
  return withServerCode('failed', (server) =>
    work(server, { config: server.readConfig(env), onProgress: note, signal }),
  ).catch((error) => Promise.reject(error.name === 'AbortError' ? notDoneYet('Stopped. Nothing was changed.') : error));
}
