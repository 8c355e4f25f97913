import { type Device, type DeviceOptions, startWorld, type World } from '@nudge/testkit';

/** Ana sends and Ben receives, on a device with the given options. */
export async function pair(options?: DeviceOptions): Promise<{ world: World; ana: Device; ben: Device }> {
  const world = await startWorld();
  const ana = await world.person('Ana');
  const ben = await world.person('Ben', options);
  await world.connect(ana, ben);
  return { world, ana, ben };
}

/** Cleo is Ana's emergency contact, and Dev is in her circle. */
export async function circle(
  options?: DeviceOptions,
): Promise<{ world: World; ana: Device; cleo: Device; dev: Device }> {
  const world = await startWorld();
  const ana = await world.person('Ana', options);
  const cleo = await world.person('Cleo');
  const dev = await world.person('Dev');
  await world.connect(ana, cleo, dev);
  await ana.engine.circle.update(cleo.userId, { isEmergency: true });
  await world.settle();
  return { world, ana, cleo, dev };
}

export async function texts(device: Device, other: Device): Promise<string[]> {
  return (await device.thread(other)).map(({ content }) => content.text);
}
