import type { Draft } from '@nudge/client';
import { parseInput, typedNudgeText } from '@nudge/protocol';
import { useState } from 'react';
import { errorMessage, useEngine } from '@/engine';
import { DeviceError } from '@/platform/device-error';
import type { Attachment } from '@/platform/drafts';
import { isExpected } from '@/platform/error-message';
import { reportError } from '@/platform/errors';
import { askBeforeLeaving } from '@/platform/unsaved';
import { type ComposerDraft, useDraft } from './useDraft';

export interface Problem {
  message: string;
  fixInSettings: boolean;
}

export interface Composing extends ComposerDraft {
  canSend: boolean;
  /** A photo or recording is being converted or read. */
  preparing: boolean;
  problem: Problem | undefined;
  attach: (work: Promise<Attachment | null>) => Promise<void>;
  send: () => void;
  sendSticker: (stickerId: string) => void;
}

export function useComposer(contactId: string, onSend: () => void): Composing {
  const engine = useEngine();
  const draft = useDraft(contactId);
  const [preparingCount, setPreparingCount] = useState(0);
  const [ownProblem, setProblem] = useState<Problem>();
  const { storageProblem } = draft;
  const problem = ownProblem ?? (storageProblem ? { message: storageProblem, fixInSettings: false } : undefined);
  const preparing = preparingCount > 0 || draft.restoring;
  const canSend = !preparing && (draft.attachment !== null || draft.text.trim() !== '');

  function clearProblem(): void {
    setProblem(undefined);
    draft.clearProblem();
  }

  function explain(cause: unknown): void {
    if (!isExpected(cause)) reportError(cause);
    setProblem({ message: errorMessage(cause), fixInSettings: cause instanceof DeviceError && cause.fixInSettings });
  }

  async function attach(work: Promise<Attachment | null>): Promise<void> {
    clearProblem();
    setPreparingCount((count) => count + 1);
    const stopAsking = askBeforeLeaving();
    try {
      const attachment = await work;
      if (attachment) draft.change({ attachment });
    } catch (cause) {
      explain(cause);
    } finally {
      stopAsking();
      setPreparingCount((count) => count - 1);
    }
  }

  async function queue(nudge: Draft): Promise<void> {
    clearProblem();
    onSend();
    await engine.nudges.send(contactId, nudge, { urgent: draft.urgent }).finally(askBeforeLeaving());
  }

  async function send(): Promise<void> {
    if (!canSend) return;
    let putBack: (() => void) | undefined;
    try {
      const text = parseInput(typedNudgeText, draft.text);
      // Emptied before the wait, so that a second tap sends nothing and typing can go on.
      putBack = draft.take();
      await queue(draft.attachment ? { ...draft.attachment, text } : { kind: 'text', text });
    } catch (cause) {
      putBack?.();
      explain(cause);
    }
  }

  function sendSticker(stickerId: string): void {
    queue({ kind: 'sticker', stickerId }).then(() => draft.change({ urgent: false }), explain);
  }

  return { ...draft, canSend, preparing, problem, clearProblem, attach, send, sendSticker };
}
