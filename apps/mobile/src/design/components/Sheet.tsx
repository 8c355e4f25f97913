import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locale';
import { nativeDriver, useReducedMotion } from '../environment/motion';
import { useWide } from '../environment/useWide';
import { useTheme } from '../ThemeProvider';
import { radius, size, space, spring } from '../tokens';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Rises from the bottom of a phone; a centred dialog on a wide screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { colors, shadow } = useTheme();
  const wide = useWide();
  const still = useReducedMotion();
  const insets = useSafeAreaInsets();
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.spring(shown, { ...spring, toValue: 1, overshootClamping: true, useNativeDriver: nativeDriver }).start();
  }, [shown]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [still ? 0 : wide ? 16 : 160, 0] });
  return (
    <Layer label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + space.xl }, wide && styles.wideStage]}
      >
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: shown }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            wide ? styles.dialog : { paddingBottom: insets.bottom },
            { backgroundColor: colors.canvas, boxShadow: shadow, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading" heading={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('Close')} onPress={onClose} />
          </View>
          <ScrollArea
            focusable={Boolean(footer)}
            hasHeader
            hasFooter={Boolean(footer)}
            contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
          >
            {children}
          </ScrollArea>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { maxWidth: 460, marginBottom: space.xl, borderRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.gutter,
    paddingEnd: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  aboveFooter: { paddingBottom: space.md },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
});
