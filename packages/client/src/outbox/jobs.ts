import type { CallInput, ErrorBody, ReceiptState } from '@nudge/protocol';
import type { Change } from '../cache/cache.ts';
import { type Documents, without } from '../cache/documents.ts';

/** Calls that wait in the outbox just as they will be sent, and the lane of each. */
const CALL_LANES = {
  alert_everyone: 'sos',
  confirm_sos: 'answers',
  answer_check_in: 'answers',
  set_check_in: 'answers',
  respond_request: 'settings',
  cancel_request: 'settings',
  remove_contact: 'settings',
  block_user: 'settings',
  unblock_user: 'settings',
  update_contact: 'settings',
  update_profile: 'settings',
  revoke_device: 'settings',
  report_user: 'reports',
  update_device: 'device',
} as const;

export type QueuedCallName = keyof typeof CALL_LANES;
export type QueuedCall = {
  [Name in QueuedCallName]: { type: 'call'; name: Name; input: CallInput<Name> };
}[QueuedCallName];

/** Anything sealed is stored as what to say, and sealed when it is sent, for the devices of that moment. */
export type Job =
  | QueuedCall
  | { type: 'nudge'; nudgeId: string; urgent: boolean }
  | { type: 'upload'; nudgeId: string; urgent: boolean }
  | { type: 'download'; mediaId: string }
  | { type: 'cancel'; nudgeId: string }
  | { type: 'receipts'; state: ReceiptState; nudgeIds: string[] }
  | { type: 'preset'; message: string }
  | { type: 'sos.start'; sosId: string }
  | { type: 'sos.update'; sosId: string }
  | { type: 'sos.resolve'; sosId: string }
  | { type: 'sos.respond'; sosId: string; responding: boolean; etaMinutes: number | null }
  | { type: 'check_in.reseal' };

export type JobOf<Type extends Job['type']> = Extract<Job, { type: Type }>;

/** In order of priority. Each lane keeps its own order, and a stuck one holds up no other. */
export const LANES = [
  'sos',
  'pings',
  'answers',
  'urgent',
  'urgent-uploads',
  'receipts',
  'settings',
  'nudges',
  'device',
  'reports',
  'uploads',
  'downloads',
] as const;
export type Lane = (typeof LANES)[number];

/** The rest can take minutes: normal nudges, and media that nobody is waiting for. */
export const PRESSING_LANES = LANES.filter((lane) => !['nudges', 'uploads', 'downloads'].includes(lane));

export function laneOf(job: Job): Lane {
  switch (job.type) {
    case 'call':
      return CALL_LANES[job.name];
    case 'sos.start':
    case 'sos.resolve':
      return 'sos';
    case 'sos.update':
      return 'pings';
    case 'sos.respond':
      return 'answers';
    case 'cancel':
      return 'urgent';
    case 'nudge':
      return job.urgent ? 'urgent' : 'nudges';
    case 'receipts':
      return job.state === 'acknowledged' ? 'urgent' : 'receipts';
    case 'upload':
      return job.urgent ? 'urgent-uploads' : 'uploads';
    case 'download':
      return 'downloads';
    case 'preset':
    case 'check_in.reseal':
      return 'settings';
  }
}

/** What to store once a job is done. It commits together with the job's removal. */
export type Outcome = ((change: Change) => void | Promise<void>) | undefined;

export interface Handler<J extends Job> {
  run(job: J): Promise<Outcome>;
  /** The server refused for good. Without this, the job is dropped and nobody is told. */
  refused?(job: J, error: ErrorBody, change: Change): void | Promise<void>;
}

export type Handlers<Type extends Job['type'] = Job['type']> = { [T in Type]: Handler<JobOf<T>> };

export function enqueueAll({ docs }: Change, jobs: readonly Job[]): void {
  if (jobs.length === 0) return;
  const outbox = { ...docs.outbox };
  for (const job of jobs) outbox[++docs.lastTurn] = job;
  docs.outbox = outbox;
}

export const enqueue = (change: Change, job: Job): void => enqueueAll(change, [job]);

export function dequeue({ docs }: Change, matches: (job: Job, turn: string) => boolean): void {
  docs.outbox = without(docs.outbox, matches);
}

export function queued<Type extends Job['type']>(docs: Documents, type: Type): JobOf<Type>[] {
  return Object.values(docs.outbox).filter((job): job is JobOf<Type> => job.type === type);
}

export function queuedCalls<Name extends QueuedCallName>(docs: Documents, name: Name): CallInput<Name>[] {
  return queued(docs, 'call').flatMap((job) => (job.name === name ? [job.input as CallInput<Name>] : []));
}
