import {object, string, type InferType} from 'yup';
import {ROLES} from '../account/user';
import type {Club} from '../clubs/club';
import type {ClubChoice} from '../clubs/clubSchema';
import type {Person} from '../desk/person';
import {idField} from '../fields';
import {isClubRole} from './team';

export const roleChangeSchema = object({
  userId: idField(),
  role: string().required('Choose a role.').oneOf(ROLES, 'Choose a role.'),
  /** Ignored for members and admins. */
  staffClubId: idField('Choose a club.')
    .notRequired()
    .when('role', {
      is: isClubRole,
      then: field => field.required('Choose a club.'),
    }),
});
type RoleChange = InferType<typeof roleChangeSchema>;

export interface NetworkCalls {
  saveClub(input: Club): void;
  /** One club's staff and coaches, then the network's admins. */
  listTeam(input: ClubChoice): Person[];
  setRole(input: RoleChange): void;
}
