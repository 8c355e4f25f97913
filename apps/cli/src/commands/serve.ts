import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { RunningServer } from '@nudge/server';
import type { Command } from 'commander';
import { environmentOf, type SettingFlags, withServerCode, withSettingFlags } from '../host/settings.ts';
import { examples } from '../terminal/help.ts';
import { catchInterruption } from '../terminal/interruption.ts';
import { note, type Output } from '../terminal/output.ts';

/** Defined only in the package's bundle, where the web build lies beside the code. */
declare const PACKAGED_WEB_FOLDER: string | undefined;

const WEB_DIR = join(
  import.meta.dirname,
  typeof PACKAGED_WEB_FOLDER === 'string' ? PACKAGED_WEB_FOLDER : '../../../mobile/dist',
);

async function phoneLines({ url, context: { config } }: RunningServer): Promise<string[]> {
  if (!config.publicUrl?.startsWith('https:')) {
    return [
      'Phones and other machines need an HTTPS address. With a name that points at this machine, run',
      `  caddy reverse-proxy --from pager.example.org --to ${new URL(url).host}`,
      'and start again with NUDGE_PUBLIC_URL=https://pager.example.org NUDGE_TRUSTED_PROXIES=loopback',
    ];
  }
  const { renderUnicodeCompact } = await import('uqr');
  const code = renderUnicodeCompact(config.publicUrl, { border: 2, ecc: 'M' });
  return [`Point a phone's camera at this to open ${config.publicUrl}`, ...code.split('\n')];
}

async function welcomeLines(server: RunningServer, hasWebApp: boolean): Promise<string[]> {
  const { url, context } = server;
  const { config } = context;
  const address = config.publicUrl ?? url;
  return [
    `Urgent Nudge is running at ${url}`,
    config.publicUrl ? `People reach it at ${address}` : null,
    hasWebApp
      ? 'Open that address in a browser to sign in.'
      : 'The web app is not built, so only phones and nudge can use it.',
    `From a terminal: nudge login you@example.org --server ${address}`,
    '',
    ...(await phoneLines(server)),
    '',
    config.smtpUrl ? null : 'SMTP_URL is not set, so sign-in codes appear here instead of by mail.',
    `Its data is in ${config.dataDir}${config.databaseUrl ? ' and at DATABASE_URL' : ''}. Ctrl-C stops it.`,
  ].filter((line) => line !== null);
}

export function addServeCommand(program: Command, output: Output): void {
  withSettingFlags(program.command('serve'))
    .description('run the server and the web app')
    .option('--port <number>', 'the port to listen on (NUDGE_PORT)')
    .option('--host <address>', 'the address to listen on; loopback unless given (NUDGE_HOST)')
    .addHelpText(
      'after',
      examples(
        'nudge serve',
        'nudge serve --port 9000 --data /var/lib/urgent-nudge',
        'nudge serve --settings nudge.env',
        'NUDGE_PUBLIC_URL=https://pager.example.org SMTP_URL=smtps://user:password@mail.example.org nudge serve',
        'DATABASE_URL=postgres://nudge@db.internal/nudge nudge serve --host 0.0.0.0',
      ),
    )
    .action(async (flags: SettingFlags) => {
      const interruption = catchInterruption();
      const webDir = existsSync(join(WEB_DIR, 'index.html')) ? WEB_DIR : undefined;
      const env = await environmentOf(flags);
      const server = await withServerCode('cannot_start', ({ startServer }) =>
        startServer({ env, webDir, onProgress: note }),
      );
      await output.print({ url: server.url }, await welcomeLines(server, webDir !== undefined));
      if (!interruption.aborted) await once(interruption, 'abort');
      note('Stopping…');
      await server.close();
    });
}
