import {
  givenAdmin,
  givenCoach,
  givenMember,
  givenStaff,
  justDemoted,
} from './people';

/** For `test.each`: everyone whom an admin's action must refuse. */
export const NON_ADMINS = [
  ['a member', () => givenMember()],
  ['a staff member', () => givenStaff()],
  ['a coach', () => givenCoach()],
  ['a just-demoted admin', async () => justDemoted(await givenAdmin())],
];
