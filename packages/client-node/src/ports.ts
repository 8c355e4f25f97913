import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Ports } from '@nudge/client';
import sodium from 'libsodium-wrappers';
import { systemClock } from './clock.ts';
import { openDatabase } from './database.ts';
import { nodeNetwork } from './network.ts';
import { filesInFolder, PRIVATE_FOLDER, secretsInFile } from './private-files.ts';

export interface NodePorts {
  /** Location, alerts and the handling of errors are up to the program. */
  ports: Omit<Ports, 'location' | 'alerts' | 'onError'>;
  /** Call it after the engine has closed. */
  close(): void;
}

/** The ports of the device whose keys and cache are in the folder `home`. Several processes may open one at once. */
export async function openNodePorts(home: string): Promise<NodePorts> {
  await mkdir(home, { recursive: true, mode: PRIVATE_FOLDER });
  await sodium.ready;
  const database = await openDatabase(join(home, 'cache.sqlite'));
  return {
    ports: {
      clock: systemClock,
      network: nodeNetwork,
      sql: database.sql,
      sodium,
      secrets: secretsInFile(join(home, 'keys.json')),
      files: filesInFolder(join(home, 'media')),
    },
    close: database.close,
  };
}
