import type { Delivery, Opened, Platform, Sodium } from '@nudge/protocol';
import type { Notice, Ring } from './views.ts';

export type Cancel = () => void;

export interface Clock {
  /** The device's own date in milliseconds, which may be wrong or jump. */
  wallTime(): number;
  /** Milliseconds that only go forward. */
  monotonicTime(): number;
  after(delayMs: number, callback: () => void): Cancel;
}

/** `reply` resolves for any HTTP status and rejects when there is none. The engine keeps the time limit. */
export interface Exchange<Body> {
  reply: Promise<{ status: number; body: Body }>;
  abort: Cancel;
}

export interface SocketHandlers {
  onOpen(): void;
  onText(text: string): void;
  /** Once, also when the socket never opened. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** POSTs JSON, with the token as a bearer. */
  post(url: string, json: string, token: string | null): Exchange<string>;
  /** PUTs `application/octet-stream`. */
  upload(url: string, bytes: Uint8Array, onProgress: (fraction: number) => void): Exchange<string>;
  download(url: string): Exchange<Uint8Array>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** A hint from the system. The engine keeps trying on its schedule either way. */
  onConnectivity(listener: (online: boolean) => void): Cancel;
}

export type SqlValue = string | number | null;

/**
 * Runs one statement on the device's one SQLite connection (3.38 or later) and returns its rows, if any.
 * The engine runs statements one at a time and issues BEGIN and COMMIT itself. A commit must reach the disk.
 */
export type Sql = (statement: string, params?: SqlValue[]) => Promise<Record<string, unknown>[]>;

/** One short text, kept in the safest place that the platform has and readable after the first unlock. */
export interface Secrets {
  read(): Promise<string | null>;
  write(secret: string | null): Promise<void>;
}

/** Encrypted media and avatars, by plain file name. A write is whole or not at all. */
export interface Files {
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Fix {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  /** By the device's wall clock. */
  takenAt: number;
}

export interface Location {
  /** Reports a fix at least every 15 s, also in the background. False when there is no permission or receiver. */
  start(onFix: (fix: Fix) => void): Promise<boolean>;
  /** Also called at start-up when no SOS is active, to end tracking that an earlier run left on. */
  stop(): Promise<void>;
}

export interface Alerts {
  /** Whether an alert would reach the person now. Until it would, no notice is given and nothing counts as delivered. */
  canAlert(): boolean;
  /** The whole ring queue, whenever it changes; the first is the one to sound. */
  ring(queue: readonly Ring[]): void;
  /** This id must not ring in this or any earlier round, even if its push comes later. */
  silence(id: string, round: number): void;
  notify(notice: Notice): void;
  /** Replaces the scheduled "Are you safe?" reminders. */
  scheduleSosReminders(delaysMs: readonly number[]): void;
}

export interface Ports {
  clock: Clock;
  network: Network;
  sql: Sql;
  sodium: Sodium;
  /** Runs `openEnvelope` on each, in order, away from the engine's thread. Only a backlog is sent here. */
  openEnvelopes?(deliveries: Delivery[]): Promise<Opened[]>;
  secrets: Secrets;
  files: Files;
  location: Location;
  alerts: Alerts;
  /** A failure in background work that no caller is waiting for. */
  onError(error: unknown): void;
}

export interface EngineOptions {
  /** Used until the person picks another. Null when the build names none. */
  defaultServerUrl: string | null;
  device: { name: string; platform: Platform };
}
