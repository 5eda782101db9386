import type {Instant} from '../time';
import {searchKeysOf} from './searchKeys';
import type {User} from './user';

type Identity = Pick<
  User,
  | 'id'
  | 'email'
  | 'firstName'
  | 'lastName'
  | 'phone'
  | 'referralCode'
  | 'referredByCode'
>;

/** Everyone starts as a member, with no club and with news push off. */
export function newMember(identity: Identity, now: Instant): User {
  return {
    ...identity,
    birthDate: null,
    homeClubId: null,
    followedClubIds: [],
    pushOptIn: false,
    pushOptInAnswered: false,
    role: 'member',
    staffClubId: null,
    claimsSetAt: null,
    searchKeys: searchKeysOf(identity),
    createdAt: now,
  };
}
