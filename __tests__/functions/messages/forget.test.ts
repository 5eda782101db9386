import {storeAll} from '../../../dev/seed/storeAll';
import {forgetMessages} from '../../../functions/src/messages/forgetMessages';
import {givenMessage} from '../../support/messages';
import {givenMember, givenStaff} from '../../support/people';
import {allStored, server} from '../../support/server';

let member;
beforeEach(async () => {
  member = await givenMember();
});

test('the club keeps the message, without who wrote it', async () => {
  await givenMessage(member, {body: 'Call me on 06 39 98 00 01. Lena'});

  await forgetMessages(server, member.id);

  expect(await allStored('contactMessages')).toMatchObject([
    {userId: null, sender: null, body: 'Call me on [removed]. [removed]'},
  ]);
});

test("the name leaves the club's reply too", async () => {
  const [{id}] = await givenMessage(member);
  await (await givenStaff()).call('replyToMessage', {id, reply: 'Yes, Lena.'});

  await forgetMessages(server, member.id);

  expect(await allStored('contactMessages')).toMatchObject([
    {reply: 'Yes, [removed].'},
  ]);
});

test('it works when the profile has already gone', async () => {
  await givenMessage(member, {body: 'From Lena'});
  await server.db.doc(`users/${member.id}`).delete();

  await forgetMessages(server, member.id);

  expect(await allStored('contactMessages')).toMatchObject([
    {sender: null, body: 'From [removed]'},
  ]);
});

test('a long history is forgotten whole', async () => {
  const [copy] = await givenMessage(member);
  const history = Array.from({length: 150}, (_, index) => ({
    ...copy,
    id: `old-${index}`,
  }));
  await storeAll(server.db, 'contactMessages', history);

  await forgetMessages(server, member.id);

  expect(await allStored('contactMessages')).not.toContainEqual(
    expect.objectContaining({userId: member.id}),
  );
});

test("another member's messages stay as they are", async () => {
  const others = await givenMessage(await givenMember());

  await forgetMessages(server, member.id);

  expect(await allStored('contactMessages')).toEqual(others);
});
