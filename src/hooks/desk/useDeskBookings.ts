import {useBackend} from '../../core/dependencies';
import type {Booking} from '../../domain/booking/booking';
import type {Session} from '../../domain/booking/session';
import {liveMemberBookings, liveSessionBookings} from '../../services/desk';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';

export function useSessionBookings(session: Session): LoadableList<Booking> {
  return useLive(liveSessionBookings(useBackend(), session));
}

/** A member's upcoming bookings at one club. */
export function useMemberBookings(
  clubId: string,
  userId: string,
): LoadableList<Booking> {
  return useLive(liveMemberBookings(useBackend(), clubId, userId));
}
