import type {Firestore} from 'firebase-admin/firestore';
import {withoutCoach} from '../../../src/domain/network/leaving';
import type {Context} from '../core/context';
import {collectionOf} from '../core/documents';

function coachedBy(db: Firestore, coachId: string) {
  return collectionOf(db, 'sessions').where('coachId', '==', coachId).select();
}

/** The sessions go ahead without a coach, and those booked are told. */
export async function takeOffFutureSessions(
  {db, clock, rosters}: Context,
  coachId: string,
): Promise<void> {
  const {docs} = await coachedBy(db, coachId)
    .where('startsAt', '>', clock())
    .get();
  await rosters.changeEach(docs, {
    others: 'everyone',
    apply: (roster, now) => withoutCoach(roster, coachId, now),
  });
}

export async function takeOffAllSessions(
  context: Context,
  coachId: string,
): Promise<void> {
  await takeOffFutureSessions(context, coachId);
  const {docs: past} = await coachedBy(context.db, coachId).get();
  await context.rosters.changeEach(past, {
    apply: (roster, now) => withoutCoach(roster, coachId, now),
  });
}
