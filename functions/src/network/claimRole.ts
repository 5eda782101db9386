import type {Role} from '../../../src/domain/account/user';
import type {Services} from '../core/context';
import {docOf, requireFound} from '../core/documents';

/**
 * Puts a role that is stored on the profile into the person's custom claims,
 * and tells their app. Auth takes no part in transactions, so when two changes
 * cross, this goes on until the claim matches the profile.
 */
export async function claimRole(
  services: Services,
  userId: string,
  role: Role,
): Promise<void> {
  const {db, auth, clock} = services;
  const profile = docOf(db, 'users', userId);
  await auth.setCustomUserClaims(userId, {role});
  const latest = requireFound(await profile.get(), 'account');
  if (latest.role === role) {
    await profile.update({claimsSetAt: clock()});
  } else {
    await claimRole(services, userId, latest.role);
  }
}
