import type {
  CircleEntry,
  DailyTime,
  ErrorBody,
  Mascot,
  NudgeBody,
  Position,
  Profile,
  Progress,
  RingLevel,
  ServerInfo,
  SosTier,
  Theme,
} from '@nudge/protocol';

// What screens and commands read. Every time is in milliseconds by the server's clock: compare with `engine.now()`.

export interface Person extends Profile {
  userId: string;
  pagerId: string;
}

export interface Me extends Person {
  email: string | null;
  theme: Theme;
  hidesRingLevel: boolean;
  /** Null until the person writes one, or while this device cannot read it: the caller then has a default. */
  sosPreset: string | null;
  deviceId: string;
}

export interface Contact extends Person, CircleEntry {
  letsMeRing: boolean;
  ringLevel: RingLevel;
  missedCount: number;
  /** When this device learned of each new device of theirs: one line in the thread for each. */
  newDevicesAt: readonly number[];
}

export interface IncomingRequest extends Person {
  at: number;
}

export interface OutgoingRequest {
  userId: string;
  pagerId: string;
  at: number;
  /** Set once they have declined: when you may ask again. */
  retryAt: number | null;
}

export interface BlockedPerson {
  userId: string;
  pagerId: string;
  displayName: string | null;
}

/** `other_device`: sealed before this device existed. `newer`: it needs a later release. */
export type NudgeContent = NudgeBody | { kind: 'unreadable'; text: ''; reason: 'other_device' | 'newer' };

export type NudgeState = 'queued' | 'failed' | Progress | 'expired' | 'cancelled';

export interface NudgeView {
  id: string;
  contactId: string;
  direction: 'sent' | 'received';
  content: NudgeContent;
  urgent: boolean;
  /** Urgent, and not delivered quietly. */
  rings: boolean;
  state: NudgeState;
  /** How far it got, also when it has expired or was cancelled. Null until the server has it. */
  progress: Progress | null;
  /** Neither acknowledged nor cancelled, and no quick answer. */
  open: boolean;
  /** Received, and not yet seen. */
  unseen: boolean;
  writtenAt: number;
  /** When the server accepted it; until then, when it was written. */
  createdAt: number;
  deliveredAt: number | null;
  seenAt: number | null;
  ackAt: number | null;
  /** Queued, and a try has failed or the device is offline. */
  waitingForConnection: boolean;
  /** Urgent and accepted 10 s ago, and no device has confirmed it. */
  unconfirmed: boolean;
  /** Undelivered, and none of the recipient's present devices can open it. */
  needsResend: boolean;
  /** Why it failed. With `rate_limited`, `retryAt` says when an urgent one may go again. */
  failure: (ErrorBody & { retryAt: number | null }) | null;
}

export interface WaitingGroup {
  contactId: string;
  openCount: number;
  /** The newest of them, oldest first. */
  nudges: NudgeView[];
}

export interface Ring {
  /** `unknown`: an event from a later release that asked to ring. */
  subject: 'nudge' | 'sos' | 'check_in' | 'test' | 'unknown';
  id: string;
  round: number;
  sound: 'urgent' | 'sos';
  /** Null for a check-in or a test. */
  from: Person | null;
  mascot: Mascot;
  /** The nudge's content. */
  content: NudgeContent | null;
  /** The nudge's text or the SOS message; null where this device has none. */
  text: string | null;
  endsAt: number;
}

export interface SosRecipientView {
  contactId: string;
  tier: SosTier;
  alertedAt: number | null;
  deliveredAt: number | null;
  respondedAt: number | null;
  etaMinutes: number | null;
  reachable: boolean;
  /** Alerted 10 s ago, and no device has confirmed it. */
  unconfirmed: boolean;
}

export interface OwnSos {
  id: string;
  /**
   * `starting`: the server does not have it, so nobody has been alerted. `resolving`: "I'm safe" was tapped and the
   * contacts have not been told yet. Once they have, there is no own SOS.
   */
  phase: 'starting' | 'active' | 'resolving';
  /** The last try to reach the server failed. */
  offline: boolean;
  startedAt: number;
  message: string | null;
  missedCheckIn: boolean;
  /** `elsewhere`: this device takes no location for it, since another started it or a check-in raised it. */
  location: 'waiting' | 'sharing' | 'unavailable' | 'elsewhere';
  position: Position | null;
  recipients: readonly SosRecipientView[];
  nextAlertAt: number | null;
}

