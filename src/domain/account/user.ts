import type {CalendarDate, Instant} from '../time';

export const ROLES = ['member', 'staff', 'coach', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const MAX_NAME_LENGTH = 50;
export const MAX_FOLLOWED_CLUBS = 20;

export interface User {
  id: string;
  email: string;
  firstName: string;
  lastName: string;
  phone: string;
  birthDate: CalendarDate | null;
  homeClubId: string | null;
  followedClubIds: string[];
  pushOptIn: boolean;
  /** Home invites the member to turn news push on until this is set. */
  pushOptInAnswered: boolean;
  role: Role;
  /** Set for staff and coaches. An admin works at every club. */
  staffClubId: string | null;
  /** Changes after the custom claims do, which tells the app to fetch them. */
  claimsSetAt: Instant | null;
  referralCode: string;
  referredByCode: string | null;
  /** What staff can find this person by. See `searchKeysOf`. */
  searchKeys: string[];
  createdAt: Instant;
}

type Named = Pick<User, 'firstName' | 'lastName'>;

export function fullName({firstName, lastName}: Named): string {
  return `${firstName} ${lastName}`;
}

/** All that one member ever sees of another: "Lena M." */
export function shortName({firstName, lastName}: Named): string {
  return `${firstName} ${[...lastName][0]}.`;
}

export function worksAt(user: User, clubId: string): boolean {
  return (
    user.role === 'admin' ||
    (user.role !== 'member' && user.staffClubId === clubId)
  );
}

/** The home club, then the followed ones. */
export function clubIdsOf({homeClubId, followedClubIds}: User): string[] {
  return [
    ...new Set(homeClubId ? [homeClubId, ...followedClubIds] : followedClubIds),
  ];
}
