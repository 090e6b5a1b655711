import { expect, it } from 'vitest';
import { parseInviteCode } from './invites.js';

it.each([
  ['lowercase with dashes', 'ab01-cd23-ef45'],
  ['spaces', ' AB01 CD23 EF45\n'],
  ['letters that look like digits', 'ABOl–CD23–EF45'],
  ['an app link', 'changeover://invites/AB01CD23EF45'],
  ['a shared message', 'Join us: https://example.com/invites/AB01CD23EF45\n\nSign in with…'],
  ['a sentence', 'Sign in with nana@example.com. Your invite code is AB01-CD23-EF45.'],
])('reads a code from %s', (_title, text) => {
  expect(parseInviteCode(text)).toBe('AB01CD23EF45');
});

it.each(['', '123456', 'AB01CD23EF456', 'changeover://settings'])(
  'finds no code in "%s"',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
