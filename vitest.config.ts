import { availableParallelism } from 'node:os';
import { defineConfig, type TestUserConfig } from 'vitest/config';

const exclude = ['**/node_modules/**', '**/dist/**'];
// Limits only catch a hang: a loaded 2-core machine must never reach them.
const timeouts = (testTimeout: number): TestUserConfig => ({
  testTimeout,
  hookTimeout: testTimeout,
  expect: { poll: { timeout: 30_000 } },
});

export default defineConfig({
  test: {
    globalSetup: ['./packages/testkit/src/postgres/global-setup.ts'],
    // Tests spend much of their time waiting on sockets and processes, so two cores carry two workers.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    teardownTimeout: 60_000,
    projects: [
      {
        extends: false,
        test: {
          name: 'unit',
          include: ['{packages,apps,scripts,bench,e2e}/**/*.test.ts'],
          exclude: [...exclude, 'e2e/web/**', 'e2e/system/**'],
          ...timeouts(60_000),
        },
      },
      { extends: false, test: { name: 'web', include: ['e2e/web/**/*.test.ts'], exclude, ...timeouts(180_000) } },
      { extends: false, test: { name: 'system', include: ['e2e/system/**/*.test.ts'], exclude, ...timeouts(600_000) } },
    ],
  },
});
