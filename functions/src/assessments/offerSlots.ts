import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import {
  periodOf,
  type AssessmentSlot,
} from '../../../src/domain/assessments/assessment';
import {
  slotChoiceSchema,
  slotRunSchema,
} from '../../../src/domain/assessments/calls';
import {reopen} from '../../../src/domain/assessments/coachRules';
import {
  requireFreeTime,
  requirePublishable,
  requireSameRun,
  slotIdsOf,
  slotsOfRun,
  type Diary,
} from '../../../src/domain/assessments/slotRun';
import type {Club} from '../../../src/domain/clubs/club';
import {Refusal} from '../../../src/domain/refusal';
import {DAY} from '../../../src/domain/time';
import {requireCoach, requireWorksAt} from '../core/access';
import {readClub, requireActive} from '../core/clubs';
import {collectionOf, dataOf, docOf, readExisting} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {changeSlot} from './changeSlot';

async function requireActiveWorkplace(
  db: Firestore,
  {staffClubId}: User,
): Promise<Club> {
  if (!staffClubId) {
    throw new Refusal('not-allowed', 'Only a coach with a club can do this.');
  }
  return requireActive(await readClub(db, staffClubId));
}

/** All of the coach's slots and classes that could overlap the wanted ones. */
async function readDiary(
  db: Firestore,
  transaction: Transaction,
  coachId: string,
  wanted: AssessmentSlot[],
): Promise<Diary> {
  const from = Math.min(...wanted.map(slot => slot.startsAt)) - DAY;
  const until = Math.max(...wanted.map(slot => periodOf(slot).endsAt));
  const nearby = <Name extends 'assessmentSlots' | 'sessions'>(name: Name) =>
    collectionOf(db, name)
      .where('coachId', '==', coachId)
      .where('startsAt', '>', from)
      .where('startsAt', '<', until);

  const [slots, classes] = await Promise.all([
    transaction.get(nearby('assessmentSlots')),
    // Outside the transaction, whose lock would hold up members booking them.
    nearby('sessions').get(),
  ]);
  return {slots: dataOf(slots), classes: dataOf(classes)};
}

export const publishSlots: Handler<'publishSlots'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock} = context;
  const coach = await requireCoach(context, caller);
  const run = parseInput(slotRunSchema, data);
  const club = await requireActiveWorkplace(db, coach);
  const slots = slotsOfRun(run, coach, club);
  const refOf = (id: string) => docOf(db, 'assessmentSlots', id);

  await db.runTransaction(async transaction => {
    const published = await readExisting(
      transaction,
      slotIdsOf(run.runId).map(refOf),
    );
    if (published.length > 0) {
      requireSameRun(published, slots);
      return;
    }
    requirePublishable(run, club, clock());
    const diary = await readDiary(db, transaction, coach.id, slots);
    requireFreeTime(slots, diary, club);
    slots.forEach(slot => transaction.create(refOf(slot.id), slot));
  });
};

export const reopenSlot: Handler<'reopenSlot'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock} = context;
  const coach = await requireCoach(context, caller);
  const {slotId} = parseInput(slotChoiceSchema, data);
  const club = await requireActiveWorkplace(db, coach);

  await changeSlot(context, slotId, async (slot, transaction) => {
    requireWorksAt(coach, slot.clubId);
    const reopened = reopen(slot, coach.id, clock());
    if (slot.state === 'cancelled') {
      const diary = await readDiary(db, transaction, coach.id, [slot]);
      requireFreeTime([slot], diary, club);
    }
    return reopened;
  });
};
