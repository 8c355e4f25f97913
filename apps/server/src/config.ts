import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { typedEmail } from '@nudge/protocol';
import { appleSettings } from './features/apple/settings.ts';
import { crashSettings } from './features/crashes/settings.ts';
import { mediaSettings } from './infra/media-store/settings.ts';
import { metricsSettings } from './infra/metrics/settings.ts';
import { pushSettings } from './infra/push/settings.ts';
import {
  address,
  type Environment,
  listOf,
  readSettings,
  type Setting,
  text,
  type Values,
  wholeNumber,
} from './infra/settings.ts';
import { StartupError } from './infra/startup-error.ts';

function parseOrigin(typed: string): string | undefined {
  const url = URL.parse(typed);
  return url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/` ? url.origin : undefined;
}

function parseNetwork(typed: string): string | undefined {
  const [, host = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(typed) ?? [];
  const family = isIP(host);
  return typed === 'loopback' || (family && Number(bits ?? 0) <= (family === 4 ? 32 : 128)) ? typed : undefined;
}

function parseAddressOrDomain(typed: string): string | undefined {
  return typed.startsWith('@') ? typedEmail.safeParse(`a${typed}`).data?.slice(1) : typedEmail.safeParse(typed).data;
}

/** Every setting of the server, declared once. Help texts and the hosting guide come from here. */
export const settings = {
  host: { variable: 'NUDGE_HOST', default: '127.0.0.1', help: 'The address to listen on.', ...text },
  port: { variable: 'NUDGE_PORT', default: '8787', help: 'The port to listen on.', ...wholeNumber(0, 65_535) },
  dataDir: {
    variable: 'NUDGE_DATA',
    default: '~/.local/share/urgent-nudge',
    help: 'The folder for the private Postgres and for media.',
    expected: 'a folder',
    parse: (typed: string): string => (typed.startsWith('~/') ? join(homedir(), typed.slice(2)) : resolve(typed)),
  },
  publicUrl: {
    variable: 'NUDGE_PUBLIC_URL',
    help: 'The address at which people reach the server through a proxy.',
    expected: 'an address without a path, such as https://pager.example.org',
    parse: parseOrigin,
  },
  databaseUrl: {
    variable: 'DATABASE_URL',
    help: 'An existing Postgres, 15 or newer. Without it the server runs a private one in its data folder.',
    expected: 'an address that starts with postgres://',
    parse: (typed: string): string | undefined => (/^postgres(ql)?:\/\//.test(typed) ? typed : undefined),
  },
  smtpUrl: {
    variable: 'SMTP_URL',
    help: "The mail server that sends sign-in codes. Without it they are printed in the server's terminal.",
    ...address('smtp', 'smtps'),
  },
  mailFrom: {
    variable: 'NUDGE_MAIL_FROM',
    help: 'The sender of those mails. Without it, the SMTP user if that is an email address, else nudge@ the public host.',
    expected: 'an email address',
    parse: (typed: string): string | undefined => typedEmail.safeParse(typed).data,
  },
  signUpList: {
    variable: 'NUDGE_SIGN_UP_LIST',
    help: 'Limits new accounts to these addresses and @domains. Without it anyone who reaches the server may sign up.',
    ...listOf({ expected: 'an email address or @domain', parse: parseAddressOrDomain }),
  },
  trustedProxies: {
    variable: 'NUDGE_TRUSTED_PROXIES',
    help: "The proxies whose X-Forwarded-For header names a client's address for rate limits.",
    ...listOf({ expected: 'an IP address, a range such as 10.0.0.0/8, or loopback', parse: parseNetwork }),
  },
  rateLimitFactor: {
    variable: 'NUDGE_RATE_LIMIT_FACTOR',
    default: '1',
    help: 'Multiplies the limits per client and per user, for example where many people share one network address.',
    ...wholeNumber(1, 1_000_000),
  },
  mapTilesUrl: {
    variable: 'NUDGE_MAP_TILES_URL',
    help: 'A raster tile address for the SOS map. Its provider sees which area is being looked at.',
    expected: 'an https:// address with {z}, {x} and {y} in its path',
    parse: (typed: string): string | undefined =>
      /^https?:\/\/[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/.test(typed) && URL.canParse(typed) ? typed : undefined,
  },
  mapAttribution: { variable: 'NUDGE_MAP_ATTRIBUTION', help: 'The credit that the tile provider asks for.', ...text },
  ...mediaSettings,
  ...pushSettings,
  ...appleSettings,
  ...crashSettings,
  ...metricsSettings,
} as const satisfies Record<string, Setting<unknown>>;

export type Config = Values<typeof settings>;

/** Settings that are of no use without others. */
const NEEDS: Partial<Record<keyof Config, (keyof Config)[]>> = {
  apnsKey: ['apnsKeyId', 'appleTeamId', 'appleBundleId'],
  apnsKeyId: ['apnsKey'],
  appleSignInKey: ['appleSignInKeyId', 'appleTeamId', 'appleBundleId'],
  appleSignInKeyId: ['appleSignInKey'],
  s3Url: ['s3AccessKeyId', 's3SecretAccessKey'],
  s3AccessKeyId: ['s3Url'],
};

export function readConfig(environment: Environment): Config {
  const config = readSettings(settings, environment);
  if (config.mapTilesUrl && !config.mapAttribution) {
    throw new StartupError('NUDGE_MAP_TILES_URL needs NUDGE_MAP_ATTRIBUTION, the credit to show on the map.');
  }
  for (const [name, needed] of Object.entries(NEEDS) as [keyof Config, (keyof Config)[]][]) {
    const lacking = needed.filter((other) => config[other] === null).map((other) => settings[other].variable);
    if (config[name] !== null && lacking.length > 0) {
      throw new StartupError(`${settings[name].variable} needs ${lacking.join(' and ')} too.`);
    }
  }
  return config;
}
