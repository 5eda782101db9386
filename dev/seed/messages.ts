import type {Services} from '../../functions/src/core/context';
import {anonymised} from '../../src/domain/messages/anonymise';
import {copiesOf, opened, withReply} from '../../src/domain/messages/copies';
import {DAY, HOUR, MINUTE, type Instant} from '../../src/domain/time';
import {clubs} from './clubs';
import {nth} from './nth';
import {crowd, people} from './people';
import {storeAll} from './storeAll';

const TO_RIVERSIDE = [clubs.riverside.id];

const UNREAD = [
  {
    age: 25 * MINUTE,
    subject: 'Lost headphones',
    body: 'I think I left black headphones in Studio 2 after Cycle 45 yesterday. Has anyone handed them in?',
  },
  {
    age: 3 * HOUR,
    subject: 'Pausing my membership',
    body: 'I will be abroad for work for six weeks. Can I pause my membership, and what do you need from me?',
  },
  {
    age: DAY,
    subject: 'An idea for the app',
    body: 'It would be handy to see how busy the main floor is before I set off.',
  },
];

function unread(now: Instant) {
  return UNREAD.flatMap(({age, ...words}, index) =>
    copiesOf(
      {...words, messageId: `unread-${index + 1}`, clubIds: TO_RIVERSIDE},
      nth(crowd, index),
      now - age,
    ),
  );
}

function answeredByOneClubOfTwo(now: Instant) {
  const message = {
    messageId: 'early-yoga',
    clubIds: [clubs.riverside.id, clubs.oldTown.id],
    subject: 'Yoga before work?',
    body: 'Is there any chance of a yoga class that ends by 08:00? Either club would suit me.',
  };
  const reply =
    'Good idea, Lena, and you are not the first to ask. Inès will try one on Wednesdays from next month.';
  return copiesOf(message, people.member, now - 2 * DAY).map(copy =>
    copy.clubId === clubs.riverside.id
      ? withReply(copy, reply, now - DAY)
      : opened(copy),
  );
}

function fromAFormerMember(now: Instant) {
  const message = {
    messageId: 'locker',
    clubIds: TO_RIVERSIDE,
    subject: 'Locker 42 does not lock',
    body: 'The latch turns, but the door still opens.',
  };
  return copiesOf(message, nth(crowd, 0), now - 9 * DAY).map(copy =>
    anonymised(opened(copy), null),
  );
}

export async function seedMessages({db, clock}: Services): Promise<void> {
  const now = clock();
  await storeAll(db, 'contactMessages', [
    ...unread(now),
    ...answeredByOneClubOfTwo(now),
    ...fromAFormerMember(now),
  ]);
}
