import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { Image, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Layer, space, useTheme } from '@/design';
import { direction, t } from '@/locale';

interface Props {
  uri: string;
  width: number;
  height: number;
  label: string;
  onClose: () => void;
}

const ZOOM = 2.5;
// A keyboard can scroll only what it can focus.
const focusable = Platform.OS === 'web' && ({ tabIndex: 0, dataSet: { focusRing: 'inset' } } as const);

export function PhotoViewer({ uri, width, height, label, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const view = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const sides = [view.width / width, view.height / height];
  const whole = Math.min(...sides);
  // A panorama needs more than the usual zoom to fill the screen, or to show all of its pixels.
  const scale = zoomed ? Math.max(whole * ZOOM, Math.min(1, Math.max(...sides))) : whole;

  function showMiddle(): void {
    const x = Math.max(0, (width * scale - view.width) / 2);
    // A browser counts from the start of the line, which is on the right in some languages.
    across.current?.scrollTo({ x: Platform.OS === 'web' && direction === 'rtl' ? -x : x, animated: false });
    down.current?.scrollTo({ y: Math.max(0, (height * scale - view.height) / 2), animated: false });
  }

  return (
    <Layer label={label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.tools, { top: insets.top + space.md }]}>
          <IconButton icon="close" label={t('Close')} variant="surface" onPress={onClose} />
          <IconButton
            icon={zoomed ? 'zoom-out' : 'zoom-in'}
            label={zoomed ? t('Zoom out') : t('Zoom in')}
            variant="surface"
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
        <ScrollView ref={down} maximumZoomScale={ZOOM} contentContainerStyle={styles.grow}>
          <ScrollView ref={across} horizontal {...focusable} contentContainerStyle={[styles.grow, styles.centre]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              onLayout={showMiddle}
              style={{ width: Math.floor(width * scale), height: Math.floor(height * scale) }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  tools: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
