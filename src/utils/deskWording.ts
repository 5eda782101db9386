import type {Booking} from '../domain/booking/booking';
import type {Session} from '../domain/booking/session';
import {FORMER_MEMBER} from './formerMember';

export function memberNameOn({memberName}: Booking): string {
  return memberName ?? FORMER_MEMBER;
}

export function checkedInText({attendedCount, bookedCount}: Session): string {
  return `${attendedCount} of ${bookedCount} checked in`;
}

export function bookedForText(booking: Booking): string {
  const result = booking.state === 'waitlisted' ? 'on the waitlist' : 'booked';
  return `${memberNameOn(booking)} is ${result}`;
}
