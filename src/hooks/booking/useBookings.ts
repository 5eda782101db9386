import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Booking} from '../../domain/booking/booking';
import type {Instant} from '../../domain/time';
import {livePastBookings, liveUpcomingBookings} from '../../services/bookings';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {usePagedLive} from '../data/usePagedLive';
import {useNow} from '../useNow';

/** A spot shows until its class ends; a waitlist place lapses at the start. */
function isUpcoming(booking: Booking, now: Instant): boolean {
  return (
    now < (booking.state === 'waitlisted' ? booking.startsAt : booking.endsAt)
  );
}

export function useUpcomingBookings(): LoadableList<Booking> {
  const {userId} = useAccount();
  const now = useNow();
  const bookings = useLive(liveUpcomingBookings(useBackend(), userId));
  return {
    ...bookings,
    data: bookings.data?.filter(booking => isUpcoming(booking, now)),
  };
}

export function usePastBookings(): LoadableList<Booking> {
  const backend = useBackend();
  const {userId} = useAccount();
  return usePagedLive(count => livePastBookings(backend, userId, count));
}
