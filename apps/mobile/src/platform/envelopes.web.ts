import { type Delivery, type Opened, SECOND } from '@nudge/protocol';
import { type Remote, wrap } from 'comlink';

declare global {
  /** Set by web/boot.ts, since only the build knows it. */
  var envelopeWorkerUrl: string;
}

interface Opener {
  worker: Worker;
  remote: Remote<{ open(deliveries: Delivery[]): Promise<Opened[]> }>;
  failure: Promise<never>;
}

const MOST_WORKERS = 3;
/** Each holds a copy of libsodium, and backlogs are rare. */
const KEPT_FOR = 10 * SECOND;

let openers: Opener[] = [];
let running = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function startOpener(): Opener {
  const worker = new Worker(envelopeWorkerUrl, { type: 'module' });
  const failure = new Promise<never>((_resolve, reject) => {
    worker.addEventListener('error', () => reject(new Error('The envelope worker did not load.')));
  });
  return { worker, remote: wrap(worker), failure };
}

function stopOpeners(): void {
  for (const { worker } of openers) worker.terminate();
  openers = [];
}

/** Shares them between workers, and leaves one core to the page. */
export async function openEnvelopes(deliveries: Delivery[]): Promise<Opened[]> {
  clearTimeout(idleTimer);
  const count = Math.max(1, Math.min(MOST_WORKERS, navigator.hardwareConcurrency - 1));
  if (openers.length === 0) openers = Array.from({ length: count }, startOpener);
  const share = Math.ceil(deliveries.length / openers.length);
  running += 1;
  try {
    const parts = openers.map(({ remote, failure }, index) =>
      Promise.race([remote.open(deliveries.slice(index * share, (index + 1) * share)), failure]),
    );
    return (await Promise.all(parts)).flat();
  } finally {
    running -= 1;
    if (running === 0) idleTimer = setTimeout(stopOpeners, KEPT_FOR);
  }
}
