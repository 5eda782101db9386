import {newId} from '../../src/domain/ids';
import {dateAt} from '../../src/domain/time';
import {
  givenAdmin,
  givenCoach,
  givenMember,
  givenStaff,
  justDemoted,
} from './people';
import {allStored} from './server';
import {inDays} from './sessions';

/** For `test.each`: everyone whom an admin's action must refuse. */
export const NON_ADMINS = [
  ['a member', () => givenMember()],
  ['a staff member', () => givenStaff()],
  ['a coach', () => givenCoach()],
  ['a just-demoted admin', async () => justDemoted(await givenAdmin())],
];

/** The coach offers one assessment, so many days from today. */
export async function publishSlot(coach, days = 2) {
  const time = '10:00';
  const startsAt = inDays(days, time);
  await coach.call('publishSlots', {
    runId: newId(),
    date: dateAt(startsAt, 'Europe/Paris'),
    time,
    durationMin: 30,
    breakMin: 0,
    count: 1,
  });
  return (await allStored('assessmentSlots')).find(
    slot => slot.coachId === coach.id && slot.startsAt === startsAt,
  );
}
