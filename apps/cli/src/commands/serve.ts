import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { RunningServer } from '@nudge/server';
import type { Command } from 'commander';
import { refused } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { catchInterruption } from '../terminal/interruption.ts';
import { note, type Output } from '../terminal/output.ts';

/** The web build of a checkout. */
const WEB_DIR = join(import.meta.dirname, '../../../mobile/dist');

interface ServeOptions {
  port?: string;
  host?: string;
  data?: string;
}

async function start({ port, host, data }: ServeOptions, webDir: string | undefined): Promise<RunningServer> {
  const { PrivatePostgresError, StartupError, startServer } = await import('@nudge/server');
  const env = {
    ...process.env,
    NUDGE_PORT: port ?? process.env.NUDGE_PORT,
    NUDGE_HOST: host ?? process.env.NUDGE_HOST,
    NUDGE_DATA: data ?? process.env.NUDGE_DATA,
  };
  return startServer({ env, webDir, onProgress: note }).catch((error) => {
    if (!(error instanceof StartupError || error instanceof PrivatePostgresError)) throw error;
    const [sentence = '', ...details] = error.message.split('\n');
    throw refused('cannot_start', sentence, ...details);
  });
}

function welcomeLines({ url, context: { config } }: RunningServer, hasWebApp: boolean): string[] {
  const address = config.publicUrl ?? url;
  return [
    `Urgent Nudge is running at ${url}`,
    config.publicUrl ? `People reach it at ${address}` : null,
    hasWebApp
      ? 'Open that address in a browser to sign in.'
      : 'The web app is not built, so only phones and nudge can use it.',
    `From a terminal: nudge login you@example.org --server ${address}`,
    config.smtpUrl ? null : 'SMTP_URL is not set, so sign-in codes appear here instead of by mail.',
    `Its data is in ${config.dataDir}${config.databaseUrl ? ' and at DATABASE_URL' : ''}. Ctrl-C stops it.`,
  ].filter((line) => line !== null);
}

export function addServeCommand(program: Command, output: Output): void {
  program
    .command('serve')
    .description('run the server and the web app')
    .option('--port <number>', 'the port to listen on (NUDGE_PORT)')
    .option('--host <address>', 'the address to listen on; loopback unless given (NUDGE_HOST)')
    .option('--data <folder>', 'the folder for the database and media (NUDGE_DATA)')
    .addHelpText(
      'after',
      examples(
        'nudge serve',
        'nudge serve --port 9000 --data /var/lib/urgent-nudge',
        'NUDGE_PUBLIC_URL=https://pager.example.org SMTP_URL=smtps://user:password@mail.example.org nudge serve',
        'DATABASE_URL=postgres://nudge@db.internal/nudge nudge serve --host 0.0.0.0',
      ),
    )
    .action(async (options: ServeOptions) => {
      const interruption = catchInterruption();
      const hasWebApp = existsSync(join(WEB_DIR, 'index.html'));
      const server = await start(options, hasWebApp ? WEB_DIR : undefined);
      await output.print({ url: server.url }, welcomeLines(server, hasWebApp));
      if (!interruption.aborted) await once(interruption, 'abort');
      note('Stopping…');
      await server.close();
    });
}
