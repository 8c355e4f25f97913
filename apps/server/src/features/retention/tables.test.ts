import { startTestServer } from '@nudge/testkit/server';
import { expect, onTestFinished, test } from 'vitest';
import { sweeps } from './sweeps.ts';

const SWEPT = 'the daily walk';

/** What keeps each table from growing without end. docs/operations.md tells hosts the same. */
const bounds = {
  events: SWEPT,
  nudges: SWEPT,
  devices: SWEPT,
  connections: SWEPT,
  presence: SWEPT,
  rate_limits: SWEPT,
  sign_in_codes: SWEPT,
  reports: SWEPT,
  check_in_ids: SWEPT,

  pushes: 'its worker drops each within a day',
  media: "a quota per sender; it goes with its nudge's content, or after a day if no nudge claims it",
  media_deletions: 'its job empties it',
  erasures: 'emptied by the deletion that fills it, or else by its job',
  sos_events: 'one active per user; ended ones for a year, and 200 per user',
  sos_updates: 'one per active SOS',
  sos_recipients: 'goes with its SOS',
  apple_nonces: 'swept once expired',
  apple_revocations: 'swept after 7 days',

  users: 'one per account',
  user_states: 'one per account',
  avatars: 'one per account',
  check_ins: 'one per account',
  apple_identities: 'one per Apple ID of an account',
  apple_devices: 'goes with its device',
  pager_ids: 'one short row per account ever made, so that no ID is given out twice',
  deleted_devices: 'one hash per device ever signed in, so that it is told to wipe itself',

  log_epoch: 'one row',
  retention_walk: 'one row',
  secrets: 'a fixed few',
  migrations: 'one per migration',
};

test('every table has something that bounds it', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  expect(Object.keys(await server.dump()).sort()).toEqual(Object.keys(bounds).sort());
  expect(sweeps.map(({ table }) => table).sort()).toEqual(
    Object.keys(bounds)
      .filter((table) => bounds[table] === SWEPT)
      .sort(),
  );
});
