import {useMembership} from '../../core/account';
import {dateAt, type CalendarDate} from '../../domain/time';
import {useNow} from '../useNow';

/** Today at the admin's home club. Admin screens stay open without one. */
export function useAdminToday(): CalendarDate {
  const {user, clubs} = useMembership();
  const homeClub = clubs.find(({id}) => id === user.homeClubId);
  return dateAt(useNow(), homeClub?.timeZone ?? 'UTC');
}
