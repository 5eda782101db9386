import {forgetMessages} from '../../../functions/src/messages/forgetMessages';
import {givenClub, givenHomeClub} from '../../support/clubs';
import {givenMessage} from '../../support/messages';
import {OUTSIDERS} from '../../support/outsiders';
import {givenAdmin, givenMember, givenStaff} from '../../support/people';
import {server, stored, withBrokenPush} from '../../support/server';

let member, staff, ours, theirs;
beforeEach(async () => {
  member = await givenMember({pushOptIn: false});
  staff = await givenStaff();
  [ours, theirs] = await givenMessage(member, {
    clubs: [await givenHomeClub(), await givenClub()],
  });
});

const latest = copy => stored('contactMessages', copy.id);
const markRead = () => staff.call('markMessageRead', {id: ours.id});
const answer = (reply = 'Yes, at the desk.', instance = server) =>
  staff.call('replyToMessage', {id: ours.id, reply}, instance);

test('opening a message marks it read', async () => {
  await markRead();

  expect(await latest(ours)).toMatchObject({state: 'read'});
});

test('one club reading changes nothing for the other', async () => {
  await markRead();

  expect(await latest(theirs)).toEqual(theirs);
});

test('a reply marks the message answered', async () => {
  await answer('Yes, at the desk.');

  expect(await latest(ours)).toMatchObject({
    state: 'answered',
    reply: 'Yes, at the desk.',
  });
});

test('one club answering changes nothing for the other', async () => {
  await answer();

  expect(await latest(theirs)).toEqual(theirs);
});

test('a late read mark leaves an answered message answered', async () => {
  await answer();

  await markRead();

  expect(await latest(ours)).toMatchObject({state: 'answered'});
});

test('a reply notifies the member, even with news push off', async () => {
  await answer('Yes, at the desk.');

  expect(member.pushes()).toEqual([
    {
      title: 'Riverside replied',
      body: 'Yes, at the desk.',
      link: {to: 'messages'},
    },
  ]);
});

test('a retried reply notifies once', async () => {
  await answer();

  await answer();

  expect(member.pushes()).toHaveLength(1);
});

test("each club's reply has its own notification", async () => {
  const admin = await givenAdmin();
  await answer();

  await admin.call('replyToMessage', {id: theirs.id, reply: 'Not here.'});

  expect(member.pushes()).toMatchObject([
    {title: 'Riverside replied'},
    {title: 'Old Town replied'},
  ]);
});

test('a second reply does not overwrite the first', async () => {
  await answer('Yes.');

  await expect(answer('No.')).rejects.toMatchObject({code: 'conflict'});
});

test('with a sender that throws, the reply is still stored', async () => {
  await answer('Yes.', withBrokenPush());

  expect(await latest(ours)).toMatchObject({reply: 'Yes.'});
});

test.each([
  ['a blank reply', ' \n '],
  ['a reply of 2,001 characters', 'x'.repeat(2001)],
])('%s is refused', async (_, reply) => {
  await expect(answer(reply)).rejects.toMatchObject({field: 'reply'});
});

test('a reply to a deleted account is refused', async () => {
  await forgetMessages(server, member.id);

  await expect(answer()).rejects.toMatchObject({code: 'closed'});
});

describe.each(['markMessageRead', 'replyToMessage'])('%s', name => {
  const callOn = (id, person = staff) => person.call(name, {id, reply: 'Yes.'});

  test.each(OUTSIDERS)('refuses %s', async (_, givenOutsider) => {
    await expect(callOn(ours.id, await givenOutsider())).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });

  test("refuses the other club's copy of the same message", async () => {
    await expect(callOn(theirs.id)).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });

  test('refuses a message that does not exist', async () => {
    await expect(callOn('nothing')).rejects.toMatchObject({code: 'not-found'});
  });

  test('refuses an id that is a path', async () => {
    await expect(callOn('a/b')).rejects.toMatchObject({code: 'invalid'});
  });
});
