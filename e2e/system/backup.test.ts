import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY, SECOND } from '@nudge/protocol';
import { backUp, changeSuspension, readConfig, restoreBackup } from '@nudge/server';
import { readFolder, startWorld } from '@nudge/testkit';
import { startSeaweedFs } from '@nudge/testkit/media-store';
import { codeOf, connect } from '@nudge/testkit/server';
import { expect, onTestFinished, test } from 'vitest';
import { circle, pair } from '../faults/scenes.ts';
import { backUpWorld, loseEverything, restoreWorld, scratchFolder } from './backup/scene.ts';

const bytes = new Uint8Array(5000).map((_, place) => place);
const sendPhoto = (from, to) => from.engine.nudges.send(to.userId, { kind: 'photo', bytes, width: 1, height: 1 });
const confirm = async () => {};

/** A copy of a backup with other contents, and a checksum that fits them. */
async function altered(file, name, change) {
  const folder = await scratchFolder();
  const names = execFileSync('tar', ['-tzf', file], { encoding: 'utf8' }).trim().split('\n');
  execFileSync('tar', ['-xzf', file, '-C', folder]);
  await writeFile(join(folder, name), change(await readFile(join(folder, name), 'utf8')));
  execFileSync('tar', ['-czf', 'altered.tar.gz', ...names], { cwd: folder });
  return join(folder, 'altered.tar.gz');
}

test('a backup is one private file without a position, and restores every row', async () => {
  const { world, ana, cleo } = await circle();
  await ana.engine.account.updateProfile({ displayName: 'Ana \\N \\. ليلى' });
  await ana.engine.circle.report(cleo.userId, 'other', 'Two\nlines\n\\.\nand a \\');
  ana.location.moveTo({ latitude: 51.4779, longitude: 0.0015 });
  await ana.engine.sos.start('Help');
  await sendPhoto(ana, cleo);
  await world.settle();
  await Promise.all(world.devices.map((device) => device.stop()));
  // Enough rows for a table to take several parts of the file.
  await world.server.sql(
    `insert into reports select gen_random_uuid(), null, $1, 'spam', repeat(n || E'é\\n', 200), $2 from generate_series(1, 6000) n`,
    [cleo.pagerId, new Date(world.clock.now())],
  );
  const file = await backUpWorld(world);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  const [{ envelope }] = await world.server.sql('select envelope from sos_updates');
  const contents = gunzipSync(await readFile(file));
  expect([contents.includes('tables/reports/1'), contents.includes(envelope)]).toEqual([true, false]);

  const {
    log_epoch: epoch,
    rate_limits,
    retention_walk,
    pushes,
    presence,
    sign_in_codes,
    sos_updates,
    ...durable
  } = await world.server.dump();
  await loseEverything(world);
  await restoreBackup({ config: world.server.context.config, clock: world.clock, confirm }, file);
  const restored = await world.server.dump();
  for (const [table, rows] of Object.entries(durable)) expect(restored[table], table).toEqual(rows);
  expect(restored.log_epoch).not.toEqual(epoch);
});

test('a running node notices by itself, and takes up the secrets that phones and browsers rely on', async () => {
  const world = await startWorld();
  const { server } = world;
  const [sam, maya] = [await server.signUp('Sam'), await server.signUp('Maya')];
  await connect(sam, maya);
  const nudgeId = await sam.nudge(maya);
  const webPushKey = async () => (await server.call('server_info', {})).push.webPushKey;
  const [file, key] = [await backUpWorld(world), await webPushKey()];
  await loseEverything(world);
  expect(await webPushKey()).not.toBe(key);

  await restoreBackup({ config: server.context.config, clock: world.clock, confirm }, file);
  await expect.poll(webPushKey).toBe(key);
  await maya.callWithReceiptToken('send_receipts', { receipts: [{ nudgeId, state: 'acknowledged' }] });
  expect(await server.sql('select from nudges where ack_at is not null')).toHaveLength(1);
});

test('what was deleted, signed out, suspended, blocked or ended since stays so, with every device away', async () => {
  const { world, ana, cleo, dev } = await circle();
  const { server } = world;
  const [thief, spammer] = [await server.addDevice(cleo), await server.signUp('Spammer')];
  const leaver = await world.person('Leaver');
  await world.connect(ana, leaver);
  await sendPhoto(leaver, ana);
  await ana.engine.sos.start('Help');
  const file = await backUpWorld(world);

  await world.advance(SECOND);
  await leaver.engine.account.deleteAccount('DELETE');
  await cleo.engine.account.revokeDevice(thief.deviceId);
  await ana.engine.circle.block(dev.userId);
  await ana.engine.sos.resolve();
  await changeSuspension({ config: server.context.config }, spammer.pagerId, true);
  const newcomer = await server.signUp('Newcomer');
  await world.settle();
  await Promise.all(world.devices.map((device) => device.stop()));

  const { kept } = await restoreWorld(world, file);
  expect(kept).toMatchObject({ deletedAccounts: 1, revokedDevices: 1, suspendedAccounts: 1, endedSoses: 1 });
  await server.advance(0);
  expect(await Promise.all([thief, spammer, newcomer].map((device) => codeOf(device.sync())))).toEqual([
    'device_revoked',
    'suspended',
    'device_unknown',
  ]);
  const dump = JSON.stringify(await server.dump());
  expect([dump.includes(leaver.userId), dump.includes(leaver.email)]).toEqual([false, false]);
  expect(await server.sql('select from pager_ids where pager_id = $1', [newcomer.pagerId])).toHaveLength(1);
  expect(await readFolder(server.dataDir)).toEqual({});
  expect(await server.sql('select state from sos_events')).toEqual([{ state: 'resolved' }]);
  expect(await server.sql('select state from connections where owner_id = $1', [dev.userId])).toEqual([
    { state: 'removed' },
  ]);
});

