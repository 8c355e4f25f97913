import { PagerError } from '@nudge/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { onReportedError, reportError } from './errors';

test('work that a sign-out overtook is no crash, and any other failure is', () => {
  const logged = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => logged.mockRestore());
  const heard = [];
  onTestFinished(onReportedError((error) => heard.push(error)));

  const faults = [new TypeError('Broken'), new PagerError('invalid_input')];
  for (const error of [new PagerError('unauthorized'), new PagerError('device_revoked'), ...faults]) reportError(error);
  expect([heard, logged.mock.calls.flat()]).toEqual([faults, faults]);
});
