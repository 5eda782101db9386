import {useUser} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {clubIdsOf} from '../../domain/account/user';
import {alternativesAmong} from '../../domain/booking/alternatives';
import type {Booking} from '../../domain/booking/booking';
import type {Session} from '../../domain/booking/session';
import {liveSameClass} from '../../services/timetable';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {useNow} from '../useNow';

/** The same class at other times, at this club and the member's own. */
export function useAlternatives(
  session: Session,
  bookings: Booking[],
): LoadableList<Session> {
  const now = useNow();
  const clubIds = [...new Set([session.clubId, ...clubIdsOf(useUser())])];
  const sameClass = useLive(
    liveSameClass(useBackend(), session.className, clubIds),
  );
  return {
    ...sameClass,
    data:
      sameClass.data &&
      alternativesAmong(sameClass.data, session, bookings, now),
  };
}
