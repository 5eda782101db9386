import {instantAt} from '../../../src/domain/time';
import {givenClub, givenHomeClub} from '../../support/clubs';
import {givenMessages, messageDraft} from '../../support/messages';
import {givenMember} from '../../support/people';
import {allStored, server, setNow} from '../../support/server';

let member, riverside;
beforeEach(async () => {
  riverside = await givenHomeClub();
  member = await givenMember();
});

const send = async details =>
  member.call('sendMessage', await messageDraft(details));

test('each chosen club gets its own copy, in the state sent', async () => {
  const oldTown = await givenClub();

  await send({clubs: [riverside, oldTown]});

  expect(await allStored('contactMessages')).toMatchObject([
    {clubId: riverside.id, subject: 'Towels', state: 'sent', reply: null},
    {clubId: oldTown.id, subject: 'Towels', state: 'sent', reply: null},
  ]);
});

test('the sender is whoever calls, whatever the input says', async () => {
  await send({userId: 'someone', sender: {name: 'Someone Else'}});

  expect(await allStored('contactMessages')).toMatchObject([
    {userId: member.id, sender: {name: 'Lena Martin', email: member.email}},
  ]);
});

test('a club chosen twice gets one copy', async () => {
  await send({clubs: [riverside, riverside]});

  expect(await allStored('contactMessages')).toHaveLength(1);
});

test('a retry changes nothing', async () => {
  await send({messageId: 'one'});
  const before = await allStored('contactMessages');

  await send({messageId: 'one'});

  expect(await allStored('contactMessages')).toEqual(before);
});

test('a reworded retry is told that the first wording arrived', async () => {
  await send({messageId: 'one'});

  await expect(send({messageId: 'one', body: 'Or two?'})).rejects.toMatchObject(
    {code: 'conflict'},
  );
});

test.each([
  ['no club', 'clubIds', []],
  ['11 clubs', 'clubIds', [...'abcdefghijk']],
  ['clubs that are not a list', 'clubIds', 'riverside'],
  ['a blank subject', 'subject', ' \u200b'],
  ['a subject of 81 characters', 'subject', 'x'.repeat(81)],
  ['no text', 'body', undefined],
  ['a text of 2,001 characters', 'body', 'x'.repeat(2001)],
  ['an id that is a path', 'messageId', 'a/b/c'],
])('a message with %s is refused', async (_, field, value) => {
  await expect(send({[field]: value})).rejects.toMatchObject({
    code: 'invalid',
    field,
  });
});

test('a club that does not exist is refused', async () => {
  await expect(send({clubIds: ['nowhere']})).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('one inactive club stops the whole message', async () => {
  const clubs = [riverside, await givenClub({active: false})];

  await expect(send({clubs})).rejects.toThrow('Old Town is no longer open.');
  expect(await allStored('contactMessages')).toEqual([]);
});

test('a deleted account sends nothing', async () => {
  await server.db.doc(`users/${member.id}`).delete();

  await expect(send()).rejects.toMatchObject({code: 'not-allowed'});
});

describe('the daily limit', () => {
  beforeEach(() => setNow(instantAt('2027-03-01', '23:59', 'Europe/Paris')));

  test('refuses the 21st message, and names the limit', async () => {
    await givenMessages(member, 20);

    await expect(send()).rejects.toMatchObject({
      code: 'limit-reached',
      message: 'You can send 20 messages a day. Try again tomorrow.',
    });
  });

  test('counts a message to two clubs once', async () => {
    await givenMessages(member, 19, {clubs: [riverside, await givenClub()]});

    await expect(send()).resolves.toBeUndefined();
  });

  test('lets the 20th message be retried', async () => {
    await givenMessages(member, 19);
    await send({messageId: 'last'});

    await expect(send({messageId: 'last'})).resolves.toBeUndefined();
  });

  test('holds when two messages race for the last place', async () => {
    await givenMessages(member, 19);

    await Promise.allSettled([send(), send()]);

    expect(await allStored('contactMessages')).toHaveLength(20);
  });

  test("starts again at the home club's midnight", async () => {
    await givenMessages(member, 20);

    setNow(instantAt('2027-03-02', '00:00', 'Europe/Paris'));

    await expect(send()).resolves.toBeUndefined();
  });
});
