import { expect, test, vi } from 'vitest';
import { pushText, ringText } from './alert-text';

vi.mock('@/locale', () => import('../locale/testing'));

const NAME = 'ليلى (Layla)';
const ISOLATED = `\u2068${NAME}\u2069`;

test.each([
  ['nudge', 'normal', false],
  ['nudge', 'urgent', false],
  ['nudge', 'urgent', true],
  ['sos', 'sos', false],
  ['request', 'normal', false],
  ['accepted', 'normal', false],
])('a right-to-left name cannot turn the title of a notification around: %s, %s, late %s', (subject, alert, late) => {
  expect(pushText({ subject, alert, id: 'id', from: 'layla', to: 'sam' }, NAME, late).title).toContain(ISOLATED);
});

test('the note stands alone in the body, so it takes its own direction', () => {
  const ring = { subject: 'nudge', from: { displayName: NAME }, content: { kind: 'text', text: 'Gate 4, now!' } };
  expect(ringText(ring)).toMatchObject({ title: `Urgent nudge from ${ISOLATED}`, body: 'Gate 4, now!' });
});
