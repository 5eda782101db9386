import {testAccess} from '../support/accessMatrix';
import {
  as,
  expectAllowed,
  expectDenied,
  givenDocuments,
  profileOf,
} from '../support/rules';

const updateOwn = changes => as('owner').doc('users/owner').update(changes);

testAccess('users', {
  document: profileOf('owner'),
  change: {firstName: 'Léna'},
  // The profile always exists, so the owner's "create" is an update that changes nothing.
  may: {get: ['owner'], create: ['owner'], update: ['owner']},
});

test('nobody may create their own profile', async () => {
  await expectDenied(
    as('deleted').doc('users/deleted').set(profileOf('owner')),
  );
});

test.each([
  {lastName: 'Martin-Roux'},
  {phone: '+447700900123'},
  {birthDate: '1990-02-28'},
  {homeClubId: 'oldTown'},
  {followedClubIds: ['oldTown']},
  {pushOptIn: true},
  {pushOptInAnswered: true},
])('a member may set %j', async changes => {
  await expectAllowed(updateOwn(changes));
});

test.each([
  ['their role', {role: 'admin'}],
  ['their staff club', {staffClubId: 'riverside'}],
  ['their referral code', {referralCode: 'AAAAAAAA'}],
  ['their e-mail', {email: 'other@spotwell.test'}],
  ['an unknown field', {premium: true}],
  ['a blank name', {firstName: ' '}],
  ['a name of 51 characters', {firstName: 'x'.repeat(51)}],
  ['a phone that is not E.164', {phone: '06 12 34 56 78'}],
  ['a birth date that is no date', {birthDate: '1990-13-01'}],
  ['a home club that does not exist', {homeClubId: 'nowhere'}],
  ['a followed club that does not exist', {followedClubIds: ['nowhere']}],
  ['21 followed clubs', {followedClubIds: Array(21).fill('oldTown')}],
  ['an opt-in that is text', {pushOptIn: 'yes'}],
  ['an answer to the news invitation that is text', {pushOptInAnswered: 'yes'}],
])('a member may not set %s', async (_, changes) => {
  await expectDenied(updateOwn(changes));
});

test('a member may not pick an inactive home club', async () => {
  await givenDocuments({'clubs/oldTown': {active: false}});

  await expectDenied(updateOwn({homeClubId: 'oldTown'}));
});
