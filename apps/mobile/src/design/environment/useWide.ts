import { useWindowDimensions } from 'react-native';
import { size } from '../tokens';

export function useWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
