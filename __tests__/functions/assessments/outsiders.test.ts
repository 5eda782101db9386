import {givenSlot, slotRun} from '../../support/assessments';
import {givenClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {
  givenAdmin,
  givenCoach,
  givenMember,
  givenStaff,
  justDemoted,
} from '../../support/people';

const NOT_COACHES = [
  ...OUTSIDERS,
  ["the club's receptionist", () => givenStaff()],
  ['an admin', () => givenAdmin()],
  ['a just-demoted coach', async () => justDemoted(await givenCoach())],
];
const NOT_ITS_COACHES = [
  ...NOT_COACHES,
  ["another club's coach", async () => givenCoach({club: await givenClub()})],
];

test.each(NOT_COACHES)('publishSlots refuses %s', async (_, givenOutsider) => {
  const outsider = await givenOutsider();

  await expect(outsider.call('publishSlots', slotRun())).rejects.toMatchObject({
    code: 'not-allowed',
  });
});

describe.each([
  'cancelSlot',
  'reopenSlot',
  'markSlotMissed',
  'saveAssessmentResult',
])('%s', name => {
  test.each(NOT_ITS_COACHES)('refuses %s', async (_, givenOutsider) => {
    const slot = await givenSlot({member: await givenMember()});
    const outsider = await givenOutsider();

    await expect(
      outsider.call(name, {slotId: slot.id, weightKg: 70}),
    ).rejects.toMatchObject({code: 'not-allowed'});
  });
});
