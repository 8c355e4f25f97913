import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { limits } from '@nudge/protocol';
import type { BlobAddress, MediaStore } from '@nudge/server';
import { expect, test } from 'vitest';

const CHUNK_BYTES = 65_536;

async function* chunksOf(bytes: Buffer, failure?: Error): AsyncGenerator<Uint8Array> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
  if (failure) throw failure;
}

const newAddress = (ownerId: string = randomUUID()): BlobAddress => ({ ownerId, mediaId: randomUUID() });

/** What every MediaStore has to do. */
export function mediaStoreContract(store: MediaStore): void {
  const write = (address: BlobAddress, bytes: Buffer): Promise<void> =>
    store.write(address, chunksOf(bytes), bytes.length);
  async function read(address: BlobAddress): Promise<Buffer | null> {
    const blob = await store.read(address);
    return blob && buffer(blob);
  }

  test.each([1, limits.mediaBytes])('a blob of %i bytes comes back as it was written', async (size) => {
    const [address, bytes] = [newAddress(), randomBytes(size)];
    expect(await read(address)).toBeNull();
    await write(address, bytes);
    expect((await read(address))?.equals(bytes)).toBe(true);
  });

  test('a blob is written once', async () => {
    const [address, first] = [newAddress(), randomBytes(100)];
    await write(address, first);
    await write(address, randomBytes(100));
    expect(await read(address)).toEqual(first);
  });

  test('a write that breaks off leaves nothing, and can be made again', async () => {
    const [address, bytes, failure] = [newAddress(), randomBytes(500_000), new Error('The phone went away')];
    await expect(store.write(address, chunksOf(bytes.subarray(1), failure), bytes.length)).rejects.toBe(failure);
    expect(await read(address)).toBeNull();
    await write(address, bytes);
    expect((await read(address))?.equals(bytes)).toBe(true);
  });

  test('a blob cannot be read before it is whole, and tidying spares it', async () => {
    const [address, half] = [newAddress(), randomBytes(200_000)];
    let midway: Buffer | null | undefined;
    async function* halves(): AsyncGenerator<Uint8Array> {
      yield half;
      await store.tidy();
      midway = await read(address);
      yield half;
    }
    await store.write(address, halves(), 2 * half.length);
    expect([midway, (await read(address))?.length]).toEqual([null, 2 * half.length]);
  });

  test('removing takes only what is named, and can be repeated', async () => {
    const [first, others, bytes] = [newAddress(), newAddress(), randomBytes(10)];
    const siblings = Array.from({ length: 55 }, () => newAddress(first.ownerId));
    await Promise.all([first, others, ...siblings].map((address) => write(address, bytes)));
    for (const _ of [1, 2]) await store.remove(first);
    expect(await Promise.all([first, ...siblings].map(read))).toEqual([null, ...siblings.map(() => bytes)]);
    for (const _ of [1, 2]) await store.removeOwner(first.ownerId);
    expect(await Promise.all([others, ...siblings].map(read))).toEqual([bytes, ...siblings.map(() => null)]);
  });
}
