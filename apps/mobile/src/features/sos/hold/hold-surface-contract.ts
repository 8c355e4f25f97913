import type { ReactNode } from 'react';

export interface HoldSurfaceProps {
  label: string;
  /** Tells a screen reader what activating it does. */
  hint: string;
  onHoldStart: () => void;
  onHoldEnd: () => void;
  /** A keyboard, switch or screen reader pressed it: these cannot hold. */
  onActivate: () => void;
  children: ReactNode;
}