test('an account is not taken for deleted because a device of it was forgotten, or an earlier restore lost it', async () => {
  const world = await startWorld();
  const { server } = world;
  const sam = await server.signUp('Sam');
  const oldPhone = await server.addDevice(sam);
  const older = await backUpWorld(world);
  const maya = await server.signUp('Maya');
  await sam.call('revoke_device', { deviceId: oldPhone.deviceId });
  const newer = await backUpWorld(world);
  await server.advance(402 * DAY);
  await server.advance(2 * DAY);
  expect(await server.sql('select from deleted_devices')).toHaveLength(1);

  expect(await restoreWorld(world, older)).toMatchObject({ accounts: 1, kept: { revokedDevices: 1 } });
  expect(await codeOf(oldPhone.sync())).toBe('device_revoked');
  expect(await restoreWorld(world, newer)).toMatchObject({ accounts: 2, kept: { deletedAccounts: 0 } });
  await Promise.all([sam.sync(), maya.sync()]);
});

test('a backup that is damaged or from a newer release is refused, with nothing changed', async () => {
  const { world, ana, ben } = await pair();
  await sendPhoto(ana, ben);
  const file = await backUpWorld(world);
  await ana.engine.account.deleteAccount('DELETE');
  await world.settle();
  const whole = await readFile(file);
  const folder = await scratchFolder();
  const holding = (name, content) => writeFile(join(folder, name), content).then(() => join(folder, name));
  const middle = whole.length >> 1;
  const cases = [
    [await holding('cut', whole.subarray(0, -4)), /damaged/],
    [await holding('half', whole.subarray(0, middle)), /damaged/],
    [await holding('flipped', whole.with(middle, whole[middle] ^ 1)), /damaged/],
    [await holding('empty', ''), /damaged/],
    [await holding('text', 'Dear diary'), /not a backup/],
    [join(folder, 'absent'), /no such file/],
    [folder, /it is a folder/],
    [await altered(file, 'backup.json', (json) => json.replace('"format": 1', '"format": 2')), /newer release/],
    [await altered(file, 'backup.json', (json) => json.replace('"001-core"', '"001-core", "999-x"')), /newer release/],
    [await altered(file, 'tables/users/0', (rows) => rows + rows), /duplicate key/],
  ];
  const { config } = world.server.context;
  const before = await world.dump();
  for (const [bad, reason] of cases) await expect(restoreBackup({ config, confirm }, bad), bad).rejects.toThrow(reason);
  const declined = restoreBackup({ config, confirm: () => Promise.reject(new Error('No')) }, file);
  await expect(declined).rejects.toThrow('No');
  await expect(restoreBackup({ config, confirm, signal: AbortSignal.abort() }, file)).rejects.toThrow('aborted');
  expect(await world.dump()).toEqual(before);
});

test('a backup that fails leaves no file, and replaces none', async () => {
  const { world } = await pair();
  const { config } = world.server.context;
  const folder = await scratchFolder();
  await expect(backUp({ config, signal: AbortSignal.abort() }, folder)).rejects.toThrow();
  expect(await readdir(folder)).toEqual([]);
  await expect(backUp({ config }, join(folder, 'absent/'))).rejects.toThrow('no such file or folder');
  await expect(backUp({ config }, (await backUp({ config }, folder)).file)).rejects.toThrow('already exists');
});

test('backup and restore under a stream of nudges lose none of them', async () => {
  const { world, ana, ben } = await pair();
  const { config } = world.server.context;
  let isSending = true;
  let sent = 0;
  const stream = (async () => {
    while (isSending)
      await ana.engine.nudges.send(ben.userId, { kind: 'text', text: `${sent++}` }).then(() => ana.engine.sync());
  })();
  const { file } = await backUp({ config }, await scratchFolder());
  await restoreBackup({ config, clock: world.clock, confirm }, file);
  isSending = false;
  await stream;
  await world.server.context.hub.reconcile();
  await world.advance(30 * SECOND);
  expect(sent).toBeGreaterThan(1);
  expect(await ben.thread(ana)).toHaveLength(sent);
  expect(await world.server.sql('select from nudges')).toHaveLength(sent);
  expect([...ana.happenings, ...ben.happenings].map(({ type }) => type)).not.toContain('signed_out');
});

test('media moves from a folder to a bucket and back through backups', async () => {
  const bucket = await startSeaweedFs();
  onTestFinished(() => bucket.close());
  const { world, ana, ben } = await pair();
  await ben.stop();
  const photo = await sendPhoto(ana, ben);
  const fromDisk = await backUpWorld(world);
  const config = readConfig({ ...bucket.env, DATABASE_URL: world.server.databaseUrl });
  await restoreBackup({ config, confirm }, fromDisk);
  expect((await bucket.keys()).filter((key) => key.includes(ana.userId))).toHaveLength(1);

  const fromBucket = await backUp({ config }, await scratchFolder());
  await loseEverything(world);
  await restoreWorld(world, fromBucket.file);
  await ben.restart();
  expect(await ben.engine.nudges.media(photo)).toEqual(bytes);
});
