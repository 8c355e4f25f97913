import type { Page } from 'playwright-core';
import { evaluateUntouched } from './speaker.ts';
import { withoutMarks } from './text.ts';

export interface ShownNotification {
  title: string;
  body: string;
  actions: string[];
  requireInteraction: boolean;
}

/** The system notifications that the page's origin is showing. It takes its turn as the app does, or it would lose some. */
export async function notifications(page: Page): Promise<ShownNotification[]> {
  const json = await evaluateUntouched<string>(
    page,
    `navigator.serviceWorker.ready.then((registration) =>
      navigator.locks.request('notifications', () => registration.getNotifications())).then((shown) =>
      JSON.stringify(shown.map(({ title, body, actions, requireInteraction }) =>
        ({ title, body, requireInteraction, actions: actions.map((action) => action.title) }))))`,
  );
  return JSON.parse(withoutMarks(json));
}
