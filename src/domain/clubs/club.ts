import type {CountryCode} from '../phone';
import type {ClockTime, Weekday} from '../time';

/** A closing time at or before the opening time falls on the next day. */
export interface DayHours {
  opens: ClockTime;
  closes: ClockTime;
}

/** Null is a closed day. */
export type OpeningHours = Record<Weekday, DayHours | null>;

export interface Club {
  id: string;
  name: string;
  city: string;
  postcode: string;
  country: CountryCode;
  timeZone: string;
  shortCode: string;
  openingHours: OpeningHours;
  contactEmail: string;
  active: boolean;
}

export const CLUB_DIRECTORY_ID = 'clubs';

/** A copy of every club in one document, so the whole network costs one read. */
export interface ClubDirectory {
  id: string;
  clubs: Record<string, Club>;
}
