import type {Session} from '../booking/session';

/** What the counters of some sessions add up to. */
export interface Figures {
  sessions: number;
  spots: number;
  /** No-shows included, since they held a spot. */
  bookings: number;
  /** Bookings as a whole percentage of the spots. */
  fillRate: number;
  /** People who were still on the waitlist at the start. */
  leftWaiting: number;
  noShows: number;
  lateCancellations: number;
}

export function percentOf(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((100 * part) / whole);
}

export function figuresOf(sessions: Session[]): Figures {
  const total = (count: (session: Session) => number) =>
    sessions.reduce((sum, session) => sum + count(session), 0);
  const spots = total(session => session.capacity);
  const bookings = total(session => session.bookedCount);

  return {
    sessions: sessions.length,
    spots,
    bookings,
    fillRate: percentOf(bookings, spots),
    // A waitlist counts as lapsed only once the sweep has been by.
    leftWaiting: total(session => session.lapsedCount + session.waitlistCount),
    noShows: total(session => session.noShowCount),
    lateCancellations: total(session => session.lateCancelCount),
  };
}
