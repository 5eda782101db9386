import {commonRole} from './team';

test.each([
  ['admin', 'admin', 'admin'],
  ['coach', 'member', 'member'],
  ['member', 'admin', 'member'],
  ['coach', 'staff', 'staff'],
  ['admin', 'coach', 'staff'],
] as const)(
  'a %s whose token says %s acts as %s',
  (role, claimed, expected) => {
    expect(commonRole(role, claimed)).toBe(expected);
  },
);
