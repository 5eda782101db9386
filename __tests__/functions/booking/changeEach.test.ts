import {brokenRules} from '../../../dev/brokenRules';
import {cancelSession} from '../../../src/domain/booking/sessionChanges';
import {givenMembers} from '../../support/people';
import {givenSeries, storedValues} from '../../support/series';
import {now, server} from '../../support/server';
import {bookInTurn} from '../../support/sessions';

let sessions;

beforeEach(async () => {
  const regulars = await givenMembers(4);
  sessions = await givenSeries([1, 2, 3, 4, 5, 6]);
  for (const session of sessions) {
    await bookInTurn(regulars, session);
  }
});

const changeAll = apply =>
  server.rosters.changeEach(sessions, {others: 'everyone', apply});

test('sessions that share their members are each changed at the first attempt', async () => {
  const apply = jest.fn(cancelSession);

  await changeAll(apply);

  expect(apply).toHaveBeenCalledTimes(sessions.length);
});

test('the holds of members who share the sessions stay true', async () => {
  await changeAll(cancelSession);

  expect(await brokenRules(server.db, now())).toEqual([]);
});

test('a session that fails is reported once the others are changed', async () => {
  const apply = jest.fn(cancelSession).mockImplementationOnce(() => {
    throw new Error('Unreadable');
  });

  await expect(changeAll(apply)).rejects.toThrow('Unreadable');

  expect(await storedValues(sessions, 'state')).toEqual([
    'scheduled',
    ...Array(5).fill('cancelled'),
  ]);
});
