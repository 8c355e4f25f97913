import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's list mounts only the rows near the screen. */
export function useNearView(_view: RefObject<View | null>): boolean {
  return true;
}
