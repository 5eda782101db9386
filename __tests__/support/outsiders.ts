import {givenClub} from './clubs';
import {
  givenAdmin,
  givenCoach,
  givenMember,
  givenStaff,
  justDemoted,
} from './people';

/** For `test.each`: everyone whom a staff action at Riverside must refuse. */
export const OUTSIDERS = [
  ['a member', () => givenMember()],
  ["another club's staff", async () => givenStaff({club: await givenClub()})],
  ['a just-demoted staff member', async () => justDemoted(await givenStaff())],
];

/** For `test.each`: everyone whom an admin's action must refuse. */
export const NON_ADMINS = [
  ['a member', () => givenMember()],
  ['a staff member', () => givenStaff()],
  ['a coach', () => givenCoach()],
  ['a just-demoted admin', async () => justDemoted(await givenAdmin())],
];
