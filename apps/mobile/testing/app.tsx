import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEngine } from '@nudge/client';
import { openNodePorts } from '@nudge/client-node';
import { configure, render } from '@testing-library/react-native/pure';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

configure({ asyncUtilTimeout: 30_000 });

export async function startServer() {
  const child = fork(join(__dirname, 'server.ts'), { execArgv: ['--no-warnings'], env: { ...process.env } });
  const waiting = new Map();
  child.on('message', ({ id, answer }) => waiting.get(id)(answer));
  const ended = once(child, 'exit');
  await Promise.race([
    new Promise((resolve) => waiting.set('ready', resolve)),
    ended.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  const ask = (question, detail?) =>
    new Promise((resolve) => {
      const id = waiting.size;
      waiting.set(id, resolve);
      child.send({ id, question, detail });
    });
  return {
    ask,
    url: await ask('url'),
    async close() {
      child.disconnect();
      await ended;
    },
  };
}

/** Someone on another phone, with a real engine. */
export async function signUpElsewhere(server, displayName) {
  const home = mkdtempSync(join(tmpdir(), 'nudge-jest-person-'));
  const { ports, close } = await openNodePorts(home);
  const ignore = () => {};
  const engine = await openEngine(
    {
      ...ports,
      alerts: { canAlert: () => true, ring: ignore, silence: ignore, notify: ignore, scheduleSosReminders: ignore },
      location: {
        async start(onFix) {
          onFix({ latitude: 51.5, longitude: 0, accuracyM: 8, takenAt: Date.now() });
          return true;
        },
        stop: async () => {},
      },
      onError: console.error,
    },
    { defaultServerUrl: server.url, device: { name: 'Phone', platform: 'android' } },
  );
  const email = `${displayName}@example.org`.toLowerCase();
  await engine.account.requestCode(email);
  await engine.account.verifyCode({ email, code: await server.ask('codeFor', email), displayName });
  engine.connect();
  return {
    engine,
    ...engine.getState().me,
    async close() {
      await engine.close();
      close();
      rmSync(home, { recursive: true });
    },
  };
}

/** The whole app with its real routes. The router's own helper would stop the timers that the engine needs. */
export function openApp() {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  return render(<ExpoRoot context={getMockContext(join(__dirname, '../src/app'))} location="/" />);
}
