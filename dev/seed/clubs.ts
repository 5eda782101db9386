import type {Firestore} from 'firebase-admin/firestore';
import {storeClub} from '../../functions/src/clubs/storeClub';
import type {Club, DayHours, OpeningHours} from '../../src/domain/clubs/club';

function week(
  weekday: DayHours,
  sat: DayHours,
  sun: DayHours | null,
): OpeningHours {
  return {
    mon: weekday,
    tue: weekday,
    wed: weekday,
    thu: weekday,
    fri: weekday,
    sat,
    sun,
  };
}

const longDay = {opens: '06:30', closes: '22:00'};
const weekend = {opens: '07:00', closes: '21:30'};

function club(
  id: string,
  name: string,
  city: string,
  postcode: string,
  shortCode: string,
): Club {
  return {
    id,
    name,
    city,
    postcode,
    shortCode,
    country: 'FR',
    timeZone: 'Europe/Paris',
    openingHours: week(longDay, weekend, weekend),
    contactEmail: `${id}@spotwell.test`,
    active: true,
  };
}

export const clubs = {
  riverside: club('riverside', 'Riverside', 'Lyon', '69002', 'LYO'),
  oldTown: {
    ...club('old-town', 'Old Town', 'Lyon', '69005', 'OLD'),
    openingHours: week(longDay, weekend, null),
  },
  republique: club('republique', 'République', 'Paris', '75011', 'PAR'),
  shoreditch: {
    ...club('shoreditch', 'Shoreditch', 'London', 'E1 6JE', 'LON'),
    country: 'GB',
    timeZone: 'Europe/London',
  },
} satisfies Record<string, Club>;

export async function seedClubs(db: Firestore): Promise<void> {
  await db.runTransaction(async transaction => {
    Object.values(clubs).forEach(each => storeClub(db, transaction, each));
  });
}
