import type { Feature } from '../../feature.ts';
import { announceReach, ownSosIds, replan, resumeSharing, stopSharing } from './circle-changes.ts';
import { confirm, respond } from './recipient-calls.ts';
import { alertEveryone, resolve, start, update } from './sender-calls.ts';
import { sosJobs } from './timers.ts';
import { readPings, readSosEvents, sosSnapshot } from './views.ts';

export { endSos, raiseMissedCheckIns } from './lifecycle.ts';

const calls = {
  start_sos: start,
  update_sos: update,
  alert_everyone: alertEveryone,
  resolve_sos: resolve,
  confirm_sos: confirm,
  respond_sos: respond,
};

export const sos: Feature = {
  calls,
  // Each of them checks its caller under the lock.
  selfCheckedCalls: Object.keys(calls) as (keyof typeof calls)[],
  events: { 'sos.changed': readSosEvents },
  snapshot: sosSnapshot,
  pings: readPings,
  jobs: sosJobs,
  onConnected: resumeSharing,
  onEntryChanged: (tx, userId) => replan(tx, [userId]),
  onConnectionsEnded: stopSharing,
  onDevicesChanged: announceReach,
  subjectsOf: ownSosIds,
};