export interface IncomingSos {
  id: string;
  from: Person;
  /** `safe` only with the sender's signature. `ended`: it is no longer shared with you, which says nothing of safety. */
  phase: 'active' | 'safe' | 'ended';
  startedAt: number;
  endedAt: number | null;
  /** Null when this device has no readable envelope. */
  message: string | null;
  missedCheckIn: boolean;
  position: Position | null;
  responding: boolean;
  etaMinutes: number | null;
  /** The last Responding or "I can't help after all" has not reached the server. */
  responsePending: boolean;
  responders: readonly { displayName: string | null; respondedAt: number }[];
}

export interface CheckInView {
  id: string;
  /** The deadline that the server holds. */
  dueAt: number;
  daily: DailyTime | null;
  message: string | null;
  /** An answer that has not gone through yet: the deadline still stands. */
  pending: 'ok' | 'extend' | 'stop' | null;
}

/** Immutable. A part keeps its identity until it changes, so it can be selected with `useSyncExternalStore`. */
export interface EngineState {
  /**
   * `needs_sign_in`: the server does not know this device, as after a restore; keys and history are kept.
   * `signed_in` always comes with `me`.
   */
  session: 'signed_out' | 'signed_in' | 'needs_sign_in' | 'suspended';
  /** The server revoked this device since the engine opened. */
  wasRevoked: boolean;
  serverUrl: string | null;
  /** The last answer of that server, kept across restarts. */
  server: ServerInfo | null;
  /** `live`: the socket is open. `polling`: only HTTP gets through. */
  link: 'connecting' | 'live' | 'polling' | 'offline';
  offlineSince: number | null;
  me: Me | null;
  /** Favourites first, then by name. */
  contacts: readonly Contact[];
  incomingRequests: readonly IncomingRequest[];
  outgoingRequests: readonly OutgoingRequest[];
  blocked: readonly BlockedPerson[];
  /** All of those, and former contacts. Someone leaves it by deleting their account. */
  knownIds: readonly string[];
  /** Open nudges, sent and received. */
  waitingCount: number;
  /** Changes whenever a thread or the waiting list may read differently. */
  nudgesVersion: number;
  /** Upload progress from 0 to 1, by nudge id. */
  uploads: Readonly<Record<string, number>>;
  /** Entries in the outbox. */
  outboxCount: number;
  /** SOS first, then oldest first. */
  rings: readonly Ring[];
  ownSos: OwnSos | null;
  /** The newest of each sender, active ones first. One that has ended stays for a day. */
  incomingSos: readonly IncomingSos[];
  checkIn: CheckInView | null;
}

/** Something to tell the person once, without ringing. */
export type Notice =
  /** The newest of `count` nudges from one contact. An urgent one here came too late to ring, or ran out. */
  | { type: 'nudge'; from: Person; nudge: NudgeView; count: number; missed: boolean }
  | { type: 'nudge.failed'; to: Person | null; nudge: NudgeView }
  | { type: 'request.received'; from: Person }
  | { type: 'request.accepted'; from: Person }
  /** A new device on your own account. */
  | { type: 'device.added'; deviceId: string }
  | { type: 'sos.resolved'; sos: IncomingSos }
  | { type: 'sos.ended'; sos: IncomingSos }
  | { type: 'sos.response'; from: Person; responding: boolean }
  /** Your check-in ran out, and the server raised an SOS. */
  | { type: 'check_in.missed' }
  /** A queued change, other than a nudge, that the server refused. */
  | { type: 'refused'; error: ErrorBody }
  /** An event that this release cannot read. */
  | { type: 'unreadable' }
  | { type: 'signed_out' };

/** What happened, for programs. Every engine on one store hears each once, whichever of them stored it. */
export type Happening =
  | Exclude<Notice, { type: 'nudge' }>
  | { type: 'nudge.received'; nudge: NudgeView }
  /** A nudge's status moved, in either direction of the thread. */
  | { type: 'nudge.status'; nudge: NudgeView }
  | { type: 'sos.alert'; sos: IncomingSos }
  | { type: 'sos.location'; sos: IncomingSos };
