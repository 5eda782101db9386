import {clubs} from '../seed/clubs';
import {people} from '../seed/people';
import {clubId, inDays, type SomeCalls} from './sampleCall';

const by = 'admin';

export const adminCalls = {
  saveClub: {
    by,
    input: {...clubs.riverside, id: 'docks', name: 'Docks', shortCode: 'DOC'},
  },
  listTeam: {by, input: {clubId}},
  setRole: {
    by,
    input: {userId: people.friend.id, role: 'staff', staffClubId: clubId},
  },
  savePartner: {by, input: {id: 'juice', name: 'Juice Bar', category: 'Food'}},
  saveDeal: {
    by,
    input: {
      id: 'free-shot',
      partnerId: 'juice',
      title: 'A free ginger shot',
      terms: 'With any juice.',
      promoCode: 'GINGER',
      startsAt: inDays(0),
      endsAt: inDays(30),
      clubIds: [clubId],
    },
  },
  removeDeal: {by, input: {dealId: 'free-shot'}},
  removePartner: {by, input: {partnerId: 'juice'}},
} satisfies SomeCalls;
