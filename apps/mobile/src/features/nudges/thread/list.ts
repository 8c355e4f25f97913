import type { ReactElement, Ref } from 'react';
import type { Row } from './rows';

export interface ThreadListHandle {
  scrollToEnd(): void;
}

export interface ThreadListProps {
  /** Oldest first. The list starts at the last. */
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  label: string;
  /** Stays at the end when rows change. Otherwise what is on the screen stays in place. */
  following: boolean;
  onAtEndChange: (atEnd: boolean) => void;
  onNearStart: () => void;
  onNearEnd: () => void;
  ref: Ref<ThreadListHandle>;
}

/** Within this many points of the end, the person counts as being there. */
export const AT_END = 48;
