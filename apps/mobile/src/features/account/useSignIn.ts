import type { SignInAnswers, SignInResult } from '@nudge/client';
import { type DeviceSummary, isPagerError, type Mascot, timings, typedCode } from '@nudge/protocol';
import { useRef, useState } from 'react';
import { useAction, useEngine, usePreference } from '@/engine';
import { appleSignIn } from '@/platform/apple-sign-in';
import type { AppleProof } from '@/platform/apple-sign-in-contract';
import { PAGER_CHECK_DUE } from './first-pager-check';

type Step = 'email' | 'code' | 'name' | 'choose_device';

interface Form {
  email: string;
  code: string;
  name: string;
  mascot: Mascot;
}

export interface SignIn {
  step: Step;
  form: Form;
  /** The account's devices, when it has no room for this one. */
  devices: readonly DeviceSummary[];
  delivery: 'email' | 'terminal';
  busy: boolean;
  error: string | undefined;
  change: (changes: Partial<Form>) => void;
  requestCode: () => Promise<boolean>;
  verify: (answers?: SignInAnswers) => void;
  continueWithApple: () => void;
  startOver: () => void;
}

interface SentCode {
  email: string;
  delivery: SignIn['delivery'];
  at: number;
}

export function useSignIn(): SignIn {
  const engine = useEngine();
  const { account } = engine;
  const [, setPagerCheckDue] = usePreference(PAGER_CHECK_DUE);
  // A phone may close the app while its owner reads the email.
  const [stored, store] = usePreference('sent-code');
  const sent: SentCode | null = JSON.parse(stored ?? 'null');
  const [step, setStep] = useState<Step>(sent && engine.now() - sent.at < timings.codeLifetime ? 'code' : 'email');
  const [form, setForm] = useState<Form>({
    email: sent?.email ?? engine.getState().me?.email ?? '',
    code: '',
    name: '',
    mascot: 'owl',
  });
  const [devices, setDevices] = useState<readonly DeviceSummary[]>([]);
  const apple = useRef<AppleProof>(null);
  const action = useAction((work: () => Promise<void>) => work());

  function change(changes: Partial<Form>): void {
    setForm((current) => ({ ...current, ...changes }));
    action.clearError();
    const code = typedCode.safeParse(changes.code).data;
    if (code && code !== typedCode.safeParse(form.code).data) void action.run(() => verify({}, code));
  }

  async function requestCode(): Promise<void> {
    apple.current = null;
    const { delivery } = await account.requestCode(form.email);
    store(JSON.stringify({ email: form.email.trim(), delivery, at: engine.now() } satisfies SentCode));
    change({ code: '' });
    setStep('code');
  }

  async function prove(answers: SignInAnswers, code: string): Promise<SignInResult> {
    try {
      if (apple.current) return await account.verifyApple({ ...apple.current, ...answers });
      return await account.verifyCode({ email: form.email, code, ...answers });
    } catch (error) {
      // The proof can run out during a later step, and is renewed where it was given.
      if (isPagerError(error, 'code_expired', 'wrong_code')) setStep('code');
      if (isPagerError(error, 'apple_refused')) setStep('email');
      throw error;
    }
  }

  async function verify(answers: SignInAnswers = {}, code = form.code): Promise<void> {
    const result = await prove(answers, code);
    if (result.step === 'choose_device') setDevices(result.devices);
    if (result.step !== 'done') return setStep(result.step);
    store(null);
    if (answers.displayName === undefined) return;
    setPagerCheckDue('yes');
    if (form.mascot !== engine.getState().me?.mascot) await account.updateProfile({ mascot: form.mascot });
  }

  async function askApple(): Promise<void> {
    const answer = await appleSignIn?.ask(await account.appleNonce());
    if (!answer) return;
    apple.current = answer.proof;
    change({ name: form.name || answer.name });
    await verify();
  }

  return {
    step,
    form,
    devices,
    delivery: sent?.delivery ?? 'email',
    busy: action.busy,
    error: action.error,
    change,
    requestCode: () => action.run(requestCode),
    verify: (answers) => void action.run(() => verify(answers)),
    continueWithApple: () => void action.run(askApple),
    startOver: () => {
      store(null);
      action.clearError();
      setStep('email');
    },
  };
}
