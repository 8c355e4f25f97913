import type { NudgesApi, NudgeView } from '@nudge/client';

/** The part of a thread that is in memory, oldest first. */
export interface ThreadWindow {
  nudges: readonly NudgeView[];
  hasOlder: boolean;
  hasNewer: boolean;
}

export const PAGE = 20;
export const MOST_IN_WINDOW = 4 * PAGE;

export interface WindowReader {
  newest(size?: number): Promise<ThreadWindow>;
  older(window: ThreadWindow): Promise<ThreadWindow>;
  newer(window: ThreadWindow): Promise<ThreadWindow>;
  /** Reads it again from the same start, so that nothing moves under someone who has scrolled back. */
  reread(window: ThreadWindow): Promise<ThreadWindow>;
}

/** Each read asks for one nudge more than it keeps, to learn whether there are more. */
export function readWindows(store: Pick<NudgesApi, 'thread' | 'get'>, contactId: string): WindowReader {
  async function newest(size = PAGE): Promise<ThreadWindow> {
    const found = await store.thread(contactId, { limit: size + 1 });
    return { nudges: found.slice(-size), hasOlder: found.length > size, hasNewer: false };
  }

  async function older(window: ThreadWindow): Promise<ThreadWindow> {
    if (!window.hasOlder) return window;
    const found = await store.thread(contactId, { before: window.nudges[0]?.id, limit: PAGE + 1 });
    const all = [...found.slice(-PAGE), ...window.nudges];
    return {
      nudges: all.slice(0, MOST_IN_WINDOW),
      hasOlder: found.length > PAGE,
      hasNewer: window.hasNewer || all.length > MOST_IN_WINDOW,
    };
  }

  async function newer(window: ThreadWindow): Promise<ThreadWindow> {
    if (!window.hasNewer) return window;
    const found = await store.thread(contactId, { after: window.nudges.at(-1)?.id, limit: PAGE + 1 });
    const all = [...window.nudges, ...found.slice(0, PAGE)];
    return {
      nudges: all.slice(-MOST_IN_WINDOW),
      hasOlder: window.hasOlder || all.length > MOST_IN_WINDOW,
      hasNewer: found.length > PAGE,
    };
  }

  async function reread(window: ThreadWindow): Promise<ThreadWindow> {
    const [known] = window.nudges;
    const first = known && (await store.get(known.id));
    if (!first) return newest();
    const all = [first, ...(await store.thread(contactId, { after: first.id, limit: MOST_IN_WINDOW }))];
    return { nudges: all.slice(0, MOST_IN_WINDOW), hasOlder: window.hasOlder, hasNewer: all.length > MOST_IN_WINDOW };
  }

  return { newest, older, newer, reread };
}

/** A nudge that reads the same keeps its identity, so its row is not drawn again. */
export function keepUnchanged(next: ThreadWindow, previous: ThreadWindow | undefined): ThreadWindow {
  const known = new Map(previous?.nudges.map((nudge) => [nudge.id, nudge]));
  const nudges = next.nudges.map((nudge) => {
    const before = known.get(nudge.id);
    return before && (before === nudge || JSON.stringify(before) === JSON.stringify(nudge)) ? before : nudge;
  });
  return { ...next, nudges };
}
