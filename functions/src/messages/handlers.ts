import type {Firestore} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import {
  copyChoiceSchema,
  replySchema,
} from '../../../src/domain/messages/calls';
import type {ContactMessage} from '../../../src/domain/messages/contactMessage';
import {opened, withReply} from '../../../src/domain/messages/copies';
import {PUSH_EXCERPT_LENGTH} from '../../../src/domain/push/notification';
import {excerpt} from '../../../src/domain/text';
import {requireStaff, requireWorksAt} from '../core/access';
import {readClub} from '../core/clubs';
import {docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {tellAfterCommit} from '../push/tellAfterCommit';
import {sendMessage} from './sendMessage';

function changeCopy(
  db: Firestore,
  staff: User,
  id: string,
  change: (copy: ContactMessage) => ContactMessage,
): Promise<ContactMessage> {
  const ref = docOf(db, 'contactMessages', id);
  return db.runTransaction(async transaction => {
    const copy = requireFound(await transaction.get(ref), 'message');
    requireWorksAt(staff, copy.clubId);
    const changed = change(copy);
    transaction.set(ref, changed);
    return changed;
  });
}

const markMessageRead: Handler<'markMessageRead'> = async (
  context,
  caller,
  data,
) => {
  const staff = await requireStaff(context, caller);
  const {id} = parseInput(copyChoiceSchema, data);
  await changeCopy(context.db, staff, id, opened);
};

const replyToMessage: Handler<'replyToMessage'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock, push} = context;
  const staff = await requireStaff(context, caller);
  const {id, reply} = parseInput(replySchema, data);
  const {userId, clubId} = await changeCopy(db, staff, id, copy =>
    withReply(copy, reply, clock()),
  );

  await tellAfterCommit(context, async () => {
    const club = await readClub(db, clubId);
    await push.send(
      userId ? [userId] : [],
      `${club.name} replied`,
      excerpt(reply, PUSH_EXCERPT_LENGTH),
      {link: {to: 'messages'}, onceKey: `reply-${id}`},
    );
  });
};

export const messageHandlers = {sendMessage, markMessageRead, replyToMessage};
