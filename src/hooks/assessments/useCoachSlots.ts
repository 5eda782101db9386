import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Club} from '../../domain/clubs/club';
import type {CalendarDate} from '../../domain/time';
import {
  CLUB_SLOTS_KEY,
  liveSlot,
  liveSlotsBookedWith,
  liveSlotsOnDay,
} from '../../services/assessments';
import {useLive} from '../data/useLive';
import {useLiveItem} from '../data/useLiveItem';

/** Of every coach at the club. */
export function useSlotsOnDay(club: Club, date: CalendarDate) {
  return useLive(liveSlotsOnDay(useBackend(), club, date));
}

/** Those that await a result, then those still to come. */
export function useSlotsBookedWithMe(clubId: string) {
  const {userId} = useAccount();
  return useLive(liveSlotsBookedWith(useBackend(), clubId, userId));
}

export function useSlot(id: string) {
  return useLiveItem(liveSlot(useBackend(), id), CLUB_SLOTS_KEY, id);
}
