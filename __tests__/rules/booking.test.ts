import {testAccess} from '../support/accessMatrix';
import {as, expectAllowed, expectDenied, SIGNED_IN} from '../support/rules';

const readable = {get: SIGNED_IN, list: SIGNED_IN};

testAccess('directory', {
  document: {id: 'clubs', clubs: {}},
  may: {get: SIGNED_IN},
});
testAccess('clubs', {document: {id: 'new', name: 'New'}, may: readable});
testAccess('classTypes', {
  document: {id: 'cycle', clubId: 'riverside'},
  may: readable,
});
testAccess('sessions', {
  document: {id: 'cycle', clubId: 'riverside', bookedCount: 10},
  change: {bookedCount: 9},
  may: readable,
});
testAccess('allowances', {document: {id: 'owner', holds: []}, may: {}});
testAccess('bookings', {
  document: {
    id: 'cycle_owner',
    userId: 'owner',
    clubId: 'riverside',
    state: 'waitlisted',
  },
  listBy: 'userId',
  change: {state: 'booked'},
  may: {get: ['owner', 'ownStaff', 'coach', 'admin'], list: ['owner', 'admin']},
});

const riversideBookings = who =>
  as(who).collection('bookings').where('clubId', '==', 'riverside').get();

test("staff may list their club's bookings", async () => {
  await expectAllowed(riversideBookings('ownStaff'));
});

test.each(['otherMember', 'otherStaff', 'demoted', 'deleted'])(
  "%s may not list a club's bookings",
  async who => {
    await expectDenied(riversideBookings(who));
  },
);
