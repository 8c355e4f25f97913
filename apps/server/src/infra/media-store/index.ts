import { join } from 'node:path';
import type { Config } from '../../config.ts';
import { createDiskStore } from './disk.ts';
import type { MediaStore } from './store.ts';

export async function openMediaStore(config: Config): Promise<MediaStore> {
  return createDiskStore(join(config.dataDir, 'media'));
}
