import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPrivatePostgres } from '@nudge/server/private-postgres';
import { createTestDatabase } from '@nudge/testkit/postgres';
import { createRunningClock, startTestServer } from '@nudge/testkit/server';
import { startFakeApns, startFakeFcm, startFakeRollbar } from '@nudge/testkit/services';

// The real server and the fakes around it, in a process of their own: jest cannot load them.

const dataDir = await mkdtemp(join(tmpdir(), 'nudge-jest-'));
const postgres = await startPrivatePostgres({ dataDir, settings: { fsync: 'off' } });
const [apns, fcm, rollbar] = await Promise.all([startFakeApns(), startFakeFcm(), startFakeRollbar()]);
const server = await startTestServer({
  clock: createRunningClock(),
  databaseUrl: (await createTestDatabase(postgres.url)).url,
  env: { ...apns.env, ...fcm.env, ...rollbar.env },
});

const answers = {
  url: () => server.url,
  codeFor: (email) => server.mail.codeFor(email),
  newToken: (platform) => (platform === 'ios' ? apns : fcm).newAddress().token,
  pushes: () => [...apns.pushes.map(({ message }) => message.body), ...fcm.pushes.map(({ data }) => data)],
  crashes: () => rollbar.requests.map(({ body }) => body.toString()),
};

process.on('message', ({ id, question, detail }) => process.send({ id, answer: answers[question](detail) }));
process.on('disconnect', async () => {
  await server.close();
  await Promise.all([apns.close(), fcm.close(), rollbar.close(), postgres.stop()]);
  await rm(dataDir, { recursive: true });
});
process.send({ id: 'ready' });
