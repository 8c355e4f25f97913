import { type ReactElement, useRef, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useTheme } from '../ThemeProvider';

interface Props extends ScrollViewProps {
  /** Which edges have something fixed beyond them. */
  hasHeader: boolean;
  hasFooter: boolean;
  /** `false` where it holds the dialog's own controls. */
  focusable?: boolean;
}

/** Draws a line where content passes under a header or a footer, which also says that there is more. */
export function ScrollArea({ hasHeader, hasFooter, focusable = true, ...props }: Props): ReactElement {
  const line = { backgroundColor: useTheme().colors.divider };
  const extent = useRef({ offset: 0, view: 0, content: 0 });
  const [moreAbove, setMoreAbove] = useState(false);
  const [moreBelow, setMoreBelow] = useState(false);

  function note(change: Partial<typeof extent.current>): void {
    const { offset, view, content } = Object.assign(extent.current, change);
    setMoreAbove(offset > 1);
    setMoreBelow(view > 0 && offset + view < content - 1);
  }

  return (
    <>
      <View style={[styles.edge, hasHeader && moreAbove && line]} />
      <ScrollView
        // A keyboard can scroll only what it can focus.
        {...(Platform.OS === 'web' && focusable && { tabIndex: 0, dataSet: { focusRing: 'inset' } })}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => note({ view: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => note({ content })}
        {...props}
      />
      <View style={[styles.edge, hasFooter && moreBelow && line]} />
    </>
  );
}

const styles = StyleSheet.create({ edge: { height: 1 } });
