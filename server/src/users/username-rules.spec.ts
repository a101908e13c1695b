import { expect, it } from 'vitest';
import { validateUsername } from './username-rules.js';

it.each([
  ['ab', 'too_short'],
  ['a'.repeat(21), 'too_long'],
  ['two words', 'invalid_characters'],
  ['café', 'invalid_characters'],
  ['Admin_1', 'not_allowed'],
  ['trendward_team', 'not_allowed'],
  ['sh1t_head', 'not_allowed'],
  ['f_u_c_k', 'not_allowed'],
])('refuses %s as %s', (username, reasonCode) => {
  expect(validateUsername(username)).toBe(reasonCode);
});

it.each(['abc', 'trail_runner_42', 'ana_lopez', 'scunthorpe', 'shiitake', 'dickson'])(
  'accepts %s',
  (username) => {
    expect(validateUsername(username)).toBeNull();
  },
);
