import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { Stage, type StageOptions } from './stage.ts';

const FAILURES = join(import.meta.dirname, '../../output/failures');

/** A stage that closes with the test, and fails it if anything went wrong unseen. A failed test leaves screenshots. */
export async function openStage(options?: StageOptions): Promise<Stage> {
  const stage = await Stage.open(options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      const prefix = join(FAILURES, task.name.replace(/\W+/g, '-').slice(0, 60));
      await Promise.allSettled(
        stage.visitors.map(({ page }, index) => page.screenshot({ path: `${prefix}-${index}.png` })),
      );
    }
    await stage.close();
  });
  return stage;
}
