import {discountFor, discountStateOn, inOrderOfUse} from './discount';

const referral = {id: 'zoe', referrerId: 'lena', rewardPct: 10};

test('a discount earned on 31 August expires on the last day of February', () => {
  expect(discountFor(referral, '2027-08-31').expiresAt).toBe('2028-02-29');
});

test.each([
  ['available', '2027-06-30', 'available'],
  ['available', '2027-07-01', 'expired'],
  ['used', '2027-07-01', 'used'],
])(
  'stored as %s and valid until 30 June, on %s a discount is %s',
  (state, today, expected) => {
    expect(discountStateOn({state, expiresAt: '2027-06-30'}, today)).toBe(
      expected,
    );
  },
);

test('the discount to use first is the available one that expires soonest', () => {
  const used = {state: 'used', expiresAt: '2027-12-01'};
  const later = {state: 'available', expiresAt: '2027-11-01'};
  const sooner = {state: 'available', expiresAt: '2027-08-01'};
  const expired = {state: 'available', expiresAt: '2027-01-01'};

  const ordered = inOrderOfUse([used, later, sooner, expired], '2027-07-01');

  expect(ordered).toEqual([sooner, later, used, expired]);
});
