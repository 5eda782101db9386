import {clubs} from '../seed/clubs';
import {people} from '../seed/people';
import {clubId, inDays, type SomeCalls} from './sampleCall';

const session = {sessionId: `riverside-hiit-${inDays(3)}`};
const slot = {slotId: `${people.coach.id}-${inDays(1)}-2`};

export const memberCalls = {
  createProfile: {
    by: 'newcomer',
    input: {
      firstName: 'Zoé',
      lastName: 'Lambert',
      country: 'FR',
      phone: '06 39 98 99 99',
      referralCode: people.member.referralCode,
    },
  },
  bookSession: {by: 'member', input: session},
  cancelBooking: {by: 'member', input: session},
  bookAssessment: {by: 'member', input: slot},
  cancelAssessment: {by: 'member', input: slot},
  sendMessage: {
    by: 'member',
    input: {
      messageId: 'towels',
      clubIds: [clubId, clubs.oldTown.id],
      subject: 'Towels',
      body: 'Can I hire one?',
    },
  },
} satisfies SomeCalls;
