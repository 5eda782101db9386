import {testAccess} from '../support/accessMatrix';
import {as, expectAllowed, expectDenied, SIGNED_IN} from '../support/rules';

const answerInvitation = pushOptInAnswered =>
  as('owner').doc('users/owner').update({pushOptInAnswered});

testAccess('newsItems', {
  document: {id: 'one', clubId: 'riverside', title: 'Sauna closed'},
  listBy: 'clubId',
  change: {title: 'Sauna open'},
  may: {get: SIGNED_IN, list: SIGNED_IN},
});

test('a member may answer the news invitation', async () => {
  await expectAllowed(answerInvitation(true));
});

test('the answer to the news invitation may not be text', async () => {
  await expectDenied(answerInvitation('yes'));
});
