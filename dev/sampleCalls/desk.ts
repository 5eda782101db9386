import {copyIdOf} from '../../src/domain/messages/copies';
import {nth} from '../seed/nth';
import {crowd, people} from '../seed/people';
import {clubId, inDays, type SomeCalls} from './sampleCall';

const by = 'staff';
const startingSoon = {sessionId: 'riverside-starting-soon'};
const walkIn = {...startingSoon, userId: people.admin.id};
const caller = {
  sessionId: `riverside-hiit-${inDays(4)}`,
  userId: people.friend.id,
};
const message = {id: copyIdOf('unread-1', 0)};

export const deskCalls = {
  findPeople: {by, input: {clubId, search: 'lena martin'}},
  bookForMember: {by, input: caller},
  cancelForMember: {by, input: caller},
  addWalkIn: {by, input: walkIn},
  undoCheckIn: {by, input: walkIn},
  scanPass: {by, input: walkIn},
  checkIn: {by, input: {...startingSoon, userId: nth(crowd, 8).id}},
  checkInAll: {by, input: startingSoon},
  markMessageRead: {by, input: message},
  replyToMessage: {by, input: {...message, reply: 'They are at the desk.'}},
  listPendingReferrals: {by, input: {clubId, after: null}},
  confirmReferral: {by, input: {referralId: nth(crowd, 0).id}},
  rejectReferral: {by, input: {referralId: nth(crowd, 5).id}},
  redeemDiscount: {
    by,
    input: {discountId: nth(crowd, 0).id, clubId, redemptionId: 'till-1'},
  },
} satisfies SomeCalls;
