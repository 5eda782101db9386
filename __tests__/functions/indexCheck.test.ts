import {takeMissingIndexes} from '../support/indexes/checkEveryQuery';
import {as} from '../support/rules';
import {server} from '../support/server';

test.each([
  ['the server', () => server.db],
  ['the app', () => as('owner')],
])('a query from %s without its index is noticed', async (_, db) => {
  await db()
    .collection('sessions')
    .where('room', '==', 'Loft')
    .orderBy('capacity', 'desc')
    .get();

  expect(takeMissingIndexes().map(json => JSON.parse(json).fields)).toEqual([
    [
      {fieldPath: 'room', order: 'ASCENDING'},
      {fieldPath: 'capacity', order: 'DESCENDING'},
    ],
  ]);
});
