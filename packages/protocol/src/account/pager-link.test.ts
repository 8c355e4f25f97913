import { expect, test } from 'vitest';
import { serverOfPagerLink } from './pager-id.ts';

test.each([
  ['https://Pager.Example.org/add?id=ABCD2345', 'https://pager.example.org'],
  ['Add me on Urgent Nudge: http://127.0.0.1:8787/add?id=ABCD2345 ', 'http://127.0.0.1:8787'],
  ['ABCD 2345', null],
  ['https://pager.example.org/', null],
])('the server named by "%s" is %s', (typed, server) => {
  expect(serverOfPagerLink(typed)).toBe(server);
});
