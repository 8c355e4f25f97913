import { Component, createRef, type ReactElement, useImperativeHandle, useRef } from 'react';
import { AT_END, type ThreadListProps } from './list';

interface Anchor {
  row: Element;
  top: number;
}

/** How close to an edge, in pixels, the next page is asked for. */
const NEAR = 600;

// A reversed column starts at its end and stays there with no script, and the rows inside it keep their reading order.
const scrollerStyle = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
} as const;

/** A class, because only that can measure the page just before React changes it. */
class AnchoredList extends Component<Omit<ThreadListProps, 'ref'>> {
  readonly scroller = createRef<HTMLDivElement>();

  override componentDidMount(): void {
    // After the first paint, which should not wait for a measurement.
    requestAnimationFrame(this.reportPosition);
  }

  override getSnapshotBeforeUpdate(previous: ThreadListProps): Anchor[] {
    const scroller = this.scroller.current;
    if (!scroller || previous.rows === this.props.rows || (previous.following && this.props.following)) return [];
    const view = scroller.getBoundingClientRect();
    return [...scroller.querySelectorAll('[data-row]')].flatMap((row) => {
      const { top, bottom } = row.getBoundingClientRect();
      return bottom > view.top && top < view.bottom ? [{ row, top }] : [];
    });
  }

  override componentDidUpdate(previous: ThreadListProps, _state: unknown, anchors: Anchor[]): void {
    const scroller = this.scroller.current;
    if (!scroller || previous.rows === this.props.rows) return;
    const anchor = anchors.find(({ row }) => row.isConnected);
    if (anchor) scroller.scrollTop += anchor.row.getBoundingClientRect().top - anchor.top;
    this.reportPosition();
  }

  readonly reportPosition = (): void => {
    const scroller = this.scroller.current;
    if (!scroller?.clientHeight) return;
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    const fromEnd = -scrollTop;
    const fromStart = scrollHeight - clientHeight - fromEnd;
    this.props.onAtEndChange(fromEnd <= AT_END);
    if (fromStart < NEAR) this.props.onNearStart();
    else if (fromEnd < NEAR) this.props.onNearEnd();
  };

  override render(): ReactElement {
    const { rows, renderRow, label, following } = this.props;
    return (
      <div
        ref={this.scroller}
        role="log"
        aria-label={label}
        aria-live={following ? 'polite' : 'off'}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard can scroll only what it can focus
        tabIndex={0}
        data-focus-ring="inset"
        onScroll={this.reportPosition}
        style={scrollerStyle}
      >
        <div>
          {rows.map((row) => (
            <div key={row.key} data-row>
              {renderRow(row)}
            </div>
          ))}
        </div>
      </div>
    );
  }
}

export function ThreadList({ ref, ...props }: ThreadListProps): ReactElement {
  const list = useRef<AnchoredList>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scroller.current?.scrollTo(0, 0) }));
  return <AnchoredList ref={list} {...props} />;
}
