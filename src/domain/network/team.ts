import type {Role, User} from '../account/user';

export type Position = Pick<User, 'role' | 'staffClubId'>;

/** Staff and coaches belong to one club. */
export function isClubRole(role: Role): boolean {
  return role === 'staff' || role === 'coach';
}

/** Drops the club from a role that has none. */
export function positionOf(role: Role, clubId: string | null = null): Position {
  return {role, staffClubId: isClubRole(role) ? clubId : null};
}

/** A coach who moves to another club stops coaching at the first. */
export function stopsCoaching(before: Position, after: Position): boolean {
  return (
    before.role === 'coach' &&
    (after.role !== 'coach' || after.staffClubId !== before.staffClubId)
  );
}

/** What someone may do while their profile and their ID token name these roles. */
export function commonRole(a: Role, b: Role): Role {
  if (a === b) {
    return a;
  }
  return a === 'member' || b === 'member' ? 'member' : 'staff';
}
