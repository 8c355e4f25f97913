import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { Image, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Layer, space, useTheme } from '@/design';
import { t } from '@/locale';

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
  const scale = Math.min(view.width / width, view.height / height) * (zoomed ? ZOOM : 1);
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
        <ScrollView maximumZoomScale={ZOOM} contentContainerStyle={styles.grow}>
          <ScrollView horizontal {...focusable} contentContainerStyle={[styles.grow, styles.centre]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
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
