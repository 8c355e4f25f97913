// Runs before the app's bundle has loaded, so that SQLite starts alongside it.

import { paintPage } from '../src/design/environment/paint-page';
import { themeNamed, themes } from '../src/design/themes';
import { loadPreferences } from '../src/platform/preferences-storage.web';

declare const DATABASE_WORKER_URL: string;
declare const ENVELOPE_WORKER_URL: string;
declare const HEIC_WORKER_URL: string;
declare const MICROPHONE_WORKLET_URL: string;

const worker = new Worker(DATABASE_WORKER_URL, { type: 'module' });
const failure = new Promise<never>((_resolve, reject) => {
  worker.addEventListener('error', () => reject(new Error('The database worker did not load.')));
});
// The app looks at it later.
failure.catch(() => {});

Object.assign(globalThis, {
  databaseWorker: { worker, failure },
  envelopeWorkerUrl: ENVELOPE_WORKER_URL,
  heicWorkerUrl: HEIC_WORKER_URL,
  microphoneWorkletUrl: MICROPHONE_WORKLET_URL,
});

// Otherwise zod tries `eval` with its first schema, which the content security policy reports as a violation.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

// Otherwise the page is white until the bundle has run, also at night.
paintPage(themes[themeNamed(JSON.parse(loadPreferences() ?? '{}').theme)]);
