import { resolve } from 'node:path';
import envPaths from 'env-paths';

const platformFolders = envPaths('urgent-nudge', { suffix: '' });

/** The folder of this device's keys and cache. */
export const homeFolder = (): string => resolve(process.env.NUDGE_HOME || platformFolders.config);

/** For compiled code. Node's own choice is under the temporary folder, where other users can write. */
export const cacheFolder = (): string => platformFolders.cache;
