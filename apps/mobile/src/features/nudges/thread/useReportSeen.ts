import type { NudgeView } from '@nudge/client';
import { MINUTE } from '@nudge/protocol';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { useEngine } from '@/engine';
import { reportError } from '@/platform/errors';

/** After this long without a touch, a thread on the screen says nothing of who is before it. */
const ATTENDED_FOR = 2 * MINUTE;

interface Sight {
  /** The thread is the screen in front. */
  looking: boolean;
  /** A ring has taken over the window. */
  covered: boolean;
  following: boolean;
  nudges: readonly NudgeView[] | undefined;
}

/**
 * Opening or touching the thread sees all of it. A nudge that arrives by itself is seen only soon after a touch, and
 * one that rang never is: a ring that ran out over an open thread must leave its missed dot.
 * Returns the props by which the thread's view notices a touch.
 */
export function useReportSeen(contactId: string, { looking, covered, following, nudges }: Sight): ViewProps {
  const engine = useEngine();
  const attendedAt = useRef(Number.NEGATIVE_INFINITY);

  function attend(opening = false): void {
    if (!looking || covered) return;
    attendedAt.current = engine.now();
    const missed = engine.getState().contacts.find(({ userId }) => userId === contactId)?.missedCount;
    if (opening || (following && (missed || nudges?.some(({ unseen }) => unseen)))) {
      engine.nudges.markThreadSeen(contactId).catch(reportError);
    }
  }

  const open = useEffectEvent(() => attend(true));
  const shown = looking && nudges !== undefined;
  useEffect(() => {
    if (shown) open();
  }, [shown]);

  useEffect(() => {
    if (!looking || covered || !following || engine.now() - attendedAt.current > ATTENDED_FOR) return;
    const arrived = (nudges ?? []).filter(({ unseen, rings }) => unseen && !rings);
    engine.nudges.markSeen(arrived.map(({ id }) => id)).catch(reportError);
  }, [engine, looking, covered, following, nudges]);

  function notice(): boolean {
    attend();
    return false;
  }

  return {
    onStartShouldSetResponderCapture: notice,
    ...(Platform.OS === 'web' && { onKeyDownCapture: notice, onWheel: notice }),
  };
}
