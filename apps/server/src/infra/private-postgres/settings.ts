import { totalmem } from 'node:os';
import { PORT } from './address.ts';

export type Settings = Record<string, string | number>;

const MEGABYTE = 2 ** 20;

/** Passed at each start rather than written to the folder, so that an upgrade's settings apply to old folders. */
export function settingArguments(overrides: Settings = {}): string[] {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Number.POSITIVE_INFINITY) / MEGABYTE;
  const bufferMegabytes = Math.round(Math.min(512, Math.max(32, memory / 16)));
  const settings: Settings = {
    listen_addresses: '',
    port: PORT,
    // The cluster's own folder, which only its owner can enter. Relative, so its length never matters to Postgres.
    unix_socket_directories: '.',
    unix_socket_permissions: '0700',
    fsync: 'on',
    synchronous_commit: 'on',
    full_page_writes: 'on',
    // On macOS a plain fsync stops at the drive's cache.
    ...(process.platform === 'darwin' && { wal_sync_method: 'fsync_writethrough' }),
    shared_buffers: `${bufferMegabytes}MB`,
    // Small, so that under load data reaches the disk steadily. Left to the kernel, half a minute of it goes at once,
    // and every commit waits behind that.
    max_wal_size: '128MB',
    // Making a log file anew holds up a commit, so none is given back.
    min_wal_size: '128MB',
    // Commits also wait while a checkpoint flushes what tables grew by during it, so it is kept short.
    checkpoint_completion_target: 0.3,
    checkpoint_warning: 0,
    jit: 'off',
    max_parallel_workers_per_gather: 0,
    // Failed statements and their details can hold email addresses.
    log_min_error_statement: 'panic',
    log_error_verbosity: 'terse',
    log_min_messages: 'log',
    log_checkpoints: 'off',
    ...overrides,
  };
  return Object.entries(settings).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
}
