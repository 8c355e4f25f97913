import { Readable } from 'node:stream';
import type { ReadableStream as NodeStream } from 'node:stream/web';
import { MINUTE, SECOND } from '@nudge/protocol';
import { AwsClient } from 'aws4fetch';
import type { BlobAddress, MediaStore } from './store.ts';

export interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const REPLY_TIMEOUT = 30 * SECOND;
/** A blob moves at the pace of the phone at the other end. */
const TRANSFER_TIMEOUT = 10 * MINUTE;
const ALREADY_THERE = 412;
const KEY = /<Key>(media\/[\da-f-]+\/[\da-f-]+)<\/Key>/g;

export class BucketError extends Error {
  /** The store's own word, such as NoSuchBucket. */
  readonly code: string;

  constructor(code: string) {
    super(`The bucket answered ${code}`);
    this.code = code;
  }
}

const keyOf = ({ ownerId, mediaId }: BlobAddress): string => `media/${ownerId}/${mediaId}`;

/** The reply's text. Any failure but the one named is thrown. */
async function expectSuccess(response: Response, tolerated?: string | number): Promise<string> {
  const text = await response.text();
  const code = /<Code>(\w{1,60})<\/Code>/.exec(text)?.[1];
  if (response.ok || (tolerated && [code, response.status].includes(tolerated))) return text;
  throw new BucketError(code ?? String(response.status));
}

export function createS3Store({ url: bucketUrl, ...credentials }: Bucket): MediaStore {
  const signer = new AwsClient({ ...credentials, service: 's3' });

  async function request(method: string, path: string, options: RequestInit = {}): Promise<Response> {
    const { url, headers } = await signer.sign(`${bucketUrl.replace(/\/+$/, '')}/${path}`, {
      method,
      headers: options.headers,
    });
    // With any other choice, fetch keeps a copy of the body in case of a redirect.
    const noCopy = { redirect: 'error', window: null } as const;
    return fetch(url, { signal: AbortSignal.timeout(REPLY_TIMEOUT), ...options, ...noCopy, method, headers });
  }

  async function removeKey(key: string): Promise<void> {
    await expectSuccess(await request('DELETE', key), 'NoSuchKey');
  }

  return {
    async write(address: BlobAddress, source: AsyncIterable<Uint8Array>, bytes: number): Promise<void> {
      let sourceError: unknown;
      const body = Readable.from(source, { objectMode: false }).on('error', (error) => {
        sourceError = error;
      });
      const headers = {
        'content-length': String(bytes),
        'content-type': 'application/octet-stream',
        'if-none-match': '*',
      };
      const upload = { headers, body, duplex: 'half', signal: AbortSignal.timeout(TRANSFER_TIMEOUT) };
      try {
        await expectSuccess(await request('PUT', keyOf(address), upload as unknown as RequestInit), ALREADY_THERE);
      } catch (error) {
        throw sourceError ?? error;
      } finally {
        body.destroy();
      }
    },
    async read(address: BlobAddress): Promise<Readable | null> {
      const response = await request('GET', keyOf(address), { signal: AbortSignal.timeout(TRANSFER_TIMEOUT) });
      if (response.ok) return Readable.fromWeb(response.body as NodeStream);
      await expectSuccess(response, 'NoSuchKey');
      return null;
    },
    remove: (address) => removeKey(keyOf(address)),
    async removeOwner(ownerId: string): Promise<void> {
      const query = new URLSearchParams({ 'list-type': '2', 'max-keys': '50', prefix: `media/${ownerId}/` });
      for (;;) {
        const listing = await expectSuccess(await request('GET', `?${query}`));
        const keys = [...listing.matchAll(KEY)].map(([, key = '']) => key);
        if (keys.length === 0) return;
        await Promise.all(keys.map(removeKey));
      }
    },
    // A bucket keeps nothing of a PUT that did not finish.
    tidy: async () => {},
  };
}
