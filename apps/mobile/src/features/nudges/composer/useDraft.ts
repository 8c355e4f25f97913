import { useSyncExternalStore } from 'react';
import { useMe, usePreference } from '@/engine';
import type { Photo } from '@/platform/photo';
import { getPreference } from '@/platform/preferences';
import type { Recording } from '@/platform/voice';

export type Attachment = ({ kind: 'photo' } & Photo) | ({ kind: 'voice' } & Recording);

interface Extras {
  urgent: boolean;
  attachment: Attachment | null;
}

export interface ComposerDraft extends Extras {
  text: string;
  setText: (text: string) => void;
  change: (changes: Partial<Extras>) => void;
  /** Empties the draft. The result puts it back, in front of whatever was typed since. */
  take: () => () => void;
}

const NO_EXTRAS: Extras = { urgent: false, attachment: null };
const extrasByThread = new Map<string, Extras>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The text outlives the app. A photo or recording outlives the screen, and is never written down unencrypted. */
export function useDraft(contactId: string): ComposerDraft {
  const textKey = `draft.${contactId}`;
  const thread = `${useMe().deviceId} ${contactId}`;
  const [storedText, storeText] = usePreference(textKey);
  const readExtras = (): Extras => extrasByThread.get(thread) ?? NO_EXTRAS;
  const extras = useSyncExternalStore(subscribe, readExtras);
  const text = storedText ?? '';
  const setText = (next: string): void => storeText(next || null);

  function change(changes: Partial<Extras>): void {
    extrasByThread.set(thread, { ...readExtras(), ...changes });
    for (const listener of listeners) listener();
  }

  function take(): () => void {
    setText('');
    change(NO_EXTRAS);
    return () => {
      setText([text, getPreference(textKey)].filter(Boolean).join('\n'));
      change(extras);
    };
  }

  return { text, ...extras, setText, change, take };
}
