import type { Engine } from './api.ts';
import { Cache } from './cache/cache.ts';
import { differsOnlyInCounts } from './cache/documents.ts';
import type { Core } from './core.ts';
import { accountApi } from './features/account/api.ts';
import { presetHandlers } from './features/account/profile.ts';
import { revocationSender } from './features/account/revocations.ts';
import { Session } from './features/account/session.ts';
import { serverUrlOf } from './features/account/sign-in.ts';
import { checkInApi, checkInHandlers } from './features/check-in/api.ts';
import { circleApi } from './features/circle/api.ts';
import { Media } from './features/media/media.ts';
import { nudgesApi } from './features/nudges/api.ts';
import { nudgeHandlers } from './features/nudges/jobs.ts';
import { ringingApi } from './features/ringing/api.ts';
import { Ringer } from './features/ringing/ringer.ts';
import { sosApi } from './features/sos/api.ts';
import { sosHandlers } from './features/sos/jobs.ts';
import { SosRunner } from './features/sos/runner.ts';
import { callHandlers } from './outbox/calls.ts';
import { LANES, PRESSING_LANES } from './outbox/jobs.ts';
import { Outbox } from './outbox/outbox.ts';
import { submit } from './outbox/submission.ts';
import type { EngineOptions, Ports } from './ports.ts';
import { Announcer } from './state/announcer.ts';
import { State, type Workers } from './state/state.ts';
import { Http } from './sync/http.ts';
import { applyLivePing, pageApplier, rereadUnread } from './sync/inbox.ts';
import { type Inbox, Link } from './sync/link.ts';
import { ServerTime } from './sync/server-time.ts';
import { Tasks } from './tasks.ts';

async function openCore(ports: Ports, options: EngineOptions, onPush: Inbox['push']): Promise<Core> {
  const tasks = new Tasks(ports.clock, (error) => ports.onError(error));
  const time = new ServerTime(ports.clock);
  const cache = new Cache(
    ports.sql,
    () => time.now(),
    (error) => tasks.report(error),
  );
  await cache.open();
  time.assumeOffset(cache.docs.clockOffset);
  cache.commits.add(({ effects }) => {
    for (const effect of effects) tasks.run(async () => effect(ports));
  });
  const http = new Http(ports.network, tasks);
  const session = new Session({ ports, tasks, time, cache, http });
  await session.restore();
  const parts = { ports, options, tasks, time, cache, http, session };
  await rereadUnread(parts);
  const link = new Link(parts, {
    page: pageApplier(parts),
    ping: (ping) => applyLivePing(parts, ping),
    push: onPush,
  });
  return { ...parts, link };
}

/** Timers stand still in a sleep, and one that was set by a wrong time is off. */
function followTime({ ringer, sos }: Workers, state: State): void {
  ringer.follow();
  sos.reschedule();
  state.reschedule();
}

/** Makes every part follow the store, which is the truth: a killed app resumes its ring, its outbox and its SOS. */
function followStore(
  { cache, link, session, tasks, time }: Core,
  workers: Workers,
  state: State,
  announcer: Announcer,
): void {
  const { outbox, ringer, sos, media } = workers;
  let shown = cache.docs;
  cache.commits.add((commit) =>
    tasks.guard(() => {
      const { docs } = cache;
      const isWaitOver = docs.outbox !== shown.outbox && (link.status === 'offline' || outbox.isStalled('urgent'));
      const nudgesChanged = commit.nudgesChanged || docs.connections !== shown.connections || isWaitOver;
      const canWait = commit.hasMore && differsOnlyInCounts(shown, docs);
      shown = docs;
      sos.follow();
      ringer.follow();
      if (canWait) state.publishSoon();
      else state.publish({ nudgesChanged });
      outbox.pump();
      announcer.hear(commit);
    }),
  );
  for (const { changes } of [link, outbox, session]) changes.add(() => state.publish({ nudgesChanged: true }));
  for (const { changes } of [ringer, sos, media]) changes.add(() => state.publish());
  time.jumps.add(() => tasks.guard(() => followTime(workers, state)));
  session.changes.add(() => outbox.retryNow());
  link.recoveries.add(() => outbox.retryNow());
}

/** Opens the device's store. Nothing touches the network until `connect`, `sync` or a call that needs the server. */
export async function openEngine(ports: Ports, options: EngineOptions): Promise<Engine> {
  const core = await openCore(ports, options, (payload) => ringing.handlePush(payload));
  const { cache, link, session, tasks, time } = core;
  const media = new Media(core);
  const outbox = new Outbox(core, {
    ...callHandlers(core),
    ...presetHandlers(core),
    ...nudgeHandlers(core, media),
    ...media.handlers,
    ...sosHandlers(core),
    ...checkInHandlers(core),
  });
  const workers = { outbox, media, ringer: new Ringer(core), sos: new SosRunner(core) };
  workers.ringer.follow();
  workers.sos.follow();
  const state = new State(core, workers);
  const announcer = new Announcer(core, state);
  followStore(core, workers, state, announcer);
  if (state.current.rings.length > 0) ports.alerts.ring(state.current.rings);

  const sendRevocations = revocationSender(core);
  const account = accountApi(core, sendRevocations);
  const ringing = ringingApi(core);
  let isConnected = false;

  return {
    getState: () => state.current,
    subscribe: (listener) => state.changes.add(listener),
    onHappening: (listener) => announcer.happenings.add(listener),
    now: () => time.now(),
    connect() {
      if (isConnected) return;
      isConnected = true;
      workers.sos.start();
      link.connect();
      outbox.start();
      announcer.announce();
      const catchUpOnServer = (): void => {
        if (serverUrlOf(core)) tasks.run(() => Promise.all([sendRevocations(), account.refreshServerInfo()]));
      };
      link.recoveries.add(() => {
        if (!cache.docs.server?.info || cache.docs.revocations.length > 0) catchUpOnServer();
      });
      catchUpOnServer();
    },
    async sync(options) {
      const lanes = options?.isPressing ? PRESSING_LANES : LANES;
      await cache.refresh();
      const revoking = sendRevocations();
      if (!session.identity) return revoking.then(() => false);
      tasks.run(() => revoking);
      // The outbox goes alongside, so that an SOS never waits for a long catch-up.
      const [wasReached] = await Promise.all([
        link.pull().then(
          () => true,
          (error: unknown) => {
            tasks.report(error);
            return false;
          },
        ),
        outbox.flush(lanes),
      ]);
      await outbox.settled(lanes);
      return wasReached;
    },
    submit: (change, closedId) => submit(cache, outbox, change, closedId),
    wake() {
      followTime(workers, state);
      workers.sos.tryLocationAgain();
      announcer.announce();
      link.check();
      outbox.retryNow();
    },
    async idle() {
      do await Promise.all([tasks.idle(), cache.idle()]);
      while (tasks.isBusy);
    },
    async close() {
      tasks.close();
      await tasks.idle();
      await cache.idle();
    },
    account,
    circle: circleApi(core),
    nudges: nudgesApi(core, media, () => state.nudgeViewer()),
    ringing,
    sos: sosApi(core, workers.sos),
    checkIn: checkInApi(core),
  };
}
