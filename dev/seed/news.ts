import type {Services} from '../../functions/src/core/context';
import {DAY, HOUR} from '../../src/domain/time';
import {clubs} from './clubs';
import {storeAll} from './storeAll';

/** Shoreditch has none, which shows the empty states. */
const NEWS = [
  {
    clubId: clubs.riverside.id,
    age: 2 * HOUR,
    pushed: true,
    title: 'Six new rowers have arrived',
    body: 'They stand by the windows on the main floor, where the old bikes were.\n\nNew to rowing? Scan the code on the monitor arm for a short video, or ask a coach to check your stroke. Start with the damper at 4: higher is not better.\n\nPlease keep to 20 minutes between 18:00 and 20:00, so that everyone gets a turn.',
  },
  {
    clubId: clubs.oldTown.id,
    age: DAY,
    pushed: true,
    title: 'Sauna closed on Tuesday',
    body: 'We are replacing the benches and servicing the heater. The steam room and the showers stay open, and the sauna is back on Wednesday at 06:30.',
  },
  {
    clubId: clubs.riverside.id,
    age: 3 * DAY,
    pushed: false,
    title: 'Bring a friend on Saturday',
    body: 'Guests train for free all day. Sign them in at the desk, and if they join with your referral code you get 10% off.',
  },
  {
    clubId: clubs.republique.id,
    age: 4 * DAY,
    pushed: true,
    title: 'Use the courtyard entrance this week',
    body: 'Roadworks are blocking our front door. The courtyard entrance is step-free, and there is room for bikes beside it.',
  },
  {
    clubId: clubs.oldTown.id,
    age: 6 * DAY,
    pushed: false,
    title: 'Meet Idris, our new coach',
    body: 'Idris boxed for twelve years and has coached for six. He is on the floor most evenings, so come and say hello.',
  },
  {
    clubId: clubs.riverside.id,
    age: 12 * DAY,
    pushed: true,
    title: 'Lost property goes to charity at the end of the month',
    body: 'We have 31 water bottles, nine hoodies and one left shoe. If any of them could be yours, ask at the desk.',
  },
];

export async function seedNews({db, clock}: Services): Promise<void> {
  await storeAll(
    db,
    'newsItems',
    NEWS.map(({age, ...item}, index) => ({
      ...item,
      id: `news-${index + 1}`,
      publishedAt: clock() - age,
      pushRequest: null,
    })),
  );
}
