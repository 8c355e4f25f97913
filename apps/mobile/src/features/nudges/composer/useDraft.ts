import type { Engine } from '@nudge/client';
import { useSyncExternalStore } from 'react';
import { useEngine, usePreference } from '@/engine';
import { type DraftExtras, draftTextKey } from '@/platform/drafts';
import { getPreference, onPreferenceChange } from '@/platform/preferences';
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

function extrasOf(engine: Engine, contactId: string): Extras {
  const known = extrasByThread.get(contactId);
  if (known) return known;
  const extras = new Extras(contactId, () => engine.getState().knownIds.includes(contactId));
  engine.subscribe(extras.catchUp);
  onPreferenceChange(extras.catchUp);
  extrasByThread.set(contactId, extras);
  return extras;
}

/** The text, and a photo or recording with its urgency, outlive the app. */
export function useDraft(contactId: string): ComposerDraft {
  const textKey = draftTextKey(contactId);
  const [storedText, storeText] = usePreference(textKey);
  const extras = extrasOf(useEngine(), contactId);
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
