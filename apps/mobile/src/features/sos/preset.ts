import { useEngineState } from '@/engine';
import { t } from '@/locale';

export function useSosPreset(): string {
  return useEngineState((state) => state.me?.sosPreset) || t('I need help. Please call me or come to me.');
}
