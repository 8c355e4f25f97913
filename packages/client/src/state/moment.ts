/** The time that a view is made for. */
export interface Moment {
  now: number;
  /** Asking about a time to come also has the views made again when it comes. */
  hasPassed(time: number): boolean;
}
