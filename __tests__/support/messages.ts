import {newId} from '../../src/domain/ids';
import {givenHomeClub} from './clubs';
import {allStored} from './server';

/** What a member hands to `sendMessage`. By default it is for Riverside. */
export async function messageDraft({clubs, ...details} = {}) {
  return {
    messageId: newId(),
    clubIds: (clubs ?? [await givenHomeClub()]).map(club => club.id),
    subject: 'Towels',
    body: 'Can I hire one?',
    ...details,
  };
}

/** Sends a message, and gives its copies in the order of its clubs. */
export async function givenMessage(member, details) {
  const draft = await messageDraft(details);
  await member.call('sendMessage', draft);
  return (await allStored('contactMessages')).filter(
    copy => copy.messageId === draft.messageId,
  );
}

export async function givenMessages(member, count, details) {
  for (let sent = 0; sent < count; sent++) {
    await member.call('sendMessage', await messageDraft(details));
  }
}
