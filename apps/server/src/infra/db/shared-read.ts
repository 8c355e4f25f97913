import { createBatcher } from '../batcher.ts';
import type { Queryable } from './database.ts';

export interface SharedRead<Ask> {
  /** Each row has the `place` of the ask that it answers, counted from 1. */
  statement: string;
  paramsOf(asks: Ask[]): unknown[];
  /** A large ask is read by itself, so that it holds up no other. */
  isLarge?(ask: Ask): boolean;
}

const ASKS_PER_STATEMENT = 100;

/** A read that a crowd makes at once, as one statement. An ask never joins a statement that began before it. */
export function sharedRead<Ask, Row>(read: SharedRead<Ask>): (db: Queryable, ask: Ask) => Promise<Row[]> {
  const batchers = new WeakMap<Queryable, (ask: Ask) => Promise<Row[]>>();

  async function answer(db: Queryable, asks: Ask[]): Promise<Row[][]> {
    const rows = await db.query<Row & { place: number }>(read.statement, read.paramsOf(asks));
    const byPlace = Map.groupBy(rows, (row) => row.place);
    return asks.map((_, index) => byPlace.get(index + 1) ?? []);
  }

  return async (db, ask) => {
    if (read.isLarge?.(ask)) return (await answer(db, [ask])).flat();
    const batcher = batchers.get(db) ?? createBatcher({ most: ASKS_PER_STATEMENT, run: (asks) => answer(db, asks) });
    batchers.set(db, batcher);
    return batcher(ask);
  };
}
