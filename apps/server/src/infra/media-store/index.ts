import { join } from 'node:path';
import type { Config } from '../../config.ts';
import { createDiskStore } from './disk.ts';
import type { MediaStore } from './store.ts';

export async function openMediaStore(config: Config): Promise<MediaStore> {
  const { s3Url: url, s3Region: region, s3AccessKeyId: accessKeyId, s3SecretAccessKey: secretAccessKey } = config;
  if (!url || !accessKeyId || !secretAccessKey) return createDiskStore(join(config.dataDir, 'media'));
  const { createS3Store } = await import('./s3.ts');
  return createS3Store({ url, region, accessKeyId, secretAccessKey });
}
