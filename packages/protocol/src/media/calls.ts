import * as z from 'zod';
import { limits } from '../limits.ts';
import { type Call, id } from '../wire.ts';

/** A path and query on this server, signed and valid for 10 minutes. */
const signedUrl = z.string().startsWith('/v1/');

export const mediaCalls = {
  create_upload: {
    summary: 'Where to PUT an encrypted blob, once. The url is null when the server already has it whole.',
    auth: 'device',
    input: z.object({ mediaId: id, recipientId: id, bytes: z.int().positive().max(limits.mediaBytes) }),
    output: z.object({ url: signedUrl.nullable() }),
    errors: ['not_connected', 'quota_exceeded', 'conflict'],
  },
  create_download: {
    summary: 'Where to GET the encrypted blob of a nudge that you sent or received.',
    auth: 'device',
    input: z.object({ mediaId: id }),
    output: z.object({ url: signedUrl }),
    errors: ['not_found'],
  },
} as const satisfies Record<string, Call>;
