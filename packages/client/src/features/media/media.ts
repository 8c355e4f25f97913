import { decryptMedia, encryptMedia, PagerError } from '@nudge/protocol';
import { type Keyed, without } from '../../cache/documents.ts';
import type { StoredNudge } from '../../cache/records.ts';
import { type Core, newId } from '../../core.ts';
import type { Handlers } from '../../outbox/jobs.ts';
import { Listeners } from '../../tasks.ts';

interface MediaReference {
  mediaId: string;
  mediaKey: string;
}

/** Photos and recordings. They are stored and moved encrypted, and decrypted only to be shown. */
export class Media {
  /** Upload progress by nudge id. */
  uploads: Keyed<number> = {};
  readonly changes = new Listeners();
  readonly #fetching = new Map<string, Promise<Uint8Array>>();
  readonly #core: Core;

  constructor(core: Core) {
    this.#core = core;
  }

  get handlers(): Handlers<'download'> {
    return { download: { run: ({ mediaId }) => this.#blob(mediaId).then(() => undefined) } };
  }

  async keep(plain: Uint8Array): Promise<MediaReference> {
    const { mediaKey, blob } = encryptMedia(this.#core.ports.sodium, plain);
    const mediaId = newId(this.#core);
    await this.#core.ports.files.write(mediaId, blob);
    return { mediaId, mediaKey };
  }

  async open({ mediaId, mediaKey }: MediaReference): Promise<Uint8Array> {
    const { sodium, files } = this.#core.ports;
    const blob = await this.#blob(mediaId);
    try {
      return decryptMedia(sodium, blob, mediaKey);
    } catch (error) {
      // A captive portal's page can pass for a download. Without it, the next try fetches afresh.
      await files.remove(mediaId);
      throw error;
    }
  }

  async upload({ id, contactId, content }: StoredNudge): Promise<void> {
    const { ports, link, http, session } = this.#core;
    const { serverUrl } = session.require();
    const blob = 'mediaId' in content ? await ports.files.read(content.mediaId) : null;
    if (!blob || !('mediaId' in content)) throw new PagerError('media_damaged');
    const { url } = await link.call('create_upload', {
      mediaId: content.mediaId,
      recipientId: contactId,
      bytes: blob.length,
    });
    if (!url) return;
    try {
      this.#setUploads({ ...this.uploads, [id]: 0 });
      await http.upload(serverUrl + url, blob, (fraction) => {
        if (id in this.uploads) this.#setUploads({ ...this.uploads, [id]: fraction });
      });
    } finally {
      this.#setUploads(without(this.uploads, (_, nudgeId) => nudgeId === id));
    }
  }

  #setUploads(uploads: Keyed<number>): void {
    this.uploads = uploads;
    this.changes.emit();
  }

  #blob(mediaId: string): Promise<Uint8Array> {
    const fetching =
      this.#fetching.get(mediaId) ?? this.#readOrDownload(mediaId).finally(() => this.#fetching.delete(mediaId));
    this.#fetching.set(mediaId, fetching);
    return fetching;
  }

  async #readOrDownload(mediaId: string): Promise<Uint8Array> {
    const { ports, link, http, session } = this.#core;
    const identity = session.require();
    const kept = await ports.files.read(mediaId);
    if (kept) return kept;
    const { url } = await link.call('create_download', { mediaId });
    const blob = await http.download(identity.serverUrl + url);
    if (session.identity === identity) await ports.files.write(mediaId, blob);
    return blob;
  }
}
