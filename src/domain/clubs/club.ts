import type {CountryCode} from '../phone';
import {matchesSearch} from '../text';
import {timeZonesOf, type ClockTime, type Weekday} from '../time';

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

export function clubsMatching(clubs: Club[], search: string): Club[] {
  return clubs.filter(({name, city, postcode}) =>
    matchesSearch(`${name} ${city} ${postcode}`, search),
  );
}

/** Undefined for a country that leaves a choice. */
export function soleTimeZoneOf(country: CountryCode): string | undefined {
  const zones = timeZonesOf(country);
  return zones.length === 1 ? zones[0] : undefined;
}
