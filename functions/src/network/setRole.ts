import type {Firestore} from 'firebase-admin/firestore';
import {roleChangeSchema} from '../../../src/domain/network/calls';
import {
  positionOf,
  stopsCoaching,
  type Position,
} from '../../../src/domain/network/team';
import {cancelFutureSlots} from '../assessments/cancelFutureSlots';
import {requireAdmin} from '../core/access';
import {requireOpenAccount} from '../core/accounts';
import {readClub, requireActive} from '../core/clubs';
import {docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {requireNotLastAdmin} from './admins';
import {claimRole} from './claimRole';
import {takeOffFutureSessions} from './coachedSessions';

function storePosition(db: Firestore, userId: string, position: Position) {
  return db.runTransaction(async transaction => {
    const profile = await transaction.get(docOf(db, 'users', userId));
    const user = requireFound(profile, 'account');
    await requireOpenAccount(db, transaction, userId);
    if (position.role !== 'admin') {
      await requireNotLastAdmin(db, transaction, user);
    }
    transaction.update(profile.ref, position);
  });
}

export const setRole: Handler<'setRole'> = async (context, caller, data) => {
  const {db} = context;
  await requireAdmin(context, caller);
  const {userId, role, staffClubId} = parseInput(roleChangeSchema, data);
  const position = positionOf(role, staffClubId);
  if (position.staffClubId) {
    requireActive(await readClub(db, position.staffClubId), 'staffClubId');
  }

  const user = requireFound(await docOf(db, 'users', userId).get(), 'account');
  // Before the role changes, so that a second attempt still finds a coach.
  if (stopsCoaching(user, position)) {
    await takeOffFutureSessions(context, userId);
    await cancelFutureSlots(context, {coachId: userId});
  }
  await storePosition(db, userId, position);
  await claimRole(context, userId, position.role);
};
