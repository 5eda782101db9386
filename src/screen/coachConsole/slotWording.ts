import {
  hasStarted,
  periodOf,
  type AssessmentSlot,
  type CancelReason,
} from '../../domain/assessments/assessment';
import {clockAt, type Instant} from '../../domain/time';
import {FORMER_MEMBER} from '../../utils/formerMember';
import type {Tone} from '../../utils/palette';

interface SlotStatus {
  label: string;
  tone: Tone;
}

const CANCELLED: Record<CancelReason, SlotStatus> = {
  byClub: {label: 'Cancelled', tone: 'muted'},
  lateByMember: {label: 'Cancelled late', tone: 'warning'},
  noShow: {label: 'No-show', tone: 'error'},
};

export function slotStatus(slot: AssessmentSlot, now: Instant): SlotStatus {
  const started = hasStarted(slot, now);
  switch (slot.state) {
    case 'open':
      return started
        ? {label: 'Unused', tone: 'muted'}
        : {label: 'Open', tone: 'primary'};
    case 'booked':
      return started
        ? {label: 'Result due', tone: 'accent'}
        : {label: 'Booked', tone: 'success'};
    case 'done':
      return {label: 'Done', tone: 'success'};
    case 'cancelled':
      return CANCELLED[slot.cancelReason ?? 'byClub'];
  }
}

/** "09:00 – 09:30". */
export function slotHours(slot: AssessmentSlot, timeZone: string): string {
  const {startsAt, endsAt} = periodOf(slot);
  return `${clockAt(startsAt, timeZone)} – ${clockAt(endsAt, timeZone)}`;
}

export function whoBooked({
  memberName,
  state,
  cancelReason,
}: AssessmentSlot): string {
  const hadMember = state !== 'open' && cancelReason !== 'byClub';
  return memberName ?? (hadMember ? FORMER_MEMBER : 'Not booked');
}
