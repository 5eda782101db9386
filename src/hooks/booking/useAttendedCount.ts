import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Instant} from '../../domain/time';
import {countAttendedSince} from '../../services/bookings';
import {useMonthCount} from '../data/useMonthCount';

export function useAttendedCount(monthStart: Instant) {
  const backend = useBackend();
  const {userId} = useAccount();
  return useMonthCount(['attendedCount', monthStart], monthStart, () =>
    countAttendedSince(backend, userId, monthStart),
  );
}
