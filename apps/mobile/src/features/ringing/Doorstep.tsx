import type { Mascot as MascotKind } from '@nudge/protocol';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Mascot,
  type MascotPose,
  radius,
  size,
  space,
  ThemeScope,
  useFontScale,
  useLargeText,
  useTheme,
} from '@/design';

interface Props {
  mascot: MascotKind;
  pose: MascotPose;
  above?: ReactNode;
  /** Stays in view, however long the words are. */
  actions: ReactNode;
  /** Many words leave less room for the mascot. */
  wordy?: boolean;
  onTouch?: () => void;
  children: ReactNode;
  testID: string;
}

const SMALLEST_SCENE = 100;
const LARGEST_SCENE = 300;

/** The amber screen with a mascot at the door. Amber is the same in every theme, so what stands on it is too. */
export function Doorstep({ mascot, pose, above, actions, wordy, onTouch, children, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const share = (wordy ? 0.18 : height < 700 ? 0.27 : 0.34) / useFontScale();
  const scene = Math.round(Math.min(LARGEST_SCENE, height * share));

  const crowded = useLargeText() && scene < SMALLEST_SCENE;

  function noticeTouch(): boolean {
    onTouch?.();
    return false;
  }

  return (
    <View
      testID={testID}
      onStartShouldSetResponderCapture={noticeTouch}
      style={[styles.fill, { backgroundColor: colors.urgent, paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="dark" />
      <ScrollView
        {...(Platform.OS === 'web' && { tabIndex: 0, dataSet: { focusRing: 'inset' } })}
        contentContainerStyle={[styles.column, styles.content]}
      >
        <ThemeScope theme="mono">{above}</ThemeScope>
        {!crowded && (
          <View>
            <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.paper }]} />
            <View style={{ padding: scene / 12 }}>
              <Mascot kind={mascot} pose={pose} door size={scene - scene / 6} />
            </View>
          </View>
        )}
        <ThemeScope theme="mono">{children}</ThemeScope>
      </ScrollView>
      <View style={[styles.column, styles.actions]}>
        <ThemeScope theme="mono">{actions}</ThemeScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, paddingVertical: space.lg },
  halo: { borderRadius: radius.pill, opacity: 0.4 },
  actions: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
});
