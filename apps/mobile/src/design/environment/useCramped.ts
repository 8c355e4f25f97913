import { useWindowDimensions } from 'react-native';
import { useFontScale } from './typography';

const ROOMY_FROM = 450;

/** The window holds few lines: large text on a small phone, or a phone on its side. */
export function useCramped(): boolean {
  return useWindowDimensions().height / useFontScale() < ROOMY_FROM;
}
