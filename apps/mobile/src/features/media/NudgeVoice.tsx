import type { ReactElement } from 'react';
import type { ColorRole } from '@/design';
import { useEngine, useEngineState } from '@/engine';
import { VoicePlayer } from './VoicePlayer';

interface Props {
  nudgeId: string;
  durationMs: number;
  pen: ColorRole;
}

export function NudgeVoice({ nudgeId, ...player }: Props): ReactElement {
  const engine = useEngine();
  const uploaded = useEngineState((state) => state.uploads[nudgeId]);
  return <VoicePlayer {...player} load={() => engine.nudges.media(nudgeId)} uploaded={uploaded} />;
}
