import {givenClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {givenAdmin, givenMember, givenStaff} from '../../support/people';
import {allStored, stored} from '../../support/server';
import {givenClassType, givenSession, inDays} from '../../support/sessions';

let staff;

beforeEach(async () => {
  staff = await givenStaff();
});

const pilates = (details = {}) => ({
  id: 'pilates',
  clubId: staff.staffClubId,
  name: 'Mat Pilates',
  description: 'Floor work.',
  durationMin: 50,
  color: '#5B5BD6',
  ...details,
});

describe('saveClassType', () => {
  test('stores a class, tidied of how it was typed', async () => {
    await staff.call(
      'saveClassType',
      pilates({name: ' Mat  Pilates ', durationMin: '50 '}),
    );

    expect(await stored('classTypes', 'pilates')).toEqual(
      pilates({archived: false}),
    );
  });

  test('saving twice makes one class', async () => {
    await staff.call('saveClassType', pilates());
    await staff.call('saveClassType', pilates());

    expect(await allStored('classTypes')).toHaveLength(1);
  });

  test('an admin saves a class at any club', async () => {
    const {id: clubId} = await givenClub();

    await (await givenAdmin()).call('saveClassType', pilates({clubId}));

    expect(await stored('classTypes', 'pilates')).toMatchObject({clubId});
  });

  test('a name in use is refused, whatever its case and accents', async () => {
    await givenClassType({name: 'MAT PILATÉS'});

    await expect(staff.call('saveClassType', pilates())).rejects.toMatchObject({
      code: 'conflict',
      field: 'name',
    });
  });

  test.each([
    ['a blank name', 'name', '  '],
    ['a name of 61 characters', 'name', 'x'.repeat(61)],
    ['a description of 1,001 characters', 'description', 'x'.repeat(1001)],
    ['4 minutes', 'durationMin', 4],
    ['241 minutes', 'durationMin', 241],
    ['a colour that is not offered', 'color', '#000000'],
    ['a path for an id', 'id', 'a/b'],
  ])('%s is refused', async (_what, field, value) => {
    await expect(
      staff.call('saveClassType', pilates({[field]: value})),
    ).rejects.toMatchObject({code: 'invalid', field});
  });

  test("a club's 201st class is refused", async () => {
    await Promise.all(Array.from({length: 200}, () => givenClassType()));

    await expect(staff.call('saveClassType', pilates())).rejects.toMatchObject({
      code: 'limit-reached',
    });
  });

  test("another club's class cannot be taken over by its id", async () => {
    await givenClassType({id: 'pilates', club: await givenClub()});

    await expect(staff.call('saveClassType', pilates())).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });

  test.each(OUTSIDERS)('%s is refused', async (_who, givenOutsider) => {
    const outsider = await givenOutsider();

    await expect(
      outsider.call('saveClassType', pilates()),
    ).rejects.toMatchObject({code: 'not-allowed'});
  });
});

describe('renaming and shortening a class', () => {
  let past, upcoming, member;

  beforeEach(async () => {
    const classType = await givenClassType({id: 'pilates', durationMin: 60});
    past = await givenSession({classType, startsAt: inDays(-1)});
    upcoming = await givenSession({classType});
    member = await givenMember();
    await member.book(upcoming);
    await staff.call('saveClassType', pilates());
  });

  test('renames its upcoming sessions, which keep their duration', async () => {
    expect(await stored('sessions', upcoming.id)).toMatchObject({
      className: 'Mat Pilates',
      endsAt: upcoming.endsAt,
    });
  });

  test('renames their bookings', async () => {
    expect(await member.bookingOf(upcoming)).toMatchObject({
      className: 'Mat Pilates',
    });
  });

  test('leaves past sessions as they were', async () => {
    expect(await stored('sessions', past.id)).toEqual(past);
  });

  test('notifies nobody', () => {
    expect(member.pushes()).toEqual([]);
  });
});

describe('removing and restoring', () => {
  const choice = {classTypeId: 'cycle'};

  test('a class without sessions is deleted', async () => {
    await givenClassType({id: 'cycle'});

    await staff.call('removeClassType', choice);

    expect(await allStored('classTypes')).toEqual([]);
  });

  test('a class that has had a session is archived', async () => {
    const classType = await givenClassType({id: 'cycle'});
    await givenSession({classType, startsAt: inDays(-30)});

    await staff.call('removeClassType', choice);

    expect(await stored('classTypes', 'cycle')).toMatchObject({archived: true});
  });

  test("an archived class's sessions can still be booked", async () => {
    const session = await givenSession({
      classType: await givenClassType({id: 'cycle'}),
    });
    await staff.call('removeClassType', choice);

    const booking = await (await givenMember()).book(session);

    expect(booking).toMatchObject({state: 'booked'});
  });

  test('removing a class that is already gone succeeds', async () => {
    expect(await staff.call('removeClassType', choice)).toBe('deleted');
  });

  test('an archived class can be restored', async () => {
    await givenClassType({id: 'cycle', archived: true});

    await staff.call('restoreClassType', choice);

    expect(await stored('classTypes', 'cycle')).toMatchObject({
      archived: false,
    });
  });

  describe.each(['removeClassType', 'restoreClassType'])('%s', name => {
    test.each(OUTSIDERS)('%s is refused', async (_who, givenOutsider) => {
      await givenClassType({id: 'cycle'});
      const outsider = await givenOutsider();

      await expect(outsider.call(name, choice)).rejects.toMatchObject({
        code: 'not-allowed',
      });
    });
  });
});
