import {cleanUpDeletedAccount} from '../../../functions/src/account/deleteAccount';
import {createInboxSender} from '../../../functions/src/push/inboxSender';
import {givenAssessed, givenSlot} from '../../support/assessments';
import {givenMessage} from '../../support/messages';
import {ownDocumentsOf} from '../../support/ownDocuments';
import {actingAs, givenCoach, givenMember} from '../../support/people';
import {server, setNow, store, stored} from '../../support/server';
import {givenFullSession, givenSession, inDays} from '../../support/sessions';

const YSOLDE = {
  firstName: 'Ysolde',
  lastName: 'Quillfeather',
  email: 'quill@example.test',
  phone: '+33612345678',
};
const HER_DETAILS =
  /ysolde|quill|\+33612345678|34 56 78|63\.47|sore knee|leg day/i;

async function signUp({email, ...profile}, referrer) {
  const {uid: id} = await server.auth.createUser({email});
  await actingAs({id, role: 'member'}).call('createProfile', {
    ...profile,
    country: 'FR',
    referralCode: referrer.referralCode,
  });
  await server.db.doc(`referrals/${id}`).update({clubId: referrer.homeClubId});
  await server.db.doc(`users/${id}`).update({homeClubId: referrer.homeClubId});
  return actingAs(await stored('users', id));
}

async function referAFriend(member, coach) {
  const friend = await signUp(
    {
      firstName: 'Tom',
      lastName: 'Dubois',
      email: 'tom@spotwell.test',
      phone: '+33639980002',
    },
    member,
  );
  await coach.call('confirmReferral', {referralId: friend.id});
}

async function writeToTheClub(member, coach) {
  const [copy] = await givenMessage(member, {
    body: 'Ring me on 06 12 34 56 78. Ysolde',
  });
  await coach.call('replyToMessage', {id: copy.id, reply: 'Will do, Ysolde.'});
}

async function beAssessed(member, coach) {
  await givenAssessed({
    coach,
    member,
    weightKg: 63.47,
    coachNotes: 'Sore knee',
  });
  await member.call('bookAssessment', {slotId: (await givenSlot({coach})).id});
}

/** One class that is over, one to come, and a place on a waitlist. */
async function takeClasses(member) {
  await member.book(await givenSession());
  setNow(inDays(2));
  await member.book(await givenSession());
  await member.book(await givenFullSession({startsAt: inDays(2)}));
}

async function givenMemberWhoUsedEverything() {
  server.push = createInboxSender(server.db, server.clock);
  const coach = await givenCoach();
  const member = await signUp(YSOLDE, await givenMember());

  await coach.call('confirmReferral', {referralId: member.id});
  await referAFriend(member, coach);
  await writeToTheClub(member, coach);
  await takeClasses(member);
  await beAssessed(member, coach);
  for (const [name, document] of Object.entries(ownDocumentsOf(member))) {
    await store(name, document);
  }
  return member;
}

/** Searches whatever collections exist, so that a new one cannot be missed. */
async function collectionsHolding(pattern) {
  const holding = [];
  for (const collection of await server.db.listCollections()) {
    const {docs} = await collection.get();
    if (docs.some(each => JSON.stringify(each.data()).match(pattern))) {
      holding.push(collection.id);
    }
  }
  return holding.sort();
}

const fail = () => Promise.reject(new Error('Cut short'));

test('the search finds a member who has used every feature', async () => {
  await givenMemberWhoUsedEverything();

  expect(await collectionsHolding(HER_DETAILS)).toEqual([
    'allowances',
    'assessmentResults',
    'assessmentSlots',
    'bookings',
    'contactMessages',
    'notifications',
    'referrals',
    'users',
    'workoutLogs',
    'workouts',
  ]);
});

test('after deletion, her name, e-mail, phone and measurements are nowhere', async () => {
  const member = await givenMemberWhoUsedEverything();

  await member.call('deleteAccount');

  expect(await collectionsHolding(HER_DETAILS)).toEqual([]);
});

test('after deletion, nothing but nameless bookings belongs to her id', async () => {
  const member = await givenMemberWhoUsedEverything();

  await member.call('deleteAccount');

  expect(
    await collectionsHolding(`"(userId|memberId)":"${member.id}"`),
  ).toEqual(['bookings']);
});

test.each([
  ['her bookings', {rosters: {changeEach: fail}}],
  ['her sign-in', {auth: {deleteUser: fail}}],
])('a deletion cut short at %s finishes when run again', async (_, broken) => {
  const member = await givenMemberWhoUsedEverything();
  await expect(
    member.call('deleteAccount', null, {...server, ...broken}),
  ).rejects.toThrow('Cut short');

  await member.call('deleteAccount');

  expect(await collectionsHolding(HER_DETAILS)).toEqual([]);
});

test('the Auth trigger alone leaves no trace either', async () => {
  const member = await givenMemberWhoUsedEverything();

  await cleanUpDeletedAccount(server, member.id);

  expect(await collectionsHolding(HER_DETAILS)).toEqual([]);
});
