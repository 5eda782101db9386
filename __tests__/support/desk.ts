import {sweep} from '../../functions/src/sweep/sweep';
import {NO_SHOW_AFTER_MS} from '../../src/domain/booking/policy';
import {givenStaff} from './people';
import {server, setNow} from './server';

/** Riverside's receptionist, at work on one session. */
export async function givenDeskFor(session) {
  const staff = await givenStaff();
  const about = name => member =>
    staff.call(name, {sessionId: session.id, userId: member.id});
  return {
    book: about('bookForMember'),
    cancel: about('cancelForMember'),
    checkIn: about('checkIn'),
    undoCheckIn: about('undoCheckIn'),
    addWalkIn: about('addWalkIn'),
    scanPassOf: about('scanPass'),
    checkInAll: () => staff.call('checkInAll', {sessionId: session.id}),
  };
}

/** Moves the clock on to when the absent become no-shows, and marks them. */
export function markNoShows(session) {
  setNow(session.startsAt + NO_SHOW_AFTER_MS);
  return sweep(server);
}
