import {fullName, type User} from '../account/user';

export const MAX_PEOPLE_FOUND = 20;

/** All that staff see of someone whom they look up. */
export interface Person extends Pick<
  User,
  'id' | 'email' | 'phone' | 'homeClubId' | 'role' | 'staffClubId'
> {
  name: string;
}

export function personOf(user: User): Person {
  const {id, email, phone, homeClubId, role, staffClubId} = user;
  return {
    id,
    name: fullName(user),
    email,
    phone,
    homeClubId,
    role,
    staffClubId,
  };
}
