import type {Firestore} from 'firebase-admin/firestore';
import {searchKeysOf} from '../../../src/domain/account/searchKeys';
import {fullName, shortName, type User} from '../../../src/domain/account/user';
import {withCurrentName} from '../../../src/domain/booking/roster';
import {editSession} from '../../../src/domain/booking/sessionChanges';
import {renameCoachOnSlots} from '../assessments/renameCoachOnSlots';
import {isAccountOpen} from '../core/accounts';
import type {Context} from '../core/context';
import {collectionOf, dataOf, docOf} from '../core/documents';

const COPIED_FIELDS = ['firstName', 'lastName', 'phone', 'homeClubId'] as const;

/** Reads the profile afresh, since triggers can run late, twice or out of order. */
function refreshCopies(
  db: Firestore,
  userId: string,
): Promise<User | undefined> {
  return db.runTransaction(async transaction => {
    const [profile, isOpen, ownReferral, friends, slots] = await Promise.all([
      transaction.get(docOf(db, 'users', userId)),
      isAccountOpen(db, transaction, userId),
      transaction.get(docOf(db, 'referrals', userId)),
      transaction.get(
        collectionOf(db, 'referrals').where('referrerId', '==', userId),
      ),
      transaction.get(
        collectionOf(db, 'assessmentSlots').where('memberId', '==', userId),
      ),
    ]);
    const user = profile.data();
    if (!user || !isOpen) {
      return undefined;
    }

    transaction.update(profile.ref, {searchKeys: searchKeysOf(user)});
    transaction.update(docOf(db, 'allowances', userId), {
      memberName: fullName(user),
    });
    slots.forEach(slot =>
      transaction.update(slot.ref, {memberName: fullName(user)}),
    );
    friends.forEach(friend =>
      transaction.update(friend.ref, {referrerName: shortName(user)}),
    );
    const referral = ownReferral.data();
    if (referral) {
      const clubId =
        referral.state === 'pending' ? user.homeClubId : referral.clubId;
      transaction.update(ownReferral.ref, {
        refereeName: shortName(user),
        clubId,
      });
    }
    return user;
  });
}

async function renameOnUpcomingClasses(
  {db, clock, rosters}: Context,
  user: User,
): Promise<void> {
  const [bookings, coached] = await Promise.all([
    collectionOf(db, 'bookings')
      .where('userId', '==', user.id)
      .where('endsAt', '>', clock())
      .orderBy('endsAt', 'desc')
      .get(),
    collectionOf(db, 'sessions')
      .where('coachId', '==', user.id)
      .where('startsAt', '>', clock())
      .get(),
  ]);
  const booked = dataOf(bookings).map(({sessionId}) => ({id: sessionId}));
  await rosters.changeEach(booked, {
    userId: user.id,
    apply: roster => withCurrentName(roster, user.id),
  });
  const misnamed = dataOf(coached).filter(
    ({state, coachName}) =>
      state === 'scheduled' && coachName !== user.firstName,
  );
  await rosters.changeEach(misnamed, {
    apply: (roster, now) =>
      editSession(roster, {coachName: user.firstName}, now),
  });
}

/** Members write their own profile, so its copies are brought up to date here. */
export async function spreadProfile(
  context: Context,
  before: User,
  after: User,
): Promise<void> {
  if (COPIED_FIELDS.every(field => before[field] === after[field])) {
    return;
  }
  const user = await refreshCopies(context.db, after.id);
  if (user && fullName(before) !== fullName(after)) {
    await renameOnUpcomingClasses(context, user);
    await renameCoachOnSlots(context, user);
  }
}
