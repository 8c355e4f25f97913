import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';

export const ROUNDED_FACE = 'Nunito_800ExtraBold';

/** True once the font has loaded or failed: the system face is better than no pager. */
export function useRoundedFace(): boolean {
  const [loaded, error] = useFonts({ [ROUNDED_FACE]: Nunito_800ExtraBold });
  return loaded || error !== null;
}
