import { checkConvergence } from './convergence.ts';
import { Invariants } from './invariants.ts';
import { Scene } from './scene.ts';
import { takeStep } from './steps/index.ts';

export interface Run {
  seed: number;
  steps: number;
  /** Breaks the product on purpose, to show that the checks notice. */
  sabotage?(scene: Scene): Promise<void>;
}

/** Resolves to counts of what the run did. A failure names its seed and lists its steps. */
export async function simulate({ seed, steps, sabotage }: Run): Promise<Invariants['counts']> {
  const scene = await Scene.open(seed);
  const invariants = new Invariants(scene);
  const story: string[] = [];
  try {
    await sabotage?.(scene);
    while (story.length < steps) {
      story.push(`${story.length + 1}. ${await takeStep(scene)}`);
      await scene.world.settle();
      await invariants.check();
    }
    story.push('All faults end.');
    await checkConvergence(scene, invariants);
    return invariants.counts;
  } catch (error) {
    throw new Error(`Seed ${seed} failed: ${error instanceof Error ? error.message : error}\n${story.join('\n')}`, {
      cause: error,
    });
  } finally {
    await scene.world.close();
  }
}
