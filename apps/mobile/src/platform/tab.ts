/** Why the engine cannot open here. Only a browser has such reasons. */
export type Obstacle = 'other_tab' | 'insecure_origin';

export function useObstacle(): Obstacle | null {
  return null;
}

export function takeOver(): void {}

/** Where trying to open again takes more than another call. */
export const startAfresh: (() => void) | undefined = undefined;
