import {editSession} from '../../../src/domain/booking/sessionChanges';
import {Refusal} from '../../../src/domain/refusal';
import {
  classChoiceSchema,
  classTypeSchema,
} from '../../../src/domain/schedule/calls';
import {
  requireRoomAmong,
  type ClassType,
} from '../../../src/domain/schedule/classType';
import {
  requireStaff,
  requireWorksAt,
  requireWorksAtActive,
} from '../core/access';
import {readClub, requireActive} from '../core/clubs';
import type {Context} from '../core/context';
import {collectionOf, dataOf, docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

async function copyToUpcomingSessions(
  {db, clock, rosters}: Context,
  {id, name: className, description, color}: ClassType,
): Promise<void> {
  const upcoming = await collectionOf(db, 'sessions')
    .where('classTypeId', '==', id)
    .where('startsAt', '>', clock())
    .get();
  const outdated = dataOf(upcoming)
    .filter(session => session.state === 'scheduled')
    .filter(
      session =>
        session.className !== className ||
        session.description !== description ||
        session.color !== color,
    );
  await rosters.changeEach(outdated, {
    others: 'everyone',
    apply: (roster, now) =>
      editSession(roster, {className, description, color}, now),
  });
}

export const saveClassType: Handler<'saveClassType'> = async (
  context,
  caller,
  data,
) => {
  const {db} = context;
  const staff = await requireStaff(context, caller);
  const input = parseInput(classTypeSchema, data);
  requireWorksAt(staff, input.clubId);

  const saved = await db.runTransaction(async transaction => {
    const [club, own, atClub] = await Promise.all([
      readClub(db, input.clubId, transaction),
      transaction.get(docOf(db, 'classTypes', input.id)),
      transaction.get(
        collectionOf(db, 'classTypes').where('clubId', '==', input.clubId),
      ),
    ]);
    const stored = own.data();
    if (stored && stored.clubId !== input.clubId) {
      throw new Refusal('not-allowed', 'That class belongs to another club.');
    }
    requireActive(club);
    const classType = {...input, archived: stored?.archived ?? false};
    requireRoomAmong(dataOf(atClub), classType);
    transaction.set(own.ref, classType);
    return classType;
  });
  await copyToUpcomingSessions(context, saved);
};

export const removeClassType: Handler<'removeClassType'> = async (
  context,
  caller,
  data,
) => {
  const {db} = context;
  const staff = await requireStaff(context, caller);
  const {classTypeId} = parseInput(classChoiceSchema, data);
  const ref = docOf(db, 'classTypes', classTypeId);

  return db.runTransaction(async transaction => {
    const classType = (await transaction.get(ref)).data();
    if (!classType) {
      return 'deleted';
    }
    requireWorksAt(staff, classType.clubId);
    const anySession = await transaction.get(
      collectionOf(db, 'sessions')
        .where('classTypeId', '==', classTypeId)
        .limit(1),
    );
    if (anySession.empty) {
      transaction.delete(ref);
      return 'deleted';
    }
    transaction.update(ref, {archived: true});
    return 'archived';
  });
};

export const restoreClassType: Handler<'restoreClassType'> = async (
  context,
  caller,
  data,
) => {
  const staff = await requireStaff(context, caller);
  const {classTypeId} = parseInput(classChoiceSchema, data);
  const ref = docOf(context.db, 'classTypes', classTypeId);
  const {clubId} = requireFound(await ref.get(), 'class');
  await requireWorksAtActive(context.db, staff, clubId);
  await ref.update({archived: false});
};
