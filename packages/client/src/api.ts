import type {
  CircleEntry,
  CrashReport,
  DailyTime,
  DeviceRingLevel,
  DeviceSummary,
  ErrorBody,
  Mascot,
  PushAddress,
  PushPayload,
  ReportReason,
  ServerInfo,
  Theme,
} from '@nudge/protocol';
import type { Cancel } from './ports.ts';
import type { EngineState, Happening, NudgeView, Ring, WaitingGroup } from './views.ts';

// Every method takes text as it was typed and rejects with a PagerError. One marked "queued" resolves once the change
// is stored and shown on this device; it works offline, and a later refusal comes as a notice.

export interface SignInAnswers {
  displayName?: string;
  replaceDeviceId?: string;
}

/** Until `done`, make the same call again with the missing answer. */
export type SignInResult = { step: 'name' } | { step: 'choose_device'; devices: DeviceSummary[] } | { step: 'done' };

/** For native code and the service worker. It can send receipts and nothing else. */
export interface ReceiptCredential {
  serverUrl: string;
  userId: string;
  receiptToken: string;
}

export interface AccountApi {
  /** Checks that a server answers there, then moves to it. Moving signs out first, so confirm before calling. */
  setServer(address: string): Promise<void>;
  refreshServerInfo(): Promise<ServerInfo>;
  requestCode(email: string): Promise<{ delivery: 'email' | 'terminal' }>;
  verifyCode(input: { email: string; code: string } & SignInAnswers): Promise<SignInResult>;
  appleNonce(): Promise<string>;
  verifyApple(input: { identityToken: string; authorizationCode: string } & SignInAnswers): Promise<SignInResult>;
  /** Wipes keys, cache and outbox. Offline, the revocation is sent later. */
  signOut(): Promise<void>;
  deleteAccount(confirmation: string): Promise<void>;
  /** Queued. */
  updateProfile(changes: {
    displayName?: string;
    mascot?: Mascot;
    theme?: Theme;
    hidesRingLevel?: boolean;
  }): Promise<void>;
  /** Queued. */
  setSosPreset(message: string): Promise<void>;
  setAvatar(jpeg: Uint8Array | null): Promise<void>;
  /** A JPEG, from the device's cache where it can. */
  avatar(avatarId: string): Promise<Uint8Array>;
  listDevices(): Promise<DeviceSummary[]>;
  revokeDevice(deviceId: string): Promise<void>;
  /** Queued. Call it at each start and whenever either changes. */
  updateDevice(changes: { push?: PushAddress | null; ringLevel?: DeviceRingLevel }): Promise<void>;
  testPager(): Promise<{ ringsAt: number }>;
  reportCrash(report: CrashReport): Promise<void>;
  receiptCredential(): ReceiptCredential | null;
}

export interface CircleApi {
  /** `accepted` when their request crossed yours. */
  sendRequest(pagerId: string): Promise<{ userId: string; state: 'outgoing' | 'accepted' }>;
  /** Queued, like all that follow. A contact appears once the server has confirmed it. */
  respondToRequest(userId: string, accept: boolean): Promise<void>;
  cancelRequest(userId: string): Promise<void>;
  update(userId: string, changes: Partial<CircleEntry>): Promise<void>;
  remove(userId: string): Promise<void>;
  block(userId: string): Promise<void>;
  unblock(userId: string): Promise<void>;
  report(userId: string, reason: ReportReason, note: string): Promise<void>;
  safetyNumber(userId: string): string;
}

/** A photo is an upright JPEG without EXIF, within the limits. A voice recording is AAC-LC in MP4. */
export type Draft =
  | { kind: 'text'; text: string; answerTo?: string }
  | { kind: 'sticker'; stickerId: string; text?: string }
  | { kind: 'photo'; bytes: Uint8Array; width: number; height: number; text?: string }
  | { kind: 'voice'; bytes: Uint8Array; durationMs: number; text?: string };

export interface ThreadRange {
  /** The newest nudges that are older than this nudge. */
  before?: string;
  /** The oldest nudges that are newer than this nudge. */
  after?: string;
  /** All when left out. */
  limit?: number;
}

