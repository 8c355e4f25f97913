import { useEffect, useMemo, useState } from 'react';
import { useEngine, useEngineState } from '@/engine';
import { reportError } from '@/platform/errors';
import { keepUnchanged, PAGE, readWindows, type ThreadWindow } from './window';

type Read = 'newest' | 'refresh' | 'older' | 'newer';

/** Enough to fill a phone's screen, so that opening draws no more. The list asks for the rest. */
const FIRST_SCREEN = 8;

export interface Thread {
  /** Undefined until the first read. */
  window: ThreadWindow | undefined;
  failed: boolean;
  /** The person is at the newest nudge, so the window follows new ones. */
  following: boolean;
  read: (what: Read) => void;
  setAtEnd: (atEnd: boolean) => void;
}

export function useThread(contactId: string): Thread {
  const engine = useEngine();
  const version = useEngineState((state) => state.nudgesVersion);
  const [window, setWindow] = useState<ThreadWindow>();
  const [failed, setFailed] = useState(false);
  const [atEnd, showAtEnd] = useState(true);

  const controls = useMemo(() => {
    const reader = readWindows(engine.nudges, contactId);
    const waiting = new Set<Read>();
    let current: ThreadWindow | undefined;
    let isAtEnd = true;
    let reading = Promise.resolve();

    function perform(what: Read): Promise<ThreadWindow> {
      if (!current) return reader.newest(FIRST_SCREEN);
      if (what === 'newest') return reader.newest();
      if (what !== 'refresh') return reader[what](current);
      if (!isAtEnd || current.hasNewer) return reader.reread(current);
      return reader.newest(Math.max(PAGE, current.nudges.length));
    }

    /** Each read builds on the last, so they run in turn, and one that is already waiting is not added again. */
    function read(what: Read): void {
      if (waiting.has(what)) return;
      waiting.add(what);
      reading = reading.then(async () => {
        waiting.delete(what);
        try {
          current = keepUnchanged(await perform(what), current);
          setWindow(current);
          setFailed(false);
        } catch (error) {
          reportError(error);
          setFailed(true);
        }
      });
    }

    function setAtEnd(next: boolean): void {
      isAtEnd = next;
      showAtEnd(next);
    }

    return { read, setAtEnd };
  }, [engine, contactId]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new version is the signal to read again
  useEffect(() => controls.read('refresh'), [controls, version]);

  return { window, failed, following: atEnd && !window?.hasNewer, ...controls };
}
