import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWide } from '../environment/useWide';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';
import { size, space } from '../tokens';
import { BackButton } from './BackButton';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** The title is someone's name. */
  userTitle?: boolean;
  /** Draws no header: the content must then hold a `<Text heading={1}>`. */
  hideHeader?: boolean;
  /** `true` goes back, or to Home when the screen was opened by a link. */
  back?: boolean | (() => void);
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action or a composer. */
  footer?: ReactNode;
  /** `false` for content that scrolls by itself, which also gets no padding. */
  scroll?: boolean;
  /** How far the content spreads in a wide window. */
  width?: 'column' | 'columns' | 'full';
  /** In a wide window, where no thumb has to reach it, the footer then follows the content. */
  form?: boolean;
  /** Of two screens side by side, one is the navigation. One in a Layer is a region. */
  landmark?: 'main' | 'navigation' | 'region';
  background?: ColorRole;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  subtitle,
  userTitle,
  hideHeader,
  back,
  leading,
  actions,
  footer,
  scroll = true,
  width = 'column',
  form,
  landmark = 'main',
  background = 'canvas',
  contentStyle,
  children,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const wide = useWide();
  const column = width !== 'full' && [styles.column, { maxWidth: size[width] }];
  return (
    <SafeAreaView
      role={landmark}
      aria-label={Platform.OS === 'web' ? title : undefined}
      testID={testID}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!hideHeader && (
          <View style={[styles.header, column, Boolean(back) && styles.headerWithBack]}>
            {back && <BackButton onPress={back === true ? undefined : back} />}
            {leading}
            <View style={styles.titles}>
              <Text
                variant={back || leading ? 'heading' : 'title'}
                heading={1}
                userText={userTitle}
                align="start"
                numberOfLines={userTitle ? 1 : undefined}
              >
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="inkMuted">
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollArea
            style={form && wide && styles.hug}
            hasHeader={!hideHeader}
            hasFooter={Boolean(footer)}
            contentContainerStyle={[styles.content, column, contentStyle]}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fill, column, contentStyle]}>{children}</View>
        )}
        {Boolean(footer) && <View style={[styles.footer, column]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hug: { flexGrow: 0 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.gutter,
    paddingEnd: space.md,
    paddingVertical: space.sm,
  },
  headerWithBack: { paddingStart: space.sm },
  titles: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
