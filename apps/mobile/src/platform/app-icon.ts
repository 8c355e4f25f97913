import type { Cancel, Engine, EngineState } from '@nudge/client';
import { SECOND, themes } from '@nudge/protocol';
import { AppState, Platform } from 'react-native';
import { ringing } from '../../modules/ringing';
import { clock } from './clock';
import { reportError } from './errors';
import { follow } from './follow';
import { isInFront, onFrontChange } from './front';

/** iOS announces each change with an alert, so the icon waits until the person has settled on a theme. */
const SETTLE_MS = 2 * SECOND;

function isBusy({ rings, ownSos, incomingSos }: EngineState): boolean {
  return rings.length > 0 || ownSos !== null || incomingSos.some(({ phase }) => phase === 'active');
}

/** The icon follows the theme, but never during an SOS or a ring. */
export function startAppIcon(engine: Engine): Cancel {
  function show(): void {
    const state = engine.getState();
    if (state.me && !isBusy(state)) ringing.setIcon(state.me.theme, themes).catch(reportError);
  }

  // Android may close the app to change its icon, so there it waits until the person has left.
  if (Platform.OS === 'android') return onFrontChange(() => AppState.currentState === 'background' && show());

  let cancelWait: Cancel | undefined;
  async function showSoon(): Promise<void> {
    cancelWait?.();
    cancelWait = clock.after(SETTLE_MS, () => isInFront() && show());
  }
  const stops = [follow(engine, (state) => [state.me?.theme, isBusy(state)], showSoon), onFrontChange(showSoon)];
  return () => {
    cancelWait?.();
    for (const stop of stops) stop();
  };
}
