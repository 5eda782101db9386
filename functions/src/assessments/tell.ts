import type {AssessmentSlot} from '../../../src/domain/assessments/assessment';
import {
  wordSlotNotice,
  type CoachNotice,
  type MemberNotice,
} from '../../../src/domain/assessments/notices';
import type {SendOptions} from '../../../src/domain/push/interfaces';
import {readClub} from '../core/clubs';
import type {Services} from '../core/context';
import {tellAfterCommit} from '../push/tellAfterCommit';

function tell(
  services: Services,
  userId: string,
  notice: CoachNotice | MemberNotice,
  slot: AssessmentSlot,
  options: SendOptions,
): Promise<void> {
  return tellAfterCommit(services, async () => {
    const club = await readClub(services.db, slot.clubId);
    const {title, body} = wordSlotNotice(notice, slot, club);
    await services.push.send([userId], title, body, options);
  });
}

export function tellCoach(
  services: Services,
  notice: CoachNotice,
  slot: AssessmentSlot,
): Promise<void> {
  return tell(services, slot.coachId, notice, slot, {
    link: {to: 'coachConsole'},
  });
}

/** Does nothing for a slot that nobody booked. */
export async function tellMember(
  services: Services,
  notice: MemberNotice,
  slot: AssessmentSlot,
): Promise<void> {
  if (slot.memberId) {
    await tell(services, slot.memberId, notice, slot, {
      link: {to: 'assessments'},
    });
  }
}
