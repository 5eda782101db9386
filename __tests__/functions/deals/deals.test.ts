import {
  MAX_DEALS_PER_PARTNER,
  WHOLE_NETWORK,
} from '../../../src/domain/deals/deal';
import {givenClub} from '../../support/clubs';
import {dealDetails, givenDeal, givenPartner} from '../../support/deals';
import {givenAdmin} from '../../support/people';
import {allStored, stored} from '../../support/server';

let admin;
let partner;
beforeEach(async () => {
  admin = await givenAdmin();
  partner = await givenPartner({name: 'Stride', category: 'Gear'});
});

async function save(changes) {
  const details = dealDetails(partner, changes);
  await admin.call('saveDeal', details);
  return stored('deals', details.id);
}

test("a deal takes its partner's name and category, not the caller's", async () => {
  const deal = await save({partnerName: 'Other', category: 'Other'});

  expect(deal).toMatchObject({partnerName: 'Stride', category: 'Gear'});
});

test('a deal with no clubs is for the whole network', async () => {
  expect(await save({clubIds: []})).toMatchObject({audience: [WHOLE_NETWORK]});
});

test('a deal with clubs is for each of them once', async () => {
  const {id} = await givenClub();

  expect(await save({clubIds: [id, id]})).toMatchObject({
    clubIds: [id],
    audience: [id],
  });
});

test('a pasted promo code loses its outer spaces and keeps its case', async () => {
  expect(await save({promoCode: ' Stride-20\u200b\n'})).toMatchObject({
    promoCode: 'Stride-20',
  });
});

test('a deal can last a single day', async () => {
  const oneDay = {startsAt: '2027-06-30', endsAt: '2027-06-30'};

  expect(await save(oneDay)).toMatchObject(oneDay);
});

test('saving again edits the same deal', async () => {
  const {id} = await save();

  await save({id, title: '30% off shoes'});

  expect(await allStored('deals')).toMatchObject([{title: '30% off shoes'}]);
});

test.each([
  [
    'a last day before the first',
    {startsAt: '2027-07-01', endsAt: '2027-06-30'},
    'endsAt',
  ],
  ['a day that does not exist', {startsAt: '2020-02-30'}, 'startsAt'],
  ['a missing last day', {endsAt: undefined}, 'endsAt'],
  ['a blank title', {title: ' '}, 'title'],
  ['terms over 500 characters', {terms: 'a'.repeat(501)}, 'terms'],
  ['a promo code that is not text', {promoCode: {}}, 'promoCode'],
  ['an unknown club', {clubIds: ['unknown']}, 'clubIds'],
  ['clubs that are not a list', {clubIds: 'riverside'}, 'clubIds'],
  ['a path for a club', {clubIds: ['a/b/c']}, 'clubIds[0]'],
])('a deal with %s is refused', async (_what, changes, field) => {
  await expect(save(changes)).rejects.toMatchObject({code: 'invalid', field});
});

test('a deal of a removed partner is refused', async () => {
  await expect(save({partnerId: 'gone'})).rejects.toThrow(
    'That partner no longer exists.',
  );
});

describe("at a partner's limit of deals", () => {
  beforeEach(() =>
    Promise.all(
      Array.from({length: MAX_DEALS_PER_PARTNER}, (_, index) =>
        givenDeal({partner, id: `d${index}`}),
      ),
    ),
  );

  test('one more is refused', async () => {
    await expect(save()).rejects.toThrow('at most 200 deals');
  });

  test('a deal can still be edited', async () => {
    expect(await save({id: 'd0', title: 'New'})).toMatchObject({title: 'New'});
  });
});

test('removing a deal is safe to repeat', async () => {
  const {id} = await save();

  await admin.call('removeDeal', {dealId: id});
  await admin.call('removeDeal', {dealId: id});

  expect(await allStored('deals')).toEqual([]);
});
