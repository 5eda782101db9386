import {givenClub} from './clubs';
import {givenMember, givenStaff, justDemoted} from './people';

/** For `test.each`: everyone whom a staff action at Riverside must refuse. */
export const OUTSIDERS = [
  ['a member', () => givenMember()],
  ["another club's staff", async () => givenStaff({club: await givenClub()})],
  ['a just-demoted staff member', async () => justDemoted(await givenStaff())],
];
