import type {Firestore} from 'firebase-admin/firestore';
import {withoutMember} from '../../../src/domain/network/leaving';
import {forgetAssessments} from '../assessments/forgetAssessments';
import type {Context} from '../core/context';
import {collectionOf, dataOf, docOf} from '../core/documents';
import {forgetMessages} from '../messages/forgetMessages';
import {takeOffAllSessions} from '../network/coachedSessions';

async function forgetBookings({db, clock, rosters}: Context, userId: string) {
  const latestFirst = await collectionOf(db, 'bookings')
    .where('userId', '==', userId)
    .orderBy('endsAt', 'desc')
    .get();
  const sessions = dataOf(latestFirst)
    .filter(
      ({memberName, startsAt}) => memberName !== null || startsAt > clock(),
    )
    .map(({sessionId}) => ({id: sessionId}));
  await rosters.changeEach(sessions, {
    userId,
    others: 'waitlist',
    apply: (roster, now) => withoutMember(roster, userId, now),
  });
}

function forgetReferrals(db: Firestore, userId: string) {
  return db.runTransaction(async transaction => {
    const [own, friends] = await Promise.all([
      transaction.get(docOf(db, 'referrals', userId)),
      transaction.get(
        collectionOf(db, 'referrals').where('referrerId', '==', userId),
      ),
    ]);
    friends.forEach(({ref}) => transaction.update(ref, {referrerName: null}));
    const state = own.data()?.state;
    if (state) {
      transaction.update(own.ref, {
        refereeName: null,
        // Staff could never confirm it now.
        state: state === 'pending' ? 'rejected' : state,
      });
    }
  });
}

/**
 * Gives up what the person holds, and takes their name out of what the clubs
 * keep. Their allowance must be gone, and their profile still there.
 */
export async function leaveClubRecords(
  context: Context,
  userId: string,
): Promise<void> {
  await forgetBookings(context, userId);
  await takeOffAllSessions(context, userId);
  await forgetAssessments(context, userId);
  await forgetMessages(context, userId);
  await forgetReferrals(context.db, userId);
}
