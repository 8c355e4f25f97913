import type { Feature } from '../../feature.ts';
import { createDownload, createUpload } from './calls.ts';
import { mediaJobs, queueUserMedia } from './jobs.ts';
import { mediaRoutes } from './routes.ts';

export const media: Feature = {
  calls: { create_upload: createUpload, create_download: createDownload },
  routes: mediaRoutes,
  jobs: mediaJobs,
  onUserDeleted: queueUserMedia,
};
