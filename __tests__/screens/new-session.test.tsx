import {screen} from '@testing-library/react-native';
import {formatInstant} from '../../src/domain/time';
import {
  choose,
  control,
  fill,
  openSection,
  pickDateTime,
  press,
  see,
} from '../support/actions';
import {launchApp} from '../support/app';
import {givenCoach, givenStaff} from '../support/people';
import {allStored} from '../support/server';
import {givenClassType, givenSession, inDays} from '../support/sessions';

const dayIn = (days, pattern = 'YYYY-MM-DD') =>
  formatInstant(inDays(days), 'Europe/Paris', pattern);

async function openNewSession() {
  await launchApp(await givenStaff());
  await openSection('Staff console');
  await press('Sessions');
  await press('New session');
}

async function enterYogaForTomorrow() {
  await givenClassType({name: 'Yoga'});
  await openNewSession();
  await choose('Class', 'Yoga');
  await pickDateTime('Date', dayIn(1));
  await pickDateTime('Start time', '18:30');
  await fill('Room', 'Studio 1');
  await fill('Capacity', '12');
}

test("a new session shows on its day's timetable", async () => {
  await givenCoach();
  await enterYogaForTomorrow();

  await choose('Coach', 'Noor Benali');
  await press('Add session');

  await see(/^Tomorrow/);
  expect(await control('Yoga')).toHaveTextContent(
    /18:30.*Noor · Studio 1.*0 of 12 booked/,
  );
});

test('two weekdays for two weeks are entered once', async () => {
  await enterYogaForTomorrow();

  await press(dayIn(1, 'ddd'));
  await press(dayIn(3, 'ddd'));
  await pickDateTime('Until', dayIn(14));
  await press('Add 4 sessions');

  await see('4 sessions added');
  expect((await allStored('sessions')).map(({startsAt}) => startsAt)).toEqual(
    [1, 3, 8, 10].map(day => inDays(day, '18:30')),
  );
});

test.each(['0', '201'])(
  'a capacity of %s is a field error that keeps the typing',
  async capacity => {
    await enterYogaForTomorrow();

    await fill('Capacity', capacity);
    await press('Add session');

    expect(await see('Enter a whole number from 1 to 200.')).toBeVisible();
    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue(capacity);
  },
);

test('a start in the past is a field error that keeps the typing', async () => {
  await enterYogaForTomorrow();

  await pickDateTime('Date', dayIn(0));
  await pickDateTime('Start time', '00:00');
  await press('Add session');

  expect(await see('That time has passed.')).toBeVisible();
  expect(screen.getByLabelText('Room')).toHaveDisplayValue('Studio 1');
});

describe('when the room is taken', () => {
  beforeEach(async () => {
    await givenSession({name: 'Cycle 45', room: 'Studio 1'});
    await enterYogaForTomorrow();
    await press('Add session');
  });

  test('the clash is shown before anything is saved', async () => {
    expect(
      await see(/Studio 1 is taken by Cycle 45 on .* at 18:00/),
    ).toBeOnTheScreen();
    expect(await allStored('sessions')).toHaveLength(1);
  });

  test('staff can save anyway', async () => {
    await press('Save anyway');

    expect(await control('Edit Yoga at 18:30')).toBeVisible();
  });
});

test('a club without classes is led to add one, and back', async () => {
  await openNewSession();

  await press('New class');
  await fill('Name', 'Yoga');
  await press('Save class');

  expect(await control('Add session')).toBeVisible();
});
