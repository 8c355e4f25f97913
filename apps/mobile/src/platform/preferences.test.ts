import { expect, test, vi } from 'vitest';
import { getPreference, keepPreferencesOf, reloadPreferences, setPreference } from './preferences';

vi.mock('./preferences-storage', () => {
  let saved = null;
  return {
    loadPreferences: () => saved,
    savePreferences(json) {
      saved = json;
    },
  };
});

test("an account's drafts never reach the next, also when the app was killed during the sign-out", () => {
  const read = () => ['after-sign-in', 'draft.maya', 'device.emergency-number'].map(getPreference);
  setPreference('after-sign-in', '/add');
  keepPreferencesOf('sam');
  setPreference('draft.maya', 'Private');
  setPreference('device.emergency-number', '999');

  reloadPreferences();
  keepPreferencesOf('sam');
  expect(read()).toEqual(['/add', 'Private', '999']);

  reloadPreferences();
  keepPreferencesOf(null);
  expect(read()).toEqual([null, null, '999']);
});
