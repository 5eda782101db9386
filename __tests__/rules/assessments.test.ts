import {testAccess} from '../support/accessMatrix';
import {
  as,
  EVERYONE,
  expectAllowed,
  expectDenied,
  SIGNED_IN,
} from '../support/rules';

describe('open', () => {
  testAccess('assessmentSlots', {
    document: {id: 'slot', clubId: 'riverside', state: 'open', memberId: null},
    listBy: 'state',
    change: {state: 'booked', memberId: 'owner'},
    may: {get: SIGNED_IN, list: SIGNED_IN},
  });
});

describe('booked', () => {
  testAccess('assessmentSlots', {
    document: {
      id: 'slot',
      clubId: 'riverside',
      state: 'booked',
      memberId: 'owner',
    },
    listBy: 'memberId',
    change: {state: 'open'},
    may: {get: ['owner', 'coach'], list: ['owner']},
  });
});

testAccess('assessmentResults', {
  document: {id: 'slot', clubId: 'riverside', memberId: 'owner', weightKg: 70},
  listBy: 'memberId',
  change: {weightKg: 65},
  may: {get: ['owner', 'coach'], list: ['owner']},
});

describe.each(['assessmentSlots', 'assessmentResults'])(
  "a club's %s",
  collection => {
    const listAs = who =>
      as(who).collection(collection).where('clubId', '==', 'riverside').get();

    test('its coach may list them', async () => {
      await expectAllowed(listAs('coach'));
    });

    test.each(EVERYONE.filter(who => who !== 'coach'))(
      '%s may not list them',
      async who => {
        await expectDenied(listAs(who));
      },
    );
  },
);
