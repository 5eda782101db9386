import type {Context} from '../../functions/src/core/context';
import type {Club} from '../../src/domain/clubs/club';
import {dealFrom, partnerFrom, type Partner} from '../../src/domain/deals/deal';
import {addDays, dateAt} from '../../src/domain/time';
import {clubs} from './clubs';
import {storeAll} from './storeAll';

const partner = (id: string, name: string, category: string) =>
  partnerFrom({id, name, category});

const partners = {
  greenBowl: partner('green-bowl', 'Green Bowl', 'Food'),
  cafe: partner('cafe-des-quais', 'Café des Quais', 'Food'),
  stride: partner('stride', 'Stride Running', 'Gear'),
  velo: partner('atelier-velo', 'Atelier Vélo', 'Gear'),
  physio: partner('kine-confluence', 'Kiné Confluence', 'Recovery'),
  trails: partner('high-trails', 'High Trails', 'Travel'),
};

interface Offer {
  from: Partner;
  title: string;
  terms: string;
  promoCode: string;
  /** The first and the last day, counted from today. */
  days: [number, number];
  onlyAt?: Club[];
}

const OFFERS: Offer[] = [
  {
    from: partners.greenBowl,
    title: 'Free smoothie with any bowl',
    terms: 'One per visit, Monday to Friday. Show the code at the till.',
    promoCode: 'REFUEL',
    days: [-20, 2],
    onlyAt: [clubs.riverside],
  },
  {
    from: partners.stride,
    title: '20% off running shoes',
    terms: 'Full-price shoes, in store and online. Includes a gait analysis.',
    promoCode: 'STRIDE20',
    days: [-10, 24],
  },
  {
    from: partners.physio,
    title: 'First sports massage for €35',
    terms: '45 minutes, for new clients. Give the code when you book.',
    promoCode: 'UNKNOT35',
    days: [-30, 52],
    onlyAt: [clubs.riverside, clubs.oldTown],
  },
  {
    from: partners.velo,
    title: 'Bike service at half price',
    terms: 'Brakes, gears and tyres. Parts are charged separately.',
    promoCode: 'VELO50',
    days: [-3, 70],
    onlyAt: [clubs.oldTown],
  },
  {
    from: partners.trails,
    title: '€60 off a guided weekend in the Alps',
    terms: 'For two people or more, outside school holidays.',
    promoCode: 'SUMMIT60',
    days: [-14, 120],
  },
  {
    from: partners.cafe,
    title: 'Two coffees for the price of one',
    terms: 'Before 10:00, to drink in or take away.',
    promoCode: 'EARLYBIRD',
    days: [-5, 40],
    onlyAt: [clubs.republique],
  },
  {
    from: partners.stride,
    title: 'Race season: 15% off clothing',
    terms: 'Online only. Cannot be combined with other offers.',
    promoCode: 'RACEDAY15',
    days: [21, 60],
  },
  {
    from: partners.greenBowl,
    title: '10% off meal plans',
    terms: 'On the first month of any plan.',
    promoCode: 'PLAN10',
    days: [-60, -8],
  },
];

export async function seedDeals({db, clock}: Context): Promise<void> {
  const today = dateAt(clock(), clubs.riverside.timeZone);
  const deals = OFFERS.map(
    ({from, days: [first, last], onlyAt = [], ...words}) =>
      dealFrom(
        {
          ...words,
          id: words.promoCode.toLowerCase(),
          partnerId: from.id,
          startsAt: addDays(today, first),
          endsAt: addDays(today, last),
          clubIds: onlyAt.map(({id}) => id),
        },
        from,
      ),
  );
  await storeAll(db, 'partners', Object.values(partners));
  await storeAll(db, 'deals', deals);
}
