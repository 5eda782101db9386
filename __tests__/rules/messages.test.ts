import {testAccess} from '../support/accessMatrix';
import {as, EVERYONE, expectAllowed, expectDenied} from '../support/rules';

const RIVERSIDE_TEAM = ['ownStaff', 'coach', 'admin'];

const listOwnersMessages = who =>
  as(who).collection('contactMessages').where('userId', '==', 'owner').get();

// Old Town has its own copy of this message, and no right to Riverside's.
testAccess('contactMessages', {
  document: {
    id: 'one_0',
    userId: 'owner',
    clubId: 'riverside',
    clubIds: ['riverside', 'oldTown'],
    state: 'sent',
  },
  listBy: 'clubId',
  change: {state: 'read'},
  may: {get: ['owner', ...RIVERSIDE_TEAM], list: RIVERSIDE_TEAM},
});

test('a member may list the messages that they sent', async () => {
  await expectAllowed(listOwnersMessages('owner'));
});

test.each(EVERYONE.filter(who => who !== 'owner' && who !== 'admin'))(
  "%s may not list a member's messages to every club",
  async who => {
    await expectDenied(listOwnersMessages(who));
  },
);
