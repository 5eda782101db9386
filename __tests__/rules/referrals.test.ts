import {testAccess} from '../support/accessMatrix';
import {
  as,
  expectAllowed,
  expectDenied,
  givenDocuments,
} from '../support/rules';

testAccess('referrals', {
  document: {
    id: 'otherMember',
    referrerId: 'owner',
    refereeId: 'otherMember',
    clubId: 'riverside',
    state: 'pending',
  },
  listBy: 'referrerId',
  change: {state: 'rewarded'},
  may: {get: ['owner', 'ownStaff', 'coach', 'admin'], list: ['owner', 'admin']},
});

const OWNER_AND_ANY_DESK = [
  'owner',
  'ownStaff',
  'otherStaff',
  'coach',
  'otherCoach',
  'admin',
];

testAccess('discounts', {
  document: {id: 'earned', userId: 'owner', pct: 10, state: 'used'},
  listBy: 'userId',
  change: {state: 'available'},
  may: {get: OWNER_AND_ANY_DESK, list: OWNER_AND_ANY_DESK},
});

test("a deactivated club's staff may not read a member's discount", async () => {
  await givenDocuments({
    'clubs/oldTown': {active: false},
    'discounts/earned': {userId: 'owner'},
  });

  await expectDenied(as('otherStaff').doc('discounts/earned').get());
});

const riversideReferrals = who =>
  as(who).collection('referrals').where('clubId', '==', 'riverside').get();

test("staff may list their club's referrals", async () => {
  await expectAllowed(riversideReferrals('ownStaff'));
});

test.each(['owner', 'otherStaff', 'demoted', 'deleted'])(
  "%s may not list a club's referrals",
  async who => {
    await expectDenied(riversideReferrals(who));
  },
);
