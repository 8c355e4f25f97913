import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { AT_END, type ThreadListProps } from './list';
import type { Row } from './rows';

export function ThreadList({ rows, renderRow, label, following, ref, ...on }: ThreadListProps): ReactElement {
  const list = useRef<FlatList<Row>>(null);
  const newestFirst = useMemo(() => [...rows].reverse(), [rows]);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToOffset({ offset: 0, animated: false }) }));
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: following ? AT_END : null }}
      onScroll={({ nativeEvent }) => on.onAtEndChange(nativeEvent.contentOffset.y <= AT_END)}
      scrollEventThrottle={50}
      // Upside down, the list's end is the thread's start.
      onEndReached={on.onNearStart}
      onEndReachedThreshold={1}
      onStartReached={on.onNearEnd}
      onStartReachedThreshold={1}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
