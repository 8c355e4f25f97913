import { expect, test } from 'vitest';
import { emergencyRingProblem, withImpliedChanges } from './rules.ts';
import { NEW_CIRCLE_ENTRY } from './schemas.ts';

test.each([
  [{ isEmergency: true }, { isEmergency: true, inSos: true }],
  [{ inSos: false }, { isEmergency: false, inSos: false }],
  [{ isEmergency: false }, { isEmergency: false }],
  [{ inSos: true }, { inSos: true }],
])('the change %o is made as %o', (asked, made) => {
  expect(withImpliedChanges(asked)).toEqual(made);
});

test.each([
  [[], null],
  [['signed_out', 'rings'], null],
  [['signed_out', 'hidden'], null],
  [['signed_out', 'may_not_ring'], 'may_not_ring'],
  [['signed_out'], 'signed_out'],
] as const)('emergency contacts at %j have the problem %s, whoever else rings', (levels, problem) => {
  const contacts = levels.map((ringLevel) => ({ ...NEW_CIRCLE_ENTRY, isEmergency: true, ringLevel }));
  expect(emergencyRingProblem([...contacts, { ...NEW_CIRCLE_ENTRY, ringLevel: 'rings' }])).toBe(problem);
});
