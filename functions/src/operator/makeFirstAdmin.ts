import type {User} from '../../../src/domain/account/user';
import {emailField} from '../../../src/domain/fields';
import {Refusal} from '../../../src/domain/refusal';
import type {Services} from '../core/context';
import {collectionOf, dataOf, docOf} from '../core/documents';
import {parseInput} from '../core/parseInput';
import {findAdminBesides} from '../network/admins';
import {claimRole} from '../network/claimRole';

/** Run again for the same person, it finishes what was cut short. */
export async function makeFirstAdmin(
  services: Services,
  typedEmail: string,
): Promise<User> {
  const {db} = services;
  const email = parseInput(emailField, typedEmail);

  const admin = await db.runTransaction(async transaction => {
    const [user] = dataOf(
      await transaction.get(
        collectionOf(db, 'users').where('email', '==', email).limit(1),
      ),
    );
    if (!user) {
      throw new Refusal(
        'not-found',
        `Nobody has signed up as ${email}. Create the account in the app, then run this again.`,
      );
    }
    const other = await findAdminBesides(db, transaction, user);
    if (other) {
      throw new Refusal(
        'conflict',
        `${other.email} is already an admin, and can add others in the app under Network admin > People.`,
      );
    }
    const promoted: User = {...user, role: 'admin', staffClubId: null};
    transaction.set(docOf(db, 'users', user.id), promoted);
    return promoted;
  });

  await claimRole(services, admin.id, admin.role);
  return admin;
}
