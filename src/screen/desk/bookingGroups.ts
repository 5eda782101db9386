import {hasSpot, type Booking} from '../../domain/booking/booking';
import {waitlistOf} from '../../domain/booking/roster';
import type {SessionCounters} from '../../domain/booking/session';
import {memberNameOn} from '../../utils/deskWording';

/** One of the views of a booking list. */
export interface BookingGroup {
  label: string;
  heading: string;
  counter: keyof SessionCounters;
  emptyTitle: string;
  emptyHint: string;
  pick(bookings: Booking[]): Booking[];
}

/** By name alone, so that no row moves under a thumb when it is checked in. */
function byName(a: Booking, b: Booking): number {
  return memberNameOn(a).localeCompare(memberNameOn(b));
}

export const BOOKED: BookingGroup = {
  label: 'Booked',
  heading: 'Booking list',
  counter: 'bookedCount',
  emptyTitle: 'Nobody is booked',
  emptyHint: 'Members who have a spot are listed here.',
  pick: bookings => bookings.filter(hasSpot).sort(byName),
};

const WAITING: BookingGroup = {
  label: 'Waiting',
  heading: 'Waitlist',
  counter: 'waitlistCount',
  emptyTitle: 'Nobody is waiting',
  emptyHint: 'Members line up here when the class is full.',
  pick: waitlistOf,
};

const CANCELLED_LATE: BookingGroup = {
  label: 'Cancelled late',
  heading: 'Late cancellations',
  counter: 'lateCancelCount',
  emptyTitle: 'No late cancellations',
  emptyHint: 'Cancelling under 2 hours before the start counts as late.',
  pick: bookings => bookings.filter(({late}) => late).sort(byName),
};

export const BOOKING_GROUPS = [BOOKED, WAITING, CANCELLED_LATE];
