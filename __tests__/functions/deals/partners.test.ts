import {MAX_PARTNERS} from '../../../src/domain/deals/deal';
import {givenDeal, givenPartner} from '../../support/deals';
import {givenAdmin} from '../../support/people';
import {allStored, stored} from '../../support/server';

const CAFE = {id: 'cafe', name: 'Café des Quais', category: 'Food'};

let admin;
beforeEach(async () => {
  admin = await givenAdmin();
});

test('a pasted name is stored tidied', async () => {
  await admin.call('savePartner', {...CAFE, name: ' Café  des\nQuais\u200b '});

  expect(await allStored('partners')).toMatchObject([CAFE]);
});

test('saving twice makes one partner', async () => {
  await admin.call('savePartner', CAFE);
  await admin.call('savePartner', CAFE);

  expect(await allStored('partners')).toHaveLength(1);
});

test('a name in use is refused, whatever its case and accents', async () => {
  await givenPartner({name: 'CAFE DES QUAIS'});

  await expect(admin.call('savePartner', CAFE)).rejects.toMatchObject({
    code: 'conflict',
    field: 'name',
  });
});

test("a partner's new name and category reach its deals", async () => {
  const deal = await givenDeal();

  await admin.call('savePartner', {...CAFE, id: deal.partnerId});

  expect(await stored('deals', deal.id)).toEqual({
    ...deal,
    partnerName: CAFE.name,
    category: CAFE.category,
  });
});

test.each([
  ['a blank name', {name: '  '}, 'name'],
  ['a name over 60 characters', {name: 'a'.repeat(61)}, 'name'],
  ['a category that is not text', {category: ['Food']}, 'category'],
  ['a path for an id', {id: '../users/lena'}, 'id'],
])('%s is refused', async (_what, changes, field) => {
  await expect(
    admin.call('savePartner', {...CAFE, ...changes}),
  ).rejects.toMatchObject({code: 'invalid', field});
});

describe('at the limit of partners', () => {
  beforeEach(() =>
    Promise.all(
      Array.from({length: MAX_PARTNERS}, (_, index) =>
        givenPartner({id: `p${index}`, name: `Partner ${index}`}),
      ),
    ),
  );

  test('one more is refused', async () => {
    await expect(admin.call('savePartner', CAFE)).rejects.toThrow(
      'at most 200 partners',
    );
  });

  test('a partner can still be edited', async () => {
    await admin.call('savePartner', {...CAFE, id: 'p0'});

    expect(await stored('partners', 'p0')).toMatchObject({name: CAFE.name});
  });
});

test('removing a partner removes its deals, and no others', async () => {
  const {partnerId} = await givenDeal();
  const other = await givenDeal({partner: await givenPartner(CAFE)});

  await admin.call('removePartner', {partnerId});

  expect(await allStored('partners')).toMatchObject([CAFE]);
  expect(await allStored('deals')).toEqual([other]);
});

test('removing a partner that is already gone succeeds', async () => {
  await expect(
    admin.call('removePartner', {partnerId: 'gone'}),
  ).resolves.toBeUndefined();
});
