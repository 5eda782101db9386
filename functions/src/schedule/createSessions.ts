import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Session} from '../../../src/domain/booking/session';
import {Refusal} from '../../../src/domain/refusal';
import {newSessionsSchema} from '../../../src/domain/schedule/calls';
import {planSessions, requireOffered} from '../../../src/domain/schedule/plan';
import {requireStaff, requireWorksAt} from '../core/access';
import {readClub, requireActive} from '../core/clubs';
import {docOf, readExisting} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {readCoaching} from './coaches';
import {findClashes} from './findClashes';

const ENTERED_FIELDS = [
  'classTypeId',
  'startsAt',
  'room',
  'coachId',
  'capacity',
] as const;

/** A repeated request writes nothing, since members may have booked since. */
async function storeOnce(
  db: Firestore,
  transaction: Transaction,
  planned: Session[],
): Promise<void> {
  const refOf = ({id}: Session) => docOf(db, 'sessions', id);
  const stored = await readExisting(transaction, planned.map(refOf));
  if (stored.length === 0) {
    planned.forEach(session => transaction.create(refOf(session), session));
    return;
  }
  const isRepeat = planned.every((session, index) =>
    ENTERED_FIELDS.every(field => session[field] === stored[index]?.[field]),
  );
  if (!isRepeat) {
    throw new Refusal(
      'conflict',
      'Your first attempt was saved after all. Go back to the timetable to change it.',
    );
  }
}

export const createSessions: Handler<'createSessions'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock} = context;
  const staff = await requireStaff(context, caller);
  const plan = parseInput(newSessionsSchema, data);
  requireWorksAt(staff, plan.clubId);
  const coaching = await readCoaching(db, plan.coachId ?? null, plan.clubId);

  return db.runTransaction(async transaction => {
    const [club, storedClass] = await Promise.all([
      readClub(db, plan.clubId, transaction),
      transaction.get(docOf(db, 'classTypes', plan.classTypeId)),
    ]);
    requireActive(club);
    const classType = requireOffered(storedClass.data(), club.id);
    const planned = planSessions(plan, {club, classType, coaching}, clock());

    // Read outside the transaction: a warning must not hold up bookings.
    const clashes = plan.allowClashes ? [] : await findClashes(db, planned);
    if (clashes.length > 0) {
      return {sessionIds: [], clashes};
    }
    await storeOnce(db, transaction, planned);
    return {sessionIds: planned.map(({id}) => id), clashes: []};
  });
};
