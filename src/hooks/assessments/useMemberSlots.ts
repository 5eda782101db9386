import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {
  hasStarted,
  type AssessmentSlot,
} from '../../domain/assessments/assessment';
import {liveLatestBookedSlot, liveOpenSlots} from '../../services/assessments';
import type {Loadable, LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {usePagedLive} from '../data/usePagedLive';
import {useNow} from '../useNow';

/** Soonest first. A coach is not offered their own. */
export function useOpenSlots(clubId: string): LoadableList<AssessmentSlot> {
  const backend = useBackend();
  const {userId} = useAccount();
  const now = useNow();
  const slots = usePagedLive(count => liveOpenSlots(backend, clubId, count));
  return {
    ...slots,
    data: slots.data?.filter(
      slot => slot.coachId !== userId && !hasStarted(slot, now),
    ),
  };
}

/** The member's one booked slot that has not started, or null. */
export function useHeldSlot(): Loadable<AssessmentSlot | null> {
  const {userId} = useAccount();
  const now = useNow();
  const latest = useLive(liveLatestBookedSlot(useBackend(), userId));
  const held = latest.data?.find(slot => !hasStarted(slot, now)) ?? null;
  return {...latest, data: latest.data && held};
}
