import type { Engine } from '@nudge/client';
import { useSyncExternalStore } from 'react';
import { useEngine, useMe, usePreference } from '@/engine';
import { type DraftExtras, draftTextKey } from '@/platform/drafts';
import { getPreference } from '@/platform/preferences';
import { Extras, type ExtrasState } from './extras';

export interface ComposerDraft extends ExtrasState {
  text: string;
  setText: (text: string) => void;
  change: (changes: Partial<DraftExtras>) => void;
  clearProblem: () => void;
  /** Empties the draft. The result puts it back, in front of whatever was typed since. */
  take: () => () => void;
}

const extrasByThread = new Map<string, Extras>();

function extrasOf(engine: Engine, deviceId: string, contactId: string): Extras {
  const thread = `${deviceId} ${contactId}`;
  const extras = extrasByThread.get(thread) ?? new Extras(contactId, () => engine.getState().me?.deviceId === deviceId);
  extrasByThread.set(thread, extras);
  return extras;
}

/** The text, and a photo or recording with its urgency, outlive the app. */
export function useDraft(contactId: string): ComposerDraft {
  const textKey = draftTextKey(contactId);
  const [storedText, storeText] = usePreference(textKey);
  const extras = extrasOf(useEngine(), useMe().deviceId, contactId);
  const state = useSyncExternalStore(extras.subscribe, () => extras.state);
  const text = storedText ?? '';
  const setText = (next: string): void => storeText(next || null);

  function take(): () => void {
    setText('');
    extras.change({ urgent: false, attachment: null });
    return () => {
      setText([text, getPreference(textKey)].filter(Boolean).join('\n'));
      extras.change({ urgent: state.urgent, attachment: state.attachment });
    };
  }

  return {
    ...state,
    text,
    setText,
    take,
    change: (changes) => extras.change(changes),
    clearProblem: () => extras.clearProblem(),
  };
}
