import {testAccess} from '../support/accessMatrix';
import {
  as,
  expectAllowed,
  expectDenied,
  givenDocuments,
} from '../support/rules';

const notification = {
  id: 'one',
  userId: 'owner',
  title: "You're in",
  read: false,
};
const tokenOf = userId => ({
  id: `${userId}_abc`,
  userId,
  platform: 'ios',
  token: 'abc',
});

testAccess('notifications', {
  document: notification,
  listBy: 'userId',
  change: {read: true},
  may: {get: ['owner'], list: ['owner'], update: ['owner']},
});

testAccess('deviceTokens', {
  document: tokenOf('owner'),
  listBy: 'userId',
  change: {platform: 'android'},
  may: {create: ['owner'], update: ['owner'], delete: ['owner']},
});

test('a member may not reword their notification', async () => {
  await givenDocuments({'notifications/one': notification});

  await expectDenied(
    as('owner').doc('notifications/one').update({title: 'Free year'}),
  );
});

test('a deleted account may not register a token', async () => {
  await expectDenied(
    as('deleted').doc('deviceTokens/deleted_abc').set(tokenOf('deleted')),
  );
});

test('deleting a token that is already gone succeeds', async () => {
  await expectAllowed(as('owner').doc('deviceTokens/owner_gone').delete());
});
