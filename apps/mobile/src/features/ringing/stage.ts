import type { Ring } from '@nudge/client';
import { useSyncExternalStore } from 'react';
import { useEngineState } from '@/engine';

interface Choices {
  /** The rings that the person put aside with "Open in app". */
  setAside: readonly string[];
  /** The nudge just acknowledged, while its quick answers are offered. */
  acknowledged?: Ring;
}

export interface Stage {
  ring: Ring;
  mode: 'ringing' | 'set_aside' | 'acknowledged';
}

let choices: Choices = { setAside: [] };
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function choose(next: Partial<Choices>): void {
  choices = { ...choices, ...next };
  for (const listener of listeners) listener();
}

export const ringKey = ({ id, round }: Ring): string => `${id} ${round}`;
export const setAside = (rings: readonly Ring[]): void => choose({ setAside: rings.map(ringKey) });
export const offerAnswers = (ring: Ring): void => choose({ acknowledged: ring });
export const closeAnswers = (): void => choose({ acknowledged: undefined });

/** Which ring is on the screen, and how. */
export function useStage(): Stage | null {
  const rings = useEngineState((state) => state.rings);
  const { setAside: asideKeys, acknowledged } = useSyncExternalStore(subscribe, () => choices);
  // Those put aside must not hide one that came after them.
  const ring = rings.find((queued) => !asideKeys.includes(ringKey(queued))) ?? rings[0];
  if (!ring) return acknowledged ? { ring: acknowledged, mode: 'acknowledged' } : null;
  return { ring, mode: asideKeys.includes(ringKey(ring)) ? 'set_aside' : 'ringing' };
}

export function useIsTakenOver(): boolean {
  const stage = useStage();
  return stage !== null && stage.mode !== 'set_aside';
}
