export { type Config, readConfig, settings } from './config.ts';
export type { Context, Overrides } from './context.ts';
export { setSuspended } from './features/account/index.ts';
export type { Clock } from './infra/clock.ts';
export { PrivatePostgresError } from './infra/private-postgres/index.ts';
export type { PushGateway, PushOutcome, PushTarget } from './infra/push/gateway.ts';
export { StartupError } from './infra/startup-error.ts';
export { type RunningServer, type ServerOptions, startServer } from './server.ts';
export { version } from './version.ts';
