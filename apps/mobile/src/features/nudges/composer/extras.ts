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
  /** An attachment that the device kept is being read. */
  restoring: boolean;
  /** Why the attachment could not be saved or read. */
  storageProblem: string | undefined;
}

/** One thread's urgent switch and attachment. They change at once, and the device's storage follows. */
export class Extras {
  state: ExtrasState = { urgent: false, attachment: null, restoring: false, storageProblem: undefined };
  readonly #contactId: string;
  readonly #threadExists: () => boolean;
  readonly #listeners = new Set<() => void>();
  #turn = Promise.resolve();
  #stored: Attachment | null = null;
  #stopAsking: Cancel | undefined;
  #writes = 0;

  constructor(contactId: string, threadExists: () => boolean) {
    this.#contactId = contactId;
    this.#threadExists = threadExists;
    this.catchUp();
  }

  /** Follows what happens elsewhere: the thread is erased, or a tab that let go saves its recording late. */
  readonly catchUp = (): void => {
    const { urgent, attachment, restoring } = this.state;
    if (!this.#threadExists()) {
      if (urgent || attachment) this.change({ urgent: false, attachment: null });
    } else if (!attachment && !restoring && this.#writes === 0 && hasKeptAttachment(this.#contactId)) {
      this.#set({ restoring: true });
      this.#turn = this.#turn.then(() => this.#restore());
    }
  };

  readonly subscribe = (listener: () => void): Cancel => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  change(changes: Partial<DraftExtras>): void {
    this.#writes += 1;
    this.#set(changes);
    this.#turn = this.#turn
      .then(() => this.#store())
      .catch(() =>
        this.#set({ storageProblem: t('This could not be saved on the device, and is lost if the app closes.') }),
      )
      .finally(() => {
        this.#writes -= 1;
      });
    // A sign-out or a deletion ends a recording, which then arrives here.
    this.catchUp();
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
      await dropAttachment(this.#contactId).catch(() => {});
      this.#set({ restoring: false, storageProblem: t('Your unsent photo or recording could not be opened again.') });
    }
  }

  async #store(): Promise<void> {
    const { attachment, urgent } = this.state;
    if (attachment === this.#stored) return keepUrgency(this.#contactId, urgent);
    if (attachment) await keepAttachment(this.#contactId, attachment, urgent);
    else await dropAttachment(this.#contactId);
    this.#stored = attachment;
    this.#set({});
  }
}
