import type {Booking} from '../domain/booking/booking';
import type {Session} from '../domain/booking/session';

export function memberNameOn({memberName}: Booking): string {
  return memberName ?? 'Former member';
}

export function checkedInText({attendedCount, bookedCount}: Session): string {
  return `${attendedCount} of ${bookedCount} checked in`;
}

export function bookedForText(booking: Booking): string {
  const result = booking.state === 'waitlisted' ? 'on the waitlist' : 'booked';
  return `${memberNameOn(booking)} is ${result}`;
}
