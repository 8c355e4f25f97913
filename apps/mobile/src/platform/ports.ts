import type { Ports } from '@nudge/client';
import { alerts } from './alerts';
import { clock } from './clock';
import { openEnvelopes } from './envelopes';
import { reportError } from './errors';
import { files } from './files';
import { location } from './location';
import { network } from './network';
import { secrets } from './secrets';
import { loadSodium } from './sodium';
import { openSql } from './sql';

export async function openPorts(): Promise<Ports> {
  const [sql, sodium] = await Promise.all([openSql(), loadSodium()]);
  return { clock, network, sql, sodium, openEnvelopes, secrets, files, location, alerts, onError: reportError };
}
