export { systemClock } from './clock.ts';
export { nodeNetwork } from './network.ts';
export { type NodePorts, openNodePorts } from './ports.ts';
export { secretsInFile } from './private-files.ts';
