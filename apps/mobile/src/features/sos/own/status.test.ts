import { expect, test, vi } from 'vitest';
import { ownStatus, recipientStatus } from './status';

vi.mock('@/locale', () => import('../../../locale/testing'));

const surroundings = { now: 1, emergencyNumber: '999', nameOf: (id) => id };
const alerted = { contactId: 'Cam', alertedAt: 0, deliveredAt: null, respondedAt: null, unconfirmed: false };
const headlineFor = (...recipients) => ownStatus({ phase: 'active', recipients }, surroundings).headline;

test('the sender is told at once of an emergency contact whom nothing can wake', () => {
  const unreachable = { ...alerted, reachable: false };
  expect(recipientStatus(unreachable)).toMatchObject({ words: 'Cannot be reached', worthCalling: true });
  expect(headlineFor(unreachable)).toBe('It has reached nobody yet');
  expect(headlineFor({ ...alerted, reachable: true })).toMatch(/^Alerting/);
});

test('a device that has the SOS counts, although it has gone out of reach since', () => {
  expect(recipientStatus({ ...alerted, reachable: false, deliveredAt: 1 }).words).toBe('Their device has it');
});
