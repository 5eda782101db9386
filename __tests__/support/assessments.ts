import {fullName} from '../../src/domain/account/user';
import {newId} from '../../src/domain/ids';
import {dateAt} from '../../src/domain/time';
import {givenCoach} from './people';
import {store, stored} from './server';
import {inDays} from './sessions';

/** By default: half an hour with Noor, in two days at 10:00. `member` has booked it. */
export async function givenSlot({coach, member, ...details} = {}) {
  const host = coach ?? (await givenCoach());
  return store('assessmentSlots', {
    id: newId(),
    clubId: host.staffClubId,
    coachId: host.id,
    coachName: host.firstName,
    startsAt: inDays(2, '10:00'),
    durationMin: 30,
    state: member ? 'booked' : 'open',
    cancelReason: null,
    memberId: member?.id ?? null,
    memberName: member ? fullName(member) : null,
    ...details,
  });
}

/** A past slot of the member's, with the result that the coach saved for it. */
export async function givenAssessed({coach, member, daysAgo = 1, ...entry}) {
  const slot = await givenSlot({coach, member, startsAt: inDays(-daysAgo)});
  await coach.call('saveAssessmentResult', {
    slotId: slot.id,
    weightKg: 70,
    ...entry,
  });
  return slot;
}

/** What `publishSlots` takes. By default: three half-hours from 09:00 in two days. */
export function slotRun(details = {}) {
  return {
    runId: newId(),
    date: dateAt(inDays(2), 'Europe/Paris'),
    time: '09:00',
    durationMin: 30,
    breakMin: 0,
    count: 3,
    ...details,
  };
}

export const storedSlot = slot => stored('assessmentSlots', slot.id);

export const storedResult = slot => stored('assessmentResults', slot.id);
