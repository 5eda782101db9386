import type {Services} from '../../functions/src/core/context';
import {newMember} from '../../src/domain/account/newMember';
import type {User} from '../../src/domain/account/user';
import type {Club} from '../../src/domain/clubs/club';
import {REFERRAL_CODE_ALPHABET} from '../../src/domain/referrals/referralCode';
import {fold} from '../../src/domain/text';
import {DAY} from '../../src/domain/time';
import {clubs} from './clubs';
import {logins, PASSWORD} from './logins';
import {nth} from './nth';
import {storeAll} from './storeAll';

const FIRST_NAMES =
  'Amélie Bruno Chloé David Elif Farid Grace Hugo Iris Jonas Kenza Louis Maya Nils Olivia Pablo Rania Sacha Théo Uma Victor Wanda Yanis'.split(
    ' ',
  );
const LAST_NAMES =
  'Bernard Costa Diallo Evans Fontaine Garcia Haddad Ito Jensen Klein Lefèvre Mercier Nguyen Okafor Petit Rossi Silva Turner Vidal Weber'.split(
    ' ',
  );
const MEMBERS_PER_CLUB = 100;

let headcount = 0;

function codeOf(serial: number): string {
  const letters = [...REFERRAL_CODE_ALPHABET];
  return `GYM4PK${nth(letters, Math.floor(serial / letters.length))}${nth(letters, serial)}`;
}

function person(
  firstName: string,
  lastName: string,
  club: Club,
  email?: string,
): User {
  const serial = headcount++;
  const id = fold(`${firstName}-${lastName}`);
  const identity = {
    id,
    firstName,
    lastName,
    email: email ?? `${id}@spotwell.test`,
    // From a range that France keeps for fiction.
    phone: `+3363998${String(serial).padStart(4, '0')}`,
    referralCode: codeOf(serial),
    referredByCode: null,
  };
  return {...newMember(identity, Date.now() - 200 * DAY), homeClubId: club.id};
}

function employed(user: User, role: 'staff' | 'coach'): User {
  return {...user, role, staffClubId: user.homeClubId};
}

/** The people behind the test logins. */
export const people = {
  member: {
    ...person('Lena', 'Martin', clubs.riverside, logins.member.email),
    followedClubIds: [clubs.oldTown.id],
  },
  friend: person('Tom', 'Dubois', clubs.riverside, logins.friend.email),
  staff: employed(
    person('Sam', 'Laurent', clubs.riverside, logins.staff.email),
    'staff',
  ),
  coach: employed(
    person('Noor', 'Benali', clubs.riverside, logins.coach.email),
    'coach',
  ),
  admin: {
    ...person('Alex', 'Moreau', clubs.riverside, logins.admin.email),
    role: 'admin',
  },
} satisfies Record<keyof typeof logins, User>;

export const coaches: User[] = [
  people.coach,
  ...[
    person('Inès', 'Roux', clubs.riverside),
    person('Marco', 'Bianchi', clubs.riverside),
    person('Camille', 'Faure', clubs.oldTown),
    person('Idris', 'Sow', clubs.oldTown),
    person('Jade', 'Perrin', clubs.republique),
    person('Mateo', 'Lopez', clubs.republique),
    person('Priya', 'Shah', clubs.shoreditch),
    person('Owen', 'Hughes', clubs.shoreditch),
  ].map(user => employed(user, 'coach')),
];

/** The members who fill the classes. They have no password. */
export const crowd: User[] = Object.values(clubs).flatMap(club =>
  Array.from({length: MEMBERS_PER_CLUB}, () =>
    person(nth(FIRST_NAMES, headcount), nth(LAST_NAMES, headcount), club),
  ),
);

export const everyone: User[] = [
  ...new Set([...Object.values(people), ...coaches, ...crowd]),
];

export async function seedPeople({db, auth}: Services): Promise<void> {
  await auth.importUsers(
    everyone.map(({id, email, role}) => ({
      uid: id,
      email,
      customClaims: {role},
    })),
  );
  await Promise.all(
    Object.values(people).map(({id}) =>
      auth.updateUser(id, {password: PASSWORD}),
    ),
  );
  await storeAll(db, 'users', everyone);
}
