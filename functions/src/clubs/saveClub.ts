import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {cancelSession} from '../../../src/domain/booking/sessionChanges';
import type {Club} from '../../../src/domain/clubs/club';
import {clubSchema} from '../../../src/domain/clubs/clubSchema';
import {Refusal} from '../../../src/domain/refusal';
import {cancelFutureSlots} from '../assessments/cancelFutureSlots';
import type {RosterChange} from '../booking/commitChanges';
import {requireAdmin} from '../core/access';
import type {Context} from '../core/context';
import {collectionOf, dataOf, docOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {storeClub} from './storeClub';

/** Those still to come or just started, since the others are settled. */
function unsettledSessions(db: Firestore, clubId: string) {
  return collectionOf(db, 'sessions')
    .where('clubId', '==', clubId)
    .where('settled', '==', false);
}

async function requireFreeShortCode(
  db: Firestore,
  transaction: Transaction,
  shortCode: string,
): Promise<void> {
  const [owner] = dataOf(
    await transaction.get(
      collectionOf(db, 'clubs').where('shortCode', '==', shortCode).limit(1),
    ),
  );
  if (owner) {
    throw new Refusal(
      'conflict',
      `${owner.name} already uses this short code.`,
      'shortCode',
    );
  }
}

function requireSameShortCode(stored: Club, club: Club): void {
  if (stored.shortCode !== club.shortCode) {
    throw new Refusal(
      'invalid',
      `The short code stays ${stored.shortCode}: it is printed in the machines' QR codes.`,
      'shortCode',
    );
  }
}

/** Another zone would show every published time at another hour. */
async function requireNothingPublished(
  {db, clock}: Context,
  transaction: Transaction,
  clubId: string,
): Promise<void> {
  const [sessions, slots] = await Promise.all([
    transaction.get(unsettledSessions(db, clubId).limit(1)),
    transaction.get(
      collectionOf(db, 'assessmentSlots')
        .where('clubId', '==', clubId)
        .where('state', 'in', ['open', 'booked'])
        .where('startsAt', '>', clock())
        .limit(1),
    ),
  ]);
  if (!sessions.empty || !slots.empty) {
    throw new Refusal(
      'conflict',
      'This would shift the times of upcoming sessions and assessments. Cancel them first.',
      'timeZone',
    );
  }
}

const cancelUnlessStarted: RosterChange = {
  others: 'everyone',
  apply: (roster, now) =>
    now < roster.session.startsAt ? cancelSession(roster, now) : roster,
};

async function cancelAllToCome(context: Context, clubId: string) {
  const {db, rosters} = context;
  const sessions = dataOf(await unsettledSessions(db, clubId).get()).sort(
    (a, b) => a.startsAt - b.startsAt,
  );
  await rosters.changeEach(sessions, cancelUnlessStarted);
  await cancelFutureSlots(context, {clubId});
}

/** Saving an inactive club again finishes a deactivation that was cut short. */
export const saveClub: Handler<'saveClub'> = async (context, caller, data) => {
  await requireAdmin(context, caller);
  const club = parseInput(clubSchema, data);
  const {db} = context;

  await db.runTransaction(async transaction => {
    const stored = (await transaction.get(docOf(db, 'clubs', club.id))).data();
    if (stored) {
      requireSameShortCode(stored, club);
    } else {
      await requireFreeShortCode(db, transaction, club.shortCode);
    }
    if (stored && stored.timeZone !== club.timeZone) {
      await requireNothingPublished(context, transaction, club.id);
    }
    storeClub(db, transaction, club);
  });

  if (!club.active) {
    await cancelAllToCome(context, club.id);
  }
};
