import type { Feature } from '../../feature.ts';
import { cancelNudge, sendNudge, sendReceipts } from './calls.ts';
import { readNudges, readStatuses, snapshotNudges } from './reads.ts';
import { deleteThreads, resumeThread, stopRinging } from './threads.ts';

export const nudges: Feature = {
  calls: { send_nudge: sendNudge, send_receipts: sendReceipts, cancel_nudge: cancelNudge },
  selfCheckedCalls: ['send_nudge', 'send_receipts', 'cancel_nudge'],
  events: { 'nudge.received': readNudges, 'nudge.sent': readNudges, 'nudge.status': readStatuses },
  snapshot: snapshotNudges,
  onConnected: resumeThread,
  onConnectionsEnded: stopRinging,
  deleteHistory: deleteThreads,
};
