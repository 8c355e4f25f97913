import type { ReactElement } from 'react';
import { useEngineState } from '@/engine';
import { RunningTimer } from './RunningTimer';
import { SetTimer } from './SetTimer';

export function CheckInScreen(): ReactElement {
  const checkIn = useEngineState((state) => state.checkIn);
  return checkIn ? <RunningTimer checkIn={checkIn} /> : <SetTimer />;
}
