import {aLog, aWorkout} from '../../../__tests__/support/workoutModels';
import {editOf, logCountAfter, logsAfter, workoutsAfter} from './edits';

const held = aWorkout({updatedAt: 2000});
const log = aLog(held, 5000);

test('a queued edit gives way to a later one from the server', () => {
  const edit = editOf({
    kind: 'saveWorkout',
    workout: {...held, updatedAt: 1000},
  });

  expect(workoutsAfter([edit], [held])).toEqual([held]);
});

test('a workout whose deletion was refused shows again', () => {
  const edit = editOf({
    kind: 'deleteWorkout',
    workout: {...held, updatedAt: 3000},
  });

  expect(workoutsAfter([{...edit, refused: true}], [held])).toEqual([held]);
});

test('a log that is both queued and on the server shows once', () => {
  expect(logsAfter([editOf({kind: 'addLog', log})], [log])).toEqual([log]);
});

test.each([
  ['a queued log', 4, {kind: 'addLog', log}],
  [
    'a queued log from before the period',
    3,
    {kind: 'addLog', log: aLog(held, 10)},
  ],
  [
    'the deletion of a synced log',
    2,
    {kind: 'deleteLog', log, wasSynced: true},
  ],
  [
    'the deletion of an unsynced log',
    3,
    {kind: 'deleteLog', log, wasSynced: false},
  ],
])('%s makes a count of 3 into %s', (_, count, change) => {
  expect(logCountAfter([editOf(change)], 3, 4000)).toBe(count);
});
