import { DEFAULT_SOS_MESSAGE } from '@nudge/protocol';
import { useEngineState } from '@/engine';
import { t as translateProtocolSentence } from '@/locale';

export function useSosPreset(): string {
  return useEngineState((state) => state.me?.sosPreset) || translateProtocolSentence(DEFAULT_SOS_MESSAGE);
}
