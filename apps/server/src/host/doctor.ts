import { once } from 'node:events';
import { SECOND, SOCKET_PATH } from '@nudge/protocol';
import { WebSocket } from 'ws';
import { type Config, readConfig } from '../config.ts';
import { createSmtpTransport } from '../infra/mail/mailer.ts';
import { PrivatePostgresError } from '../infra/private-postgres/index.ts';
import type { Environment } from '../infra/settings.ts';
import { StartupError } from '../infra/startup-error.ts';
import { migrations } from '../migrations/index.ts';
import { checkMediaStore, checkPush, codeOf, type Finding } from '../service-checks.ts';
import { appliedMigrations, type HostConnection, type HostOptions, withConnection } from './connection.ts';

type Verdict = Omit<Finding, 'name'>;

const works = (message: string): Verdict => ({ state: 'works', message });
const off = (message: string): Verdict => ({ state: 'off', message });
const broken = (message: string): Verdict => ({ state: 'broken', message });

const OLDEST_POSTGRES = 15;
const PATIENCE = 10 * SECOND;

async function judgeDatabase(db: HostConnection, place: string): Promise<Verdict> {
  const [server] = await db.query<{ major: number; isWritable: boolean; mayCreate: boolean }>(
    `select current_setting('server_version_num')::int / 10000 as major,
       current_setting('transaction_read_only') = 'off' as "isWritable",
       coalesce(has_schema_privilege(current_schema(), 'create'), false) as "mayCreate"`,
  );
  if (!server || server.major < OLDEST_POSTGRES) {
    return broken(`Postgres ${server?.major} is too old. Use ${OLDEST_POSTGRES} or newer.`);
  }
  if (!server.isWritable) return broken('It is read-only. Point DATABASE_URL at the primary.');
  if (!server.mayCreate) return broken("This user may not create tables. Make it the database's owner.");
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !migrations.some((known) => known.name === name))) {
    return broken('It was written by a newer release of Urgent Nudge. Upgrade this one.');
  }
  const next = applied.length < migrations.length ? ' The next start brings its tables up to date.' : '';
  return works(`Postgres ${server.major}, ${place}.${next}`);
}

async function checkDatabase(options: HostOptions): Promise<Verdict> {
  const { databaseUrl, dataDir } = options.config;
  try {
    return await withConnection(options, (db) => judgeDatabase(db, databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`));
  } catch (error) {
    if (error instanceof PrivatePostgresError && error.reason === 'no_database') {
      return off(`There is none in ${dataDir} yet. "nudge serve" makes it; for another folder, give --data.`);
    }
    return broken((error as Error).message.replace(/\s*\n\s*/g, ' '));
  }
}

async function checkMail({ smtpUrl }: Config): Promise<Verdict> {
  if (!smtpUrl) return off("Sign-in codes are printed in the server's terminal. Set SMTP_URL to have them mailed.");
  const { host } = new URL(smtpUrl);
  const transport = createSmtpTransport(smtpUrl);
  try {
    await transport.verify();
    return works(`${host} accepted the connection and any password. No mail was sent.`);
  } catch (error) {
    const advice =
      codeOf(error) === 'EAUTH'
        ? 'Check the user and password in SMTP_URL, and percent-encode any @ : / # ? in them.'
        : 'Check the host and port in SMTP_URL: smtps:// is for port 465, and smtp:// for 587 and 25.';
    return broken(`${host} cannot take sign-in codes (${(error as Error).message.split('\n')[0]}). ${advice}`);
  } finally {
    transport.close();
  }
}

async function opensSocket(publicUrl: string): Promise<boolean> {
  const socket = new WebSocket(publicUrl.replace(/^http/, 'ws') + SOCKET_PATH, { handshakeTimeout: PATIENCE });
  const isOpen = await once(socket, 'open').then(
    () => true,
    () => false,
  );
  if (isOpen) socket.terminate();
  return isOpen;
}

function unreachable(publicUrl: string, code: string): Verdict {
  let advice = 'Check that the proxy is running and that its ports are open.';
  if (/ENOTFOUND|EAI_AGAIN/.test(code)) advice = 'Check the DNS record of that name.';
  if (/CERT|SSL|TLS|SIGNATURE/.test(code)) advice = "Check the proxy's certificate for that name.";
  return broken(`${publicUrl} cannot be reached from here (${code}). ${advice}`);
}

async function checkPublicAddress({ publicUrl, trustedProxies, port }: Config): Promise<Verdict> {
  if (!publicUrl) return off('Phones need HTTPS. Put a proxy in front of the server and set NUDGE_PUBLIC_URL.');
  let reply: { status: number; text: string };
  try {
    const response = await fetch(`${publicUrl}/v1/server_info`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{}',
      redirect: 'manual',
      signal: AbortSignal.timeout(PATIENCE),
    });
    reply = { status: response.status, text: await response.text() };
  } catch (error) {
    return unreachable(publicUrl, codeOf(error));
  }
  if (!reply.text.includes('"product":"urgent-nudge"')) {
    const advice = `Check that "nudge serve" is running, and that the proxy forwards to its port, ${port}.`;
    return broken(`${publicUrl} answers ${reply.status}, but not as Urgent Nudge. ${advice}`);
  }
  if (!(await opensSocket(publicUrl))) {
    return broken(`${publicUrl} refuses WebSockets, so pages are slow. Have the proxy pass on Upgrade and Connection.`);
  }
  if (!publicUrl.startsWith('https:')) {
    return broken(`${publicUrl} answers, but phones and other machines' browsers need an https:// address.`);
  }
  if (!trustedProxies) {
    return broken(
      `${publicUrl} answers, but everyone behind the proxy shares one sign-in limit. Set NUDGE_TRUSTED_PROXIES, to loopback if it runs on this machine.`,
    );
  }
  return works(`${publicUrl} answers over HTTPS and WebSocket.`);
}

/** Tries everything that the server depends on, whether or not it is running. It changes no data and pages nobody. */
export async function examine(env: Environment, onProgress?: HostOptions['onProgress']): Promise<Finding[]> {
  let config: Config;
  try {
    config = readConfig(env);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    return [{ name: 'Settings', ...broken(`${error.message} Nothing else was tried.`) }];
  }
  const [database, mail, media, push, address] = await Promise.all([
    checkDatabase({ config, onProgress }),
    checkMail(config),
    checkMediaStore(config),
    checkPush(config),
    checkPublicAddress(config),
  ]);
  const signUp = config.signUpList
    ? 'Sign-up is limited to NUDGE_SIGN_UP_LIST.'
    : 'Anyone who reaches the server may sign up; NUDGE_SIGN_UP_LIST limits that.';
  return [
    { name: 'Settings', ...works(signUp) },
    { name: 'Database', ...database },
    { name: 'Mail', ...mail },
    media,
    ...push,
    { name: 'Public address', ...address },
  ];
}
