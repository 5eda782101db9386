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
import {readClub, requireActive} from '../core/clubs';
import type {Services} from '../core/context';
import {collectionOf, dataOf, docOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

async function startOfDayAtHome(
  {db, clock}: Services,
  {homeClubId}: User,
): Promise<Instant> {
  if (!homeClubId) {
    throw new Refusal('not-allowed', 'Choose your home club first.');
  }
  const {timeZone} = await readClub(db, homeClubId);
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
  const clubs = await Promise.all(message.clubIds.map(id => readClub(db, id)));
  clubs.forEach(club => requireActive(club, 'clubIds'));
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
