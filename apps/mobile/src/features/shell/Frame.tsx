import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, useTheme, useWide } from '@/design';
import { useEngine, useEngineState } from '@/engine';
import { CircleScreen } from '@/features/circle';
import { RingBar, RingOverlay } from '@/features/ringing';
import { SosBar } from '@/features/sos';
import { notePresence } from '@/platform/person-present';
import { Boundary } from './Boundary';
import { BrowserPage } from './BrowserPage';
import { NoticeCards } from './NoticeCards';
import { CrashedScreen } from './obstacles';
import { PlainRing } from './PlainRing';
import { Routes } from './Routes';
import { startServices } from './services';

/** Clears the status bar whenever it holds something. */
function Pinned({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const [isEmpty, setEmpty] = useState(true);
  return (
    <View style={{ paddingTop: isEmpty ? 0 : top, paddingHorizontal: Math.max(left, right) }}>
      <View onLayout={({ nativeEvent }) => setEmpty(nativeEvent.layout.height === 0)}>{children}</View>
    </View>
  );
}

export function Frame(): ReactElement {
  const engine = useEngine();
  const { colors } = useTheme();
  const wide = useWide();
  const signedIn = useEngineState((state) => state.session === 'signed_in');
  useEffect(() => startServices(engine), [engine]);

  return (
    <View style={styles.fill} onTouchStart={notePresence}>
      <Pinned>
        <Boundary>{signedIn && <SosBar />}</Boundary>
        <Boundary>{signedIn && <RingBar />}</Boundary>
      </Pinned>
      {/* Its own provider, so that screens below the bar leave no second gap for the status bar. */}
      <SafeAreaProvider>
        <View style={styles.panes}>
          {wide && signedIn && (
            <View style={[styles.side, { borderColor: colors.accentSoft }]}>
              <Boundary fallback={(retry) => <CrashedScreen onRetry={retry} />}>
                <CircleScreen />
              </Boundary>
            </View>
          )}
          <View style={styles.fill}>
            <Routes />
            <Boundary>
              <NoticeCards />
            </Boundary>
          </View>
        </View>
      </SafeAreaProvider>
      <Boundary fallback={(retry) => <PlainRing onQuiet={retry} />}>
        <RingOverlay />
      </Boundary>
      <BrowserPage />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: size.sidebar, borderEndWidth: 1 },
});
