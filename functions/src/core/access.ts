/**
 * A token keeps its claims for an hour, so each check reads the live user
 * document too: demotion and deletion take effect at once.
 */
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {worksAt, type Role, type User} from '../../../src/domain/account/user';
import type {Club} from '../../../src/domain/clubs/club';
import {Refusal} from '../../../src/domain/refusal';
import {readClub, requireActive} from './clubs';
import type {Services} from './context';
import {docOf} from './documents';
import type {Caller} from './handler';

export async function requireUser(
  {db}: Services,
  caller: Caller,
): Promise<User> {
  const user = (await docOf(db, 'users', caller.id).get()).data();
  if (!user) {
    throw new Refusal('not-allowed', 'This account no longer exists.');
  }
  return user;
}

async function requireRole(
  services: Services,
  caller: Caller,
  roles: Role[],
  who: string,
): Promise<User> {
  const user = await requireUser(services, caller);
  if (!roles.includes(caller.role) || !roles.includes(user.role)) {
    throw new Refusal('not-allowed', `Only ${who} can do this.`);
  }
  return user;
}

export function requireStaff(
  services: Services,
  caller: Caller,
): Promise<User> {
  return requireRole(
    services,
    caller,
    ['staff', 'coach', 'admin'],
    'club staff',
  );
}

export function requireCoach(
  services: Services,
  caller: Caller,
): Promise<User> {
  return requireRole(services, caller, ['coach'], 'a coach');
}

export function requireAdmin(
  services: Services,
  caller: Caller,
): Promise<User> {
  return requireRole(services, caller, ['admin'], 'a network admin');
}

export function requireWorksAt(staff: User, clubId: string): void {
  if (!worksAt(staff, clubId)) {
    throw new Refusal('not-allowed', "Only that club's staff can do this.");
  }
}

/**
 * A deactivated club's team can still wind up its own records, such as a last
 * register or a reply. Whatever else staff do needs this. Gives the club.
 */
export async function requireWorksAtActive(
  db: Firestore,
  staff: User,
  clubId: string,
  transaction?: Transaction,
): Promise<Club> {
  requireWorksAt(staff, clubId);
  return requireActive(await readClub(db, clubId, transaction));
}
