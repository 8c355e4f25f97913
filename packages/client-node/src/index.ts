export { systemClock } from './clock.ts';
export { connectWebSocket, nodeNetwork } from './network.ts';
export { type NodePorts, openNodePorts } from './ports.ts';
export { secretsInFile } from './private-files.ts';
