import {HOUR} from '../time';
import {clashesOf} from './clashes';

const cycle = {
  id: 'cycle',
  state: 'scheduled',
  startsAt: 18 * HOUR,
  endsAt: 19 * HOUR,
  room: 'Studio 1',
  coachId: 'noor',
  coachName: 'Noor',
};
const other = details => ({...cycle, id: 'other', ...details});

test('a room clashes whatever the case of its name', () => {
  const clashes = clashesOf(
    [cycle],
    [other({room: 'STUDIO 1', coachId: 'ines'})],
  );

  expect(clashes).toMatchObject([{room: 'STUDIO 1', coachName: null}]);
});

test('a coach clashes across rooms', () => {
  const clashes = clashesOf([cycle], [other({room: 'Loft'})]);

  expect(clashes).toMatchObject([{room: null, coachName: 'Noor'}]);
});

test('two sessions without a coach do not share one', () => {
  const clashes = clashesOf(
    [{...cycle, coachId: null}],
    [other({room: 'Loft', coachId: null})],
  );

  expect(clashes).toEqual([]);
});

test.each([
  ['the next one in its room', other({startsAt: 19 * HOUR, endsAt: 20 * HOUR})],
  ['a cancelled one', other({state: 'cancelled'})],
  ['its own stored self', cycle],
])('a session does not clash with %s', (_what, stored) => {
  expect(clashesOf([cycle], [stored])).toEqual([]);
});
