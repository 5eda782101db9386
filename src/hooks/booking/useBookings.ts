import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {type Booking, holdOf} from '../../domain/booking/booking';
import {livePastBookings, liveUpcomingBookings} from '../../services/bookings';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {usePagedLive} from '../data/usePagedLive';
import {useNow} from '../useNow';

export function useUpcomingBookings(): LoadableList<Booking> {
  const {userId} = useAccount();
  const now = useNow();
  const bookings = useLive(liveUpcomingBookings(useBackend(), userId));
  return {
    ...bookings,
    data: bookings.data?.filter(booking => holdOf(booking, now) !== null),
  };
}

export function usePastBookings(): LoadableList<Booking> {
  const backend = useBackend();
  const {userId} = useAccount();
  return usePagedLive(count => livePastBookings(backend, userId, count));
}
