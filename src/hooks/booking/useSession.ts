import {useBackend} from '../../core/dependencies';
import type {Booking} from '../../domain/booking/booking';
import type {Session} from '../../domain/booking/session';
import {UPCOMING_BOOKINGS_KEY} from '../../services/bookings';
import {liveSession, TIMETABLE_KEY} from '../../services/timetable';
import type {Loadable} from '../../utils/loadable';
import {useListedCopy} from '../data/useListedCopy';
import {useLiveItem} from '../data/useLiveItem';

/** The latest that the phone has heard, be it from the timetable or a booking. */
export function useSession(sessionId: string): Loadable<Session | null> {
  const session = useLiveItem(
    liveSession(useBackend(), sessionId),
    TIMETABLE_KEY,
    sessionId,
  );
  const booked = useListedCopy<Booking>(
    UPCOMING_BOOKINGS_KEY,
    booking => booking.sessionId === sessionId,
  );

  if (session.data && booked && booked.confirmedAt > session.confirmedAt) {
    const {room, startsAt, endsAt} = booked.item;
    return {...session, data: {...session.data, room, startsAt, endsAt}};
  }
  return session;
}
