import {PASSWORD} from '../../dev/seed/logins';
import {handlers} from '../../functions/src/handlers';
import {newMember} from '../../src/domain/account/newMember';
import {fullName} from '../../src/domain/account/user';
import {bookingIdOf} from '../../src/domain/booking/booking';
import {newId} from '../../src/domain/ids';
import {givenHomeClub} from './clubs';
import {now, server, store, stored} from './server';

/** A user who can call the handlers. Their token keeps the role that they have now. */
export function actingAs(user) {
  const call = (name, input, instance = server) =>
    handlers[name](
      instance,
      {id: user.id, role: user.role, signedInAt: now()},
      input,
    );
  return {
    ...user,
    call,
    book: session => call('bookSession', {sessionId: session.id}),
    cancel: session => call('cancelBooking', {sessionId: session.id}),
    bookingOf: session => stored('bookings', bookingIdOf(session.id, user.id)),
    pushes: () => server.push.sentTo(user.id),
  };
}

/** `club` is the home club; null gives a member without one. */
export async function givenMember({club, ...details} = {}) {
  const id = newId();
  const identity = {
    id,
    email: `${id.toLowerCase()}@spotwell.test`,
    firstName: 'Lena',
    lastName: 'Martin',
    phone: '+33639980001',
    referralCode: id.slice(0, 8).toUpperCase(),
    referredByCode: null,
    ...details,
  };
  const homeClub = club === undefined ? await givenHomeClub() : club;
  const user = {
    ...newMember(identity, now()),
    homeClubId: homeClub?.id ?? null,
    ...details,
  };

  await Promise.all([
    server.auth.createUser({uid: id, email: user.email, password: PASSWORD}),
    store('users', user),
    store('allowances', {id, memberName: fullName(user), holds: []}),
  ]);
  if (user.role !== 'member') {
    await server.auth.setCustomUserClaims(id, {role: user.role});
  }
  return actingAs(user);
}

export function givenMembers(count) {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      givenMember({firstName: 'Member', lastName: `No${index + 1}`}),
    ),
  );
}

export async function givenStaff({club, ...details} = {}) {
  const workplace = club ?? (await givenHomeClub());
  return givenMember({
    firstName: 'Sam',
    lastName: 'Laurent',
    role: 'staff',
    club: workplace,
    staffClubId: workplace.id,
    ...details,
  });
}

export function givenCoach(details = {}) {
  return givenStaff({
    firstName: 'Noor',
    lastName: 'Benali',
    role: 'coach',
    ...details,
  });
}

export function givenAdmin(details = {}) {
  return givenMember({
    firstName: 'Alex',
    lastName: 'Moreau',
    role: 'admin',
    ...details,
  });
}

/** Takes the role off the user document, while the token still claims it. */
export async function justDemoted(person) {
  await server.db
    .doc(`users/${person.id}`)
    .update({role: 'member', staffClubId: null});
  return person;
}
