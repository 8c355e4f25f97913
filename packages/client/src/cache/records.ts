import type {
  Account,
  Connection,
  DailyTime,
  DeviceKeys,
  ErrorBody,
  Position,
  SentSos,
  StatusTimes,
} from '@nudge/protocol';
import type { IncomingSos, NudgeContent, Person, Ring } from '../views.ts';

// The shapes that a device stores. Changing one needs a migration in schema.ts.

export interface StoredSession {
  deviceId: string;
  standing: 'signed_in' | 'needs_sign_in' | 'suspended';
  accessToken: string | null;
  expiresAt: number;
}

export interface Revocation {
  serverUrl: string;
  deviceId: string;
  refreshToken: string;
}

export interface StoredAccount extends Omit<Account, 'sosPreset'> {
  sosPreset: string | null;
  /** Own devices that the server has said are signed out, as opposed to those that it merely does not list. */
  revokedIds: string[];
}

export interface StoredConnection {
  connection: Connection;
  /** Every device of theirs that was ever seen, each with the keys that it first had. */
  devices: DeviceKeys[];
  newDevicesAt: number[];
}

export interface StoredNudge {
  id: string;
  contactId: string;
  direction: 'sent' | 'received';
  content: NudgeContent;
  urgent: boolean;
  writtenAt: number;
  /** Null until the server has it. */
  status: StatusTimes | null;
  sealedFor: string[];
  /** When it was cancelled on this device, whether or not the server knows yet. */
  withdrawnAt: number | null;
  failure: { error: ErrorBody; at: number } | null;
  /** This device has rung, notified or printed it. */
  alerted: boolean;
  /** It was on this device's screen. An unreadable one is never reported as seen, but its dot must clear. */
  viewed: boolean;
}

export interface StoredRing extends Pick<Ring, 'subject' | 'id' | 'round' | 'sound' | 'content' | 'endsAt'> {
  fromId: string | null;
  startedAt: number;
  /** Its nudge has been seen, here or elsewhere, and so will not count as missed. */
  seen: boolean;
}

export interface StoredOwnSos {
  id: string;
  startedAt: number;
  message: string | null;
  position: Position | null;
  /** This device sends the updates. */
  sharing: boolean;
  resolving: boolean;
  /** Earlier SOSes that may be active until this one's start gets through, or again after a restore: "I'm safe" ends them too. */
  replaces: string[];
  /** The devices that the last update was sealed for. */
  sealedFor: string[];
  /** Null until the server has it. */
  server: Pick<SentSos, 'state' | 'checkInId' | 'nextAlertAt'> | null;
  recipients: (Omit<SentSos['recipients'][number], 'response'> & { etaMinutes: number | null })[];
}

export interface StoredIncomingSos extends Omit<IncomingSos, 'from' | 'missedCheckIn' | 'responsePending'> {
  /** As last known, so that the SOS keeps a name after the connection has ended. */
  from: Person;
  checkInId: string | null;
  round: number;
  rungAt: number;
  /** The server has been told that this device alerted for the present round. */
  confirmed: boolean;
}

export interface StoredCheckIn {
  id: string;
  dueAt: number;
  daily: DailyTime | null;
  message: string | null;
  round: number;
  sealedFor: string[];
}

/** Counts of one contact's nudges, kept as they change so that Home never scans the table. */
export interface Tally {
  open: number;
  unseen: number;
  unalerted: number;
}

/** What happened, by reference: the journal outlives content that is deleted. */
export type JournalEntry =
  | { type: 'nudge.received' | 'nudge.failed' | 'nudge.missed'; nudgeId: string }
  | { type: 'nudge.status'; nudgeId: string; status: StatusTimes }
  | { type: 'request.received' | 'request.accepted'; userId: string }
  | { type: 'sos.response'; userId: string; responding: boolean }
  | { type: 'sos.alert' | 'sos.location' | 'sos.resolved' | 'sos.ended'; sosId: string }
  | { type: 'device.added'; deviceId: string }
  | { type: 'refused'; error: ErrorBody; turn?: string }
  | { type: 'check_in.missed' }
  | { type: 'unreadable' }
  | { type: 'signed_out' };
