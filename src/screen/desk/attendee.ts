import type {IconName} from '../../components';
import {isCheckInOpen} from '../../domain/booking/attendance';
import {hasSpot, type Booking} from '../../domain/booking/booking';
import type {Instant} from '../../domain/time';
import type {Tone} from '../../utils/palette';

interface Look {
  icon: IconName;
  tone: Tone;
  caption: string;
}

export function lookOf({state, waitlistPos, cancelReason}: Booking): Look {
  switch (state) {
    case 'booked':
      return {
        icon: 'account-circle-outline',
        tone: 'outline',
        caption: 'Expected',
      };
    case 'attended':
      return {icon: 'check-circle', tone: 'success', caption: 'Checked in'};
    case 'noShow':
      return {icon: 'alert-circle', tone: 'error', caption: 'No-show'};
    case 'waitlisted':
      return {
        icon: 'clock-outline',
        tone: 'warning',
        caption: `Waitlist #${waitlistPos}`,
      };
    case 'cancelled':
      return {
        icon: 'clock-alert-outline',
        tone: 'warning',
        caption:
          cancelReason === 'staff'
            ? 'Cancelled by staff'
            : 'Cancelled by the member',
      };
  }
}

interface Step {
  label: string;
  call: 'checkIn' | 'undoCheckIn' | 'addWalkIn';
}

/** What one tap on a booking list does for this person. */
export function stepFor(booking: Booking): Step {
  if (booking.state === 'attended') {
    return {label: 'Undo', call: 'undoCheckIn'};
  }
  return {label: 'Check in', call: hasSpot(booking) ? 'checkIn' : 'addWalkIn'};
}

export function offersStep(
  booking: Booking,
  isFull: boolean,
  now: Instant,
): boolean {
  const canWalkIn = !isFull && now < booking.endsAt;
  return (
    isCheckInOpen(booking.startsAt, now) && (hasSpot(booking) || canWalkIn)
  );
}
