import {givenClub, givenHomeClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {givenCoach, givenStaff} from '../../support/people';

test("staff get the names of their own club's coaches, and nothing more", async () => {
  const staff = await givenStaff();
  const noor = await givenCoach();
  const ines = await givenCoach({firstName: 'Inès', lastName: 'Roux'});
  await givenCoach({club: await givenClub()});

  const coaches = await staff.call('listCoaches', {clubId: staff.staffClubId});

  expect(coaches).toEqual([
    {id: ines.id, name: 'Inès Roux'},
    {id: noor.id, name: 'Noor Benali'},
  ]);
});

test.each(OUTSIDERS)('%s is refused', async (_who, givenOutsider) => {
  const {id: clubId} = await givenHomeClub();
  const outsider = await givenOutsider();

  await expect(outsider.call('listCoaches', {clubId})).rejects.toMatchObject({
    code: 'not-allowed',
  });
});
