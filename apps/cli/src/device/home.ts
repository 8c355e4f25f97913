import { resolve } from 'node:path';
import envPaths from 'env-paths';

/** The folder of this device's keys and cache. */
export const homeFolder = (): string =>
  resolve(process.env.NUDGE_HOME || envPaths('urgent-nudge', { suffix: '' }).config);