export interface NudgesApi {
  /** Queued. Resolves to the nudge's id. */
  send(contactId: string, draft: Draft, options?: { urgent?: boolean }): Promise<string>;
  /** Queued. Sends a failed or unreadable nudge again under a new id, and withdraws the old one. */
  resend(nudgeId: string, options?: { urgent?: boolean }): Promise<string>;
  /** Queued. A failed nudge is discarded. */
  cancel(nudgeId: string): Promise<void>;
  /** Queued. It silences this device at once. */
  acknowledge(nudgeId: string): Promise<void>;
  /** Queued. The person is looking at the thread: it clears the missed dot. */
  markThreadSeen(contactId: string): Promise<void>;
  /** Queued. The person saw these, as by touching the full-screen alert. */
  markSeen(nudgeIds: readonly string[]): Promise<void>;
  /** Queued. For a device whose `canAlert` is false, once it has shown these by other means. */
  markDelivered(nudgeIds: readonly string[]): Promise<void>;
  /** Received nudges that this device has neither alerted for nor shown, oldest first. */
  unalerted(): Promise<NudgeView[]>;
  get(nudgeId: string): Promise<NudgeView | null>;
  /** Those whose id holds these characters, oldest first, with present contacts only. */
  withIdPart(part: string): Promise<NudgeView[]>;
  /** Oldest first, in the server's order, with queued nudges last. With only a limit, the newest. */
  thread(contactId: string, range?: ThreadRange): Promise<NudgeView[]>;
  /** Open nudges by person, the person with the newest first. */
  waiting(options?: { limitPerPerson?: number }): Promise<WaitingGroup[]>;
  /** The decrypted photo or voice recording. Call it only in the unlocked app. */
  media(nudgeId: string): Promise<Uint8Array>;
}

export interface RingingApi {
  /** Acknowledges a nudge, or silences this round of anything else. It is never Responding and never a check-in. */
  acknowledge(ring: Pick<Ring, 'id' | 'round'>): Promise<void>;
  /** Catches up after a push. A test's push rings by itself. */
  handlePush(payload: PushPayload): Promise<void>;
}

export interface SosApi {
  /** Queued, like all that follow. Location starts before any network call, and the SOS never waits for it. */
  start(message: string): Promise<string>;
  /** Makes this device the one that sends positions for an SOS whose location is `elsewhere` or `unavailable`. */
  shareLocation(): Promise<void>;
  alertEveryone(): Promise<void>;
  /** "I'm safe". Location stops at once. */
  resolve(): Promise<void>;
  respond(sosId: string, options?: { etaMinutes?: number }): Promise<void>;
  /** "I can't help after all". */
  withdraw(sosId: string): Promise<void>;
  /** For a device whose `canAlert` is false, once it has shown the SOS by other means. */
  markDelivered(sosId: string): Promise<void>;
  /** Forgets an SOS that has ended, with its last position. */
  dismiss(sosId: string): Promise<void>;
}

export interface CheckInApi {
  /** Needs the server: a timer that it does not hold protects nobody. */
  start(when: { dueAt: number } | { daily: DailyTime }, message: string): Promise<void>;
  /** Queued, like all that follow. */
  ok(): Promise<void>;
  extend(byMs: number): Promise<void>;
  stop(): Promise<void>;
}

export interface Submission {
  refusal: ErrorBody | null;
  isQueued: boolean;
}

export interface Engine {
  getState(): EngineState;
  subscribe(listener: () => void): Cancel;
  onHappening(listener: (happening: Happening) => void): Cancel;
  /** The server's time, as well as this device knows it. */
  now(): number;
  /** Stays connected from now on: socket, polling, retries, location. Without it the engine works only when called. */
  connect(): void;
  /**
   * Catches up and tries all of the outbox now. Resolves to whether the server was reached. With `isPressing` it does
   * not wait for normal nudges, their uploads, or downloads, which go on alongside.
   */
  sync(options?: { isPressing?: boolean }): Promise<boolean>;
  /**
   * Makes a queued change other than a new nudge, tries to send it, and says what became of it alone, whatever else is
   * in the outbox. `closedId` is the nudge or SOS that it acknowledges, cancels or ends.
   */
  submit(change: () => Promise<unknown>, closedId?: string): Promise<Submission>;
  /** The app came to the front, or `canAlert` may have become true. */
  wake(): void;
  /** Resolves when no work is under way. Work that waits for a timer does not count. */
  idle(): Promise<void>;
  /** Stops all work. The caller closes the ports. */
  close(): Promise<void>;
  account: AccountApi;
  circle: CircleApi;
  nudges: NudgesApi;
  ringing: RingingApi;
  sos: SosApi;
  checkIn: CheckInApi;
}
