import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/design';

const TALL = 760;

/** False on a small phone and with large text, where Home keeps to what is needed. */
export function useTall(): boolean {
  return useWindowDimensions().height / useFontScale() >= TALL;
}
