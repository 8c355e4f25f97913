import type { Position } from '@nudge/protocol';

/** Where no map can be used, the component draws nothing: the position is always shown as text too. */
export interface MapProps {
  position: Position;
  /** The position is old or final, so its pin is grey. */
  faded: boolean;
  height: number;
}

/** The metres across that a map first shows: a few streets, or all of a vague position. */
export const spanOf = ({ accuracyM }: Position): number => Math.max(240, 3 * (accuracyM ?? 0));
