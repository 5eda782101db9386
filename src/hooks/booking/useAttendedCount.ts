import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {DAY, type Instant} from '../../domain/time';
import {countAttendedSince} from '../../services/bookings';

export function useAttendedCount(monthStart: Instant) {
  const backend = useBackend();
  const {userId} = useAccount();
  return useQuery({
    queryKey: ['attendedCount', monthStart],
    queryFn: () => countAttendedSince(backend, userId, monthStart),
    enabled: useIsFocused(),
    meta: {save: {until: monthStart + 32 * DAY}},
  });
}
