import { timings } from '@nudge/protocol';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { reportError } from '@/platform/errors';
import { LOCATION_TASK, reportPosition } from '@/platform/location';
import { getEngine } from './engine';

let syncedAt = Number.NEGATIVE_INFINITY;

async function takePositions(positions: readonly LocationObject[]): Promise<void> {
  const engine = await getEngine();
  // Without a screen nothing else connects, which is what resumes the tracking of an active SOS and ends any other.
  engine.connect();
  const newest = positions.at(-1);
  if (newest) reportPosition(newest);

  // Timers stop in the background, so the positions drive the pings and retries. iOS reports one each second.
  if (AppState.currentState === 'active' || performance.now() - syncedAt < timings.sosRetry) return;
  syncedAt = performance.now();
  await engine.sync();
  await engine.idle();
}

defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, ({ data }) =>
  takePositions(data?.locations ?? []).catch(reportError),
);
