import type {Firestore} from 'firebase-admin/firestore';
import {MAX_SLOT_MINUTES} from '../../../src/domain/assessments/calls';
import type {Session} from '../../../src/domain/booking/session';
import {
  clashesOf,
  slotClashesOf,
  type Clash,
} from '../../../src/domain/schedule/clashes';
import {MAX_DURATION_MIN} from '../../../src/domain/schedule/classType';
import {MINUTE} from '../../../src/domain/time';
import {collectionOf, dataOf} from '../core/documents';

function readOverlapping(
  db: Firestore,
  {clubId, startsAt, endsAt}: Session,
): Promise<Session[]> {
  return collectionOf(db, 'sessions')
    .where('clubId', '==', clubId)
    .where('startsAt', '>', startsAt - MAX_DURATION_MIN * MINUTE)
    .where('startsAt', '<', endsAt)
    .where('endsAt', '>', startsAt)
    .orderBy('startsAt')
    .orderBy('endsAt')
    .get()
    .then(dataOf);
}

async function findSlotClashes(
  db: Firestore,
  session: Session,
): Promise<Clash[]> {
  const {coachId, startsAt, endsAt} = session;
  if (coachId === null) {
    return [];
  }
  const nearby = await collectionOf(db, 'assessmentSlots')
    .where('coachId', '==', coachId)
    .where('startsAt', '>', startsAt - MAX_SLOT_MINUTES * MINUTE)
    .where('startsAt', '<', endsAt)
    .get();
  return slotClashesOf(session, dataOf(nearby));
}

/** A query for each session reads far less than the months that a series spans. */
export async function findClashes(
  db: Firestore,
  planned: Session[],
): Promise<Clash[]> {
  const [overlapping, slotClashes] = await Promise.all([
    Promise.all(planned.map(session => readOverlapping(db, session))),
    Promise.all(planned.map(session => findSlotClashes(db, session))),
  ]);
  return [...clashesOf(planned, overlapping.flat()), ...slotClashes.flat()];
}
