import {newSession} from '../../src/domain/booking/session';
import {newId} from '../../src/domain/ids';
import {addDays, dateAt, instantAt} from '../../src/domain/time';
import {givenHomeClub} from './clubs';
import {givenMember} from './people';
import {now, store} from './server';

/** That time on the clubs' clock, so many days from today. */
export function inDays(days, time = '18:00') {
  return instantAt(
    addDays(dateAt(now(), 'Europe/Paris'), days),
    time,
    'Europe/Paris',
  );
}

export async function givenClassType({club, ...details} = {}) {
  return store('classTypes', {
    id: newId(),
    clubId: (club ?? (await givenHomeClub())).id,
    name: 'Cycle 45',
    description: 'Climbs and sprints to music.',
    durationMin: 60,
    color: '#E5484D',
    archived: false,
    ...details,
  });
}

/** By default: an hour of Cycle 45 for 10, at Riverside, tomorrow at 18:00. */
export async function givenSession({
  club,
  classType,
  name = 'Cycle 45',
  durationMin = 60,
  ...details
} = {}) {
  const plan = {
    id: newId(),
    seriesId: null,
    coachId: null,
    coachName: null,
    room: 'Studio 1',
    startsAt: inDays(1),
    capacity: 10,
    ...details,
  };
  const session = newSession(
    classType ?? (await givenClassType({club, name, durationMin})),
    plan,
  );
  return store('sessions', {...session, ...details});
}

/** A session of one, and the `holder` of its spot. */
export async function givenFullSession(details = {}) {
  const session = await givenSession({capacity: 1, ...details});
  const holder = await givenMember({firstName: 'Hugo', lastName: 'Petit'});
  await holder.book(session);
  return {...session, holder};
}

export async function bookInTurn(members, session) {
  for (const member of members) {
    await member.book(session);
  }
}

/** Books the member into that many sessions tomorrow morning, back to back. */
export async function givenBookings(member, count) {
  const sessions = await Promise.all(
    Array.from({length: count}, (_, index) =>
      givenSession({name: 'Stretch', startsAt: inDays(1, `0${index + 4}:00`)}),
    ),
  );
  for (const session of sessions) {
    await member.book(session);
  }
  return sessions;
}
