import type { Context } from '../../context.ts';
import { createBatcher } from '../batcher.ts';

/** Resolves when the database takes a write, which a full disk or a read-only replica does not. */
export function createHealthCheck({ db }: Context): () => Promise<void> {
  // Anyone may ask, so all who ask at once share one write.
  const check = createBatcher<null, void>({
    most: Number.POSITIVE_INFINITY,
    async run(): Promise<[]> {
      await db.query('update log_epoch set epoch = epoch');
      return [];
    },
  });
  return () => check(null);
}
