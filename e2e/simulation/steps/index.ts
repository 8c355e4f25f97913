import type { Scene } from '../scene.ts';
import { failing } from './devices.ts';
import { alerting, consenting, nudging } from './people.ts';
import type { Step } from './step.ts';

const STEPS = [...nudging, ...consenting, ...alerting, ...failing].flatMap(([weight, step]) =>
  Array<Step>(weight).fill(step),
);

/** One random thing that a person, a network, a phone or the server does. */
export async function takeStep(scene: Scene): Promise<string> {
  const { dice, world } = scene;
  if (!scene.isServerUp && dice.chance(25)) {
    await world.startServer();
    scene.isServerUp = true;
    return 'the server starts';
  }
  for (;;) {
    const device = dice.pick(scene.usable);
    if (!device)
      await Promise.all(world.devices.filter(({ isRunning }) => !isRunning).map((stopped) => stopped.start()));
    const done = device && (await dice.pick(STEPS)?.(scene, device));
    if (done) return `${device.name}#${world.devices.indexOf(device)} ${done}`;
  }
}
