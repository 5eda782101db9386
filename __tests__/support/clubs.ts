import {storeClub} from '../../functions/src/clubs/storeClub';
import {newId} from '../../src/domain/ids';
import {WEEKDAYS} from '../../src/domain/time';
import {server} from './server';

export async function givenClub(details = {}) {
  const club = {
    id: newId(),
    name: 'Old Town',
    city: 'Lyon',
    postcode: '69005',
    country: 'FR',
    timeZone: 'Europe/Paris',
    shortCode: 'OLD',
    openingHours: Object.fromEntries(
      WEEKDAYS.map(day => [day, {opens: '06:00', closes: '22:00'}]),
    ),
    contactEmail: 'club@spotwell.test',
    active: true,
    ...details,
  };
  await server.db.runTransaction(async transaction =>
    storeClub(server.db, transaction, club),
  );
  return club;
}

let riverside;
beforeEach(() => {
  riverside = undefined;
});

/** Riverside, where people and sessions are unless a test says otherwise. */
export function givenHomeClub() {
  riverside ??= givenClub({
    name: 'Riverside',
    postcode: '69002',
    shortCode: 'LYO',
  });
  return riverside;
}
