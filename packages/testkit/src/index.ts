export { RecordedAlerts, type RecordedRing } from './fakes/alerts.ts';
export { FakeLocation, type Place } from './fakes/location.ts';
export type { Fault, FaultyNetwork, Traffic } from './fakes/network/index.ts';
export type { Device, DeviceOptions } from './world/device.ts';
export { type Evidence, findLeaks, readFolder } from './world/leaks.ts';
export { startWorld } from './world/start-world.ts';
export { until } from './world/until.ts';
export { World } from './world/world.ts';
