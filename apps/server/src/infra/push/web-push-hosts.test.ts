import { expect, test } from 'vitest';
import { isAllowedEndpoint, parsePushHost } from './web-push-hosts.ts';

test.each([
  'https://fcm.googleapis.com/fcm/send/abc',
  'https://updates.push.services.mozilla.com/wpush/v2/abc',
  'https://web.push.apple.com/abc',
  'https://wns2-par02p.notify.windows.com/w/?token=abc',
  'https://FCM.googleapis.com:443/wp/abc',
])('%s is a known push service', (endpoint) => {
  expect(isAllowedEndpoint(endpoint, null)).toBe(true);
});

test.each([
  'http://fcm.googleapis.com/abc',
  'https://fcm.googleapis.com:8443/abc',
  'https://fcm.googleapis.com.example.org/abc',
  'https://fcm.googleapis.com@example.org/abc',
  'https://user@fcm.googleapis.com/abc',
  'https://example.org/fcm.googleapis.com',
  'https://example.org\\.push.apple.com/abc',
  'https://notpush.apple.com/abc',
  'https://127.0.0.1/abc',
  'https://push.example.org:444/abc',
  'http://push.example.org/abc',
  'blob:https://push.example.org/abc',
  'not an address',
])('%s is refused', (endpoint) => {
  expect(isAllowedEndpoint(endpoint, ['https://push.example.org'])).toBe(false);
});

test('the host adds a service by its name or its address', () => {
  const added = ['Push.Example.org', 'http://127.0.0.1:8080/'].map(parsePushHost);
  expect(added).toEqual(['https://push.example.org', 'http://127.0.0.1:8080']);
  expect(isAllowedEndpoint('https://push.example.org/up/abc', added)).toBe(true);
  expect(['push.example.org/up', '*.example.org', 'ftp://example.org'].filter(parsePushHost)).toEqual([]);
});
