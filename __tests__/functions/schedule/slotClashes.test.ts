import {dateAt} from '../../../src/domain/time';
import {givenSlot} from '../../support/assessments';
import {givenCoach, givenStaff} from '../../support/people';
import {givenClassType, givenSession, inDays} from '../../support/sessions';

let staff, coach;

beforeEach(async () => {
  staff = await givenStaff();
  coach = await givenCoach();
});

/** Plans Noor's class for 18:00 to 19:00, in two days. */
async function planSession(details = {}) {
  return staff.call('createSessions', {
    id: 'plan',
    clubId: staff.staffClubId,
    classTypeId: (await givenClassType()).id,
    date: dateAt(inDays(2), 'Europe/Paris'),
    time: '18:00',
    room: 'Studio 1',
    coachId: coach.id,
    capacity: 12,
    ...details,
  });
}

test.each(['open', 'booked'])(
  "a new session clashes with its coach's %s slot",
  async state => {
    const {startsAt} = await givenSlot({
      coach,
      state,
      startsAt: inDays(2, '17:45'),
    });

    expect(await planSession()).toEqual({
      sessionIds: [],
      clashes: [{className: null, startsAt, room: null, coachName: 'Noor'}],
    });
  },
);

test.each([
  [
    'a cancelled slot',
    () => ({coach, state: 'cancelled', startsAt: inDays(2)}),
  ],
  [
    'a slot that ends as it starts',
    () => ({coach, startsAt: inDays(2, '17:30')}),
  ],
  ["another coach's slot", () => ({startsAt: inDays(2)})],
])('a new session does not clash with %s', async (_, details) => {
  await givenSlot(details());

  expect(await planSession()).toEqual({sessionIds: ['plan-1'], clashes: []});
});

test('staff can save over a slot anyway', async () => {
  await givenSlot({coach, startsAt: inDays(2)});

  expect(await planSession({allowClashes: true})).toMatchObject({
    sessionIds: ['plan-1'],
  });
});

test("a session moved onto its coach's slot clashes", async () => {
  const session = await givenSession({coachId: coach.id, startsAt: inDays(2)});
  const {startsAt} = await givenSlot({coach, startsAt: inDays(2, '10:00')});

  const outcome = await staff.call('editSessions', {
    sessionId: session.id,
    scope: 'one',
    time: '09:30',
  });

  expect(outcome).toMatchObject({sessionIds: [], clashes: [{startsAt}]});
});
