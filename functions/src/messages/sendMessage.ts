import type {Firestore} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import {newMessageSchema} from '../../../src/domain/messages/calls';
import {
  copiesOf,
  copyIdOf,
  requireSameMessage,
  requireUnderDailyLimit,
} from '../../../src/domain/messages/copies';
import {Refusal} from '../../../src/domain/refusal';
import {dateAt, wholeDay, type Instant} from '../../../src/domain/time';
import {requireUser} from '../core/access';
import {requireOpenAccount} from '../core/accounts';
import type {Services} from '../core/context';
import {collectionOf, dataOf, docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

async function requireOpen(db: Firestore, clubId: string): Promise<void> {
  const club = requireFound(await docOf(db, 'clubs', clubId).get(), 'club');
  if (!club.active) {
    throw new Refusal(
      'closed',
      `${club.name} no longer takes messages.`,
      'clubIds',
    );
  }
}

async function startOfDayAtHome(
  {db, clock}: Services,
  {homeClubId}: User,
): Promise<Instant> {
  if (!homeClubId) {
    throw new Refusal('not-allowed', 'Choose your home club first.');
  }
  const {timeZone} = requireFound(
    await docOf(db, 'clubs', homeClubId).get(),
    'club',
  );
  return wholeDay(dateAt(clock(), timeZone), timeZone).startsAt;
}

export const sendMessage: Handler<'sendMessage'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock} = context;
  const user = await requireUser(context, caller);
  const input = parseInput(newMessageSchema, data);
  const message = {...input, clubIds: [...new Set(input.clubIds)]};
  await Promise.all(message.clubIds.map(clubId => requireOpen(db, clubId)));
  const sentToday = collectionOf(db, 'contactMessages')
    .where('userId', '==', user.id)
    .where('sentAt', '>=', await startOfDayAtHome(context, user))
    .orderBy('sentAt', 'desc');

  await db.runTransaction(async transaction => {
    await requireOpenAccount(db, transaction, user.id);
    const firstCopy = await transaction.get(
      docOf(db, 'contactMessages', copyIdOf(message.messageId, 0)),
    );
    const earlier = firstCopy.data();
    if (earlier) {
      requireSameMessage(earlier, message, user);
      return;
    }
    requireUnderDailyLimit(dataOf(await transaction.get(sentToday)));
    for (const copy of copiesOf(message, user, clock())) {
      transaction.set(docOf(db, 'contactMessages', copy.id), copy);
    }
  });
};
