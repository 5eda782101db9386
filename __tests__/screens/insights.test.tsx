import {screen} from '@testing-library/react-native';
import {formatInstant} from '../../src/domain/time';
import {choose, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub} from '../support/clubs';
import {givenAdmin, givenStaff} from '../support/people';
import {givenClassType, givenSession, inDays} from '../support/sessions';

/**
 *                  spots  booked  waiting  no-shows  late
 * Cycle 45, 18:30     20      19        5         3     1   95% full
 * Stretch,  07:00     40      10        0         1     4   25% full
 * Together            60      29        5         4     5   48% full
 */
async function givenHistory() {
  const cycle = await givenClassType({name: 'Cycle 45'});
  const stretch = await givenClassType({name: 'Stretch'});
  const rode = (day, counters) =>
    givenSession({
      classType: cycle,
      capacity: 10,
      startsAt: inDays(day, '18:30'),
      ...counters,
    });
  const stretched = (day, counters) =>
    givenSession({
      classType: stretch,
      capacity: 20,
      startsAt: inDays(day, '07:00'),
      ...counters,
    });

  await Promise.all([
    rode(-1, {bookedCount: 10, lapsedCount: 3, noShowCount: 1}),
    rode(-8, {
      bookedCount: 9,
      lapsedCount: 2,
      noShowCount: 2,
      lateCancelCount: 1,
    }),
    stretched(-21, {bookedCount: 4, lateCancelCount: 3}),
    stretched(-28, {bookedCount: 6, noShowCount: 1, lateCancelCount: 1}),
  ]);
}

async function openInsights(person) {
  const phone = await launchApp(person ?? (await givenStaff()));
  await openSection('Staff console');
  await press('Insights');
  return phone;
}

const figure = label => screen.findByLabelText(label);
const weekdayIn = days => formatInstant(inDays(days), 'Europe/Paris', 'dddd');

describe('with four weeks of history', () => {
  beforeEach(async () => {
    await givenHistory();
    await openInsights();
  });

  test('the summary adds up every session', async () => {
    expect(await figure('48% filled')).toBeVisible();
    expect(await figure('4 Sessions in four weeks')).toBeVisible();
    expect(await figure('5 People left waiting')).toBeVisible();
    expect(await see('4 (14%)')).toBeVisible();
  });

  test('the full class is one to add, and the empty one to drop', async () => {
    await see('What to add');

    expect(screen.root).toHaveTextContent(
      /What to add.*18:30.*Cycle 45.*5 waited.*What to drop.*07:00.*Stretch.*25% full/,
    );
  });

  test('advice leads to the sessions of the next such weekday', async () => {
    await press(/Cycle 45/);

    const day = formatInstant(inDays(6), 'Europe/Paris', 'dddd D MMMM');
    expect(await see(new RegExp(day))).toBeVisible();
  });

  test.each([
    ['Fill rate', '95%', '25%'],
    ['Left waiting', '5', '0'],
    ['No-shows', '3', '1'],
    ['Cancelled late', '1', '4'],
  ])('by class, "%s" is %s and %s', async (measure, cycle, stretch) => {
    await press('By class');

    await press(measure);

    expect(await figure(`Cycle 45: ${cycle} in 2 sessions`)).toBeVisible();
    expect(await figure(`Stretch: ${stretch} in 2 sessions`)).toBeVisible();
  });

  test('by time, each weekday and hour has its fill rate', async () => {
    await press('By time');

    expect(await figure(`${weekdayIn(-1)} 18:00: 95%`)).toBeVisible();
    expect(await figure(`${weekdayIn(-21)} 07:00: 25%`)).toBeVisible();
  });

  test('by time, the chart of hours follows the chosen measure', async () => {
    await press('By time');

    await press('No-shows');

    expect(await figure('No-shows: 07:00 1, 18:00 3')).toBeVisible();
  });
});

test("older, cancelled, today's and other clubs' sessions do not count", async () => {
  await givenSession({startsAt: inDays(-29, '23:30')});
  await givenSession({startsAt: inDays(-2), state: 'cancelled'});
  await givenSession({startsAt: inDays(0, '00:00')});
  await givenSession({startsAt: inDays(-2), club: await givenClub()});

  await openInsights();

  expect(await see('No sessions in the last four weeks')).toBeVisible();
});

test("an admin sees any club's figures", async () => {
  const club = await givenClub({name: 'Old Town'});
  await givenSession({club, startsAt: inDays(-2), bookedCount: 7});
  await openInsights(await givenAdmin());

  await choose('Club: Riverside', 'Old Town');

  expect(await figure('70% filled')).toBeVisible();
});
