import type { Page } from 'playwright-core';
import type { Visitor } from '../harness/visitor.ts';

/** Ends a hindrance. */
export type Undo = () => Promise<unknown>;

export const ON_PURPOSE = 'Broken on purpose';

/** Keeps these requests waiting, as a slow connection does. */
export async function delayRequests({ context }: Visitor, url: string): Promise<Undo> {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  await context.route(url, (route) => released.then(() => route.continue()));
  return () => {
    release();
    return context.unrouteAll({ behavior: 'wait' });
  };
}

/** Leaves the site no room on the disk. */
export async function fillDisk({ context, page }: Visitor): Promise<Undo> {
  const session = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

async function inPage(page: Page, hinder: (reason: string) => () => void): Promise<Undo> {
  const undo = await page.evaluateHandle(hinder, ON_PURPOSE);
  return () => undo.evaluate((end) => end());
}

/** Keeps the store's statements waiting, as a slow disk does. */
export function delayStore({ page }: Visitor): Promise<Undo> {
  return inPage(page, () => {
    const { worker } = Reflect.get(window, 'databaseWorker');
    const waiting: unknown[] = [];
    worker.postMessage = (message: unknown) => waiting.push(message);
    return () => {
      delete worker.postMessage;
      for (const message of waiting) worker.postMessage(message);
    };
  });
}

/** Makes the browser refuse to draw a field of several lines, which crashes a screen that has one. */
export function breakDrawing({ page }: Visitor): Promise<Undo> {
  return inPage(page, (reason) => {
    const create = document.createElement.bind(document);
    document.createElement = (tag: string) => {
      if (tag === 'textarea') throw new Error(reason);
      return create(tag);
    };
    return () => Reflect.deleteProperty(document, 'createElement');
  });
}
