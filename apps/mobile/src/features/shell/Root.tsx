import type { Engine } from '@nudge/client';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { type ThemeName, ThemeProvider, themeNamed } from '@/design';
import { EngineProvider, getEngine, usePreference } from '@/engine';
import { reportError } from '@/platform/errors';
import { startAfresh, useObstacle } from '@/platform/tab';
import { Frame } from './Frame';
import { CannotOpenScreen, ObstacleScreen, OpeningScreen } from './obstacles';

void preventAutoHideAsync();
// The store opens while React draws. `Root` reports a failure.
getEngine().catch(() => {});

type Opening = { engine: Engine } | 'opening' | 'failed';

function useOpening(): [Opening, retry: () => void] {
  const [opening, setOpening] = useState<Opening>('opening');
  useEffect(() => {
    if (opening !== 'opening') return;
    getEngine().then(
      (engine) => {
        setOpening({ engine });
        // The socket opens while Home is drawn.
        engine.connect();
      },
      (error: unknown) => {
        reportError(error);
        setOpening('failed');
      },
    );
  }, [opening]);
  return [opening, () => setOpening('opening')];
}

/** The account's theme, which is remembered for the moments before the engine opens. */
function useAccountTheme(engine: Engine | undefined): ThemeName {
  const [remembered, remember] = usePreference('theme');
  useEffect(() => {
    const update = (): void => remember(engine?.getState().me?.theme ?? null);
    if (engine) update();
    return engine?.subscribe(update);
  }, [engine, remember]);
  return themeNamed(remembered);
}

export function Root(): ReactElement {
  const [opening, retry] = useOpening();
  const obstacle = useObstacle();
  const engine = typeof opening === 'object' ? opening.engine : undefined;
  const settled = opening !== 'opening';
  useEffect(() => {
    if (settled) void hideAsync();
  }, [settled]);

  return (
    <ThemeProvider theme={useAccountTheme(engine)}>
      {obstacle && <ObstacleScreen obstacle={obstacle} />}
      {!obstacle && !settled && <OpeningScreen />}
      {opening === 'failed' && <CannotOpenScreen onRetry={startAfresh ?? retry} />}
      {engine && (
        <EngineProvider value={engine}>
          <Frame />
        </EngineProvider>
      )}
    </ThemeProvider>
  );
}
