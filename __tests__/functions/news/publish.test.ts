import {HOUR} from '../../../src/domain/time';
import {givenClub} from '../../support/clubs';
import {givenNews, newsDraft} from '../../support/news';
import {OUTSIDERS} from '../../support/outsiders';
import {givenAdmin, givenCoach, givenStaff} from '../../support/people';
import {allStored, now, setNow, stored} from '../../support/server';

const correctionOf = ({id}) => ({
  id,
  title: 'Sauna open',
  body: 'It is back early.',
  sendPush: false,
});

let staff;
beforeEach(async () => {
  staff = await givenStaff();
});

test("an item is dated by the server's clock", async () => {
  setNow(Date.UTC(2027, 2, 1));

  await staff.call('publishNews', await newsDraft({publishedAt: 1}));

  expect(await allStored('newsItems')).toMatchObject([
    {title: 'Sauna closed', publishedAt: Date.UTC(2027, 2, 1)},
  ]);
});

test.each([
  ['a coach', () => givenCoach()],
  [
    'an admin from elsewhere',
    async () => givenAdmin({club: await givenClub()}),
  ],
])('%s can publish', async (_, givenPerson) => {
  const person = await givenPerson();

  await person.call('publishNews', await newsDraft());

  expect(await allStored('newsItems')).toHaveLength(1);
});

test('a retry gives one item, with the latest wording', async () => {
  const draft = await newsDraft();
  await staff.call('publishNews', draft);

  await staff.call('publishNews', {...draft, title: 'Sauna shut'});

  expect(await allStored('newsItems')).toMatchObject([{title: 'Sauna shut'}]);
});

test('pasted text is tidied and keeps its paragraphs', async () => {
  const pasted = {title: ' Sauna\n closed\u200b', body: 'One\r\n\r\nTwo\n'};

  await staff.call('publishNews', await newsDraft(pasted));

  expect(await allStored('newsItems')).toMatchObject([
    {title: 'Sauna closed', body: 'One\n\nTwo'},
  ]);
});

test.each([
  ['a blank title', 'title', '  '],
  ['a title of 81 characters', 'title', 'x'.repeat(81)],
  ['a missing text', 'body', undefined],
  ['a text of 5,001 characters', 'body', 'x'.repeat(5001)],
  ['a text that is an object', 'body', {text: 'Hello'}],
  ['a toggle that is text', 'sendPush', 'false'],
  ['an id that is a path', 'id', 'a/b/c'],
])('%s is refused', async (_, field, value) => {
  const draft = await newsDraft({[field]: value});

  await expect(staff.call('publishNews', draft)).rejects.toMatchObject({
    code: 'invalid',
    field,
  });
});

test('an inactive club publishes nothing', async () => {
  const admin = await givenAdmin();
  const draft = await newsDraft({club: await givenClub({active: false})});

  await expect(admin.call('publishNews', draft)).rejects.toMatchObject({
    code: 'closed',
  });
});

test("publishing under the id of another club's item is refused", async () => {
  const {id} = await givenNews({club: await givenClub()});

  await expect(
    staff.call('publishNews', await newsDraft({id})),
  ).rejects.toMatchObject({code: 'not-allowed'});
});

test('a correction changes the words and keeps the date', async () => {
  const item = await givenNews({publishedAt: now() - HOUR});

  await staff.call('correctNews', correctionOf(item));

  expect(await stored('newsItems', item.id)).toEqual({
    ...item,
    title: 'Sauna open',
    body: 'It is back early.',
  });
});

test('a correction does not bring a removed item back', async () => {
  const item = await givenNews();
  await staff.call('removeNews', {id: item.id});

  await expect(
    staff.call('correctNews', correctionOf(item)),
  ).rejects.toMatchObject({code: 'not-found'});
});

test('removing is safe to repeat', async () => {
  const {id} = await givenNews();
  await staff.call('removeNews', {id});

  await staff.call('removeNews', {id});

  expect(await allStored('newsItems')).toEqual([]);
});

describe.each([
  ['publishNews', () => newsDraft()],
  ['correctNews', async () => correctionOf(await givenNews())],
  ['removeNews', async () => ({id: (await givenNews()).id})],
])('%s', (name, givenInput) => {
  test.each(OUTSIDERS)('refuses %s', async (_, givenOutsider) => {
    const outsider = await givenOutsider();

    await expect(outsider.call(name, await givenInput())).rejects.toMatchObject(
      {code: 'not-allowed'},
    );
  });

  test('refuses a call without input', async () => {
    await expect(staff.call(name, null)).rejects.toMatchObject({
      code: 'invalid',
    });
  });
});
