import type { Cancel } from '@nudge/client';
import { t } from '@/locale';
import {
  type Attachment,
  type DraftExtras,
  dropAttachment,
  hasKeptAttachment,
  keepAttachment,
  keepUrgency,
  restoreAttachment,
} from '@/platform/drafts';
import { askBeforeLeaving } from '@/platform/unsaved';

export interface ExtrasState extends DraftExtras {
  /** An attachment from before the app started is being read. */
  restoring: boolean;
  /** Why the attachment could not be saved or read. */
  storageProblem: string | undefined;
}

/** One thread's urgent switch and attachment. They change at once, and the device's storage follows. */
export class Extras {
  state: ExtrasState = { urgent: false, attachment: null, restoring: false, storageProblem: undefined };
  readonly #contactId: string;
  readonly #isSignedIn: () => boolean;
  readonly #listeners = new Set<() => void>();
  #turn = Promise.resolve();
  #stored: Attachment | null = null;
  #stopAsking: Cancel | undefined;

  constructor(contactId: string, isSignedIn: () => boolean) {
    this.#contactId = contactId;
    this.#isSignedIn = isSignedIn;
    if (!hasKeptAttachment(contactId)) return;
    this.state.restoring = true;
    this.#turn = this.#restore();
  }

  readonly subscribe = (listener: () => void): Cancel => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  change(changes: Partial<DraftExtras>): void {
    this.#set(changes);
    this.#turn = this.#turn
      .then(() => this.#store())
      .catch(() =>
        this.#set({ storageProblem: t('This could not be saved on the device, and is lost if the app closes.') }),
      );
  }

  clearProblem(): void {
    if (this.state.storageProblem !== undefined) this.#set({ storageProblem: undefined });
  }

  #set(changes: Partial<ExtrasState>): void {
    this.state = { ...this.state, ...changes };
    const { attachment } = this.state;
    this.#stopAsking?.();
    this.#stopAsking = attachment && attachment !== this.#stored ? askBeforeLeaving() : undefined;
    for (const listener of this.#listeners) listener();
  }

  async #restore(): Promise<void> {
    try {
      const restored = await restoreAttachment(this.#contactId);
      this.#stored = restored.attachment;
      // One that was attached in the meantime is the newer.
      this.#set({ ...(!this.state.attachment && restored), restoring: false });
    } catch {
      this.#set({ restoring: false, storageProblem: t('Your unsent photo or recording could not be opened again.') });
      await dropAttachment(this.#contactId).catch(() => {});
    }
  }

  async #store(): Promise<void> {
    const { attachment, urgent } = this.state;
    if (attachment === this.#stored) return keepUrgency(this.#contactId, urgent);
    if (attachment) await keepAttachment(this.#contactId, attachment, urgent);
    // A sign-out ends a recording, and has wiped the device by the time that it is saved.
    if (!attachment || !this.#isSignedIn()) await dropAttachment(this.#contactId);
    this.#stored = attachment;
    this.#set({});
  }
}
