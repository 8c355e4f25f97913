import type { Readable } from 'node:stream';

export interface BlobAddress {
  ownerId: string;
  mediaId: string;
}

/** Holds encrypted photos and recordings, under `media/{ownerId}/{mediaId}`. */
export interface MediaStore {
  /**
   * Resolves once the blob is durable. If `source` throws, nothing is stored and the same error is thrown.
   * A blob that is already there stays as it is.
   */
  write(address: BlobAddress, source: AsyncIterable<Uint8Array>, bytes: number): Promise<void>;
  read(address: BlobAddress): Promise<Readable | null>;
  remove(address: BlobAddress): Promise<void>;
  removeOwner(ownerId: string): Promise<void>;
  /** Clears what a crash left half-written. */
  tidy(): Promise<void>;
}
