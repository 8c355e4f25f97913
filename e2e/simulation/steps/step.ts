import type { Device } from '@nudge/testkit';
import type { Scene } from '../scene.ts';

/** Does one thing and says what, or returns nothing when it does not apply. */
export type Step = (scene: Scene, device: Device) => Promise<string | undefined>;

/** Steps, each with how often it is drawn. */
export type Weighted = [weight: number, step: Step][];
