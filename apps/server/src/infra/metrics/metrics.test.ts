import { SECOND } from '@nudge/protocol';
import { reservePort } from '@nudge/testkit/programs';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { expect, onTestFinished, test } from 'vitest';
import { startSos } from '../../testing/full-account.ts';

test('there are no metrics unless the host asks for them', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  expect(server.context.metrics).toBeNull();
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('metrics tell of delivery, pushes, timers, calls and sockets, on their own port, and name nobody', async () => {
  const port = await reservePort();
  const pushGateway = { register: async () => {}, close: async () => {}, send: async () => 'refused' };
  const server = await startTestServer({ env: { NUDGE_METRICS_PORT: `${port}` }, overrides: { pushGateway } });
  onTestFinished(() => server.close());
  const [sam, maya] = [await server.signUp('Sam'), await server.signUp('Maya')];
  await connect(sam, maya);
  await sam.call('update_contact', { userId: maya.userId, isEmergency: true });
  await connect(sam, await server.signUp('Kim'));
  await maya.call('update_device', { push: { service: 'fcm', token: 'maya' } });
  await maya.openSocket();

  const nudgeId = await sam.nudge(maya, { urgent: true });
  const sosId = await startSos(server, sam);
  await server.drain();
  await server.advance(3 * SECOND);
  await maya.call('send_receipts', { receipts: [{ nudgeId, state: 'delivered' }] });
  await maya.call('confirm_sos', { sosId });
  await server.advance(59 * SECOND);
  await maya.call('send_receipts', { receipts: [{ nudgeId, state: 'acknowledged' }] });
  expect(await codeOf(sam.call('send_request', { pagerId: sam.pagerId }))).toBe('own_id');

  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'nudge_delivery_seconds_sum{alert="urgent"} 3',
      'nudge_delivery_seconds_count{alert="urgent"} 1',
      'nudge_delivery_seconds_sum{alert="sos"} 3',
      'nudge_timer_lateness_seconds_sum{timer="sos"} 2',
      'nudge_pushes_total{service="fcm",outcome="refused"} 2',
      'nudge_calls_total{call="send_nudge",outcome="ok"} 1',
      'nudge_calls_total{call="send_request",outcome="own_id"} 1',
      'nudge_sockets 1',
      'nudge_calls_under_way 0',
      'nudge_pushes_due 0',
      'nudge_timer_overdue_seconds 0',
    ]),
  );
  expect(text).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-|@/);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});
