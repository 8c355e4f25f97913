import { expect, test, vi } from 'vitest';
import { presentNoticesWith, showInApp } from './in-app-notices';

vi.mock('./front', () => ({ isInFront: () => true }));

test('a notice from before the first drawing is shown with it, and one that cannot be shown later is refused', () => {
  const notice = { type: 'device.added', deviceId: 'laptop' };
  const shown = [];
  expect(showInApp(notice)).toBe(true);

  const stop = presentNoticesWith((each) => shown.push(each));
  expect(shown).toEqual([notice]);

  stop();
  expect(showInApp(notice)).toBe(false);
});
