import type {Club} from '../clubs/club';
import {dayAndClockAt} from '../time';
import type {AssessmentSlot} from './assessment';

export type CoachNotice =
  'booked' | 'reopened' | 'cancelledLate' | 'cancelledByColleague';
export type MemberNotice =
  'cancelledByClub' | 'resultReady' | 'resultCorrected';

/**
 * No measurements, since a notification can show on a locked phone. No names,
 * since it stays in the inbox after the other person deletes their account.
 */
export function wordSlotNotice(
  notice: CoachNotice | MemberNotice,
  slot: AssessmentSlot,
  club: Club,
): {title: string; body: string} {
  const when = dayAndClockAt(slot.startsAt, club.timeZone);

  switch (notice) {
    case 'booked':
      return {
        title: 'New assessment booking',
        body: `A member booked your slot on ${when}.`,
      };
    case 'reopened':
      return {
        title: 'A member cancelled',
        body: `Your assessment slot on ${when} is open again.`,
      };
    case 'cancelledLate':
      return {
        title: 'A member cancelled late',
        body: `Your assessment on ${when} is off. You can reopen the slot in the coach console.`,
      };
    case 'cancelledByColleague':
      return {
        title: 'Your slot was cancelled',
        body: `Another coach cancelled your assessment slot on ${when}.`,
      };
    case 'cancelledByClub':
      return {
        title: 'Your assessment is cancelled',
        body: `Your assessment at ${club.name}, ${when}, will not take place.`,
      };
    case 'resultReady':
      return {
        title: 'Your results are ready',
        body: `See how your assessment on ${when} went.`,
      };
    case 'resultCorrected':
      return {
        title: 'Your results were corrected',
        body: `Your coach updated the results of your assessment on ${when}.`,
      };
  }
}
