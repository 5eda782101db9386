import {createTestStorage} from '../../../dev/standIns/test/storage';
import {createStoredList} from './storedList';

const FORMAT = {
  key: 'list',
  version: 1,
  isEntry: entry => typeof entry?.id === 'string',
};

let storage;
beforeEach(() => {
  storage = createTestStorage();
});

async function openList() {
  const list = createStoredList(storage, FORMAT);
  await list.load();
  return list;
}

const entriesAfterRestart = async () => (await openList()).state().entries;

test('an entry takes the place of an earlier one with its id', async () => {
  const list = await openList();

  list.put({id: 'a', text: 'first'});
  await list.put({id: 'a', text: 'two\nlines'});

  expect(await entriesAfterRestart()).toEqual([{id: 'a', text: 'two\nlines'}]);
});

test.each([
  ['is cut off', '{"version":1,"ent'],
  ['is null', 'null'],
  ['has another shape', '{"version":1,"entry":{}}'],
  ['has another version', '{"version":2,"entry":{"id":"b"}}'],
])('a line that %s spares the others', async (_, line) => {
  storage.items.set('list', `${line}\n{"version":1,"entry":{"id":"a"}}`);

  expect(await entriesAfterRestart()).toEqual([{id: 'a'}]);
});

test('a failed write is reported, and the entry is kept in memory', async () => {
  const list = await openList();
  storage.failWrites();

  await list.put({id: 'a'});

  expect(list.state()).toEqual({entries: [{id: 'a'}], writeFailed: true});
});

test('the next write stores what a failed one could not', async () => {
  const list = await openList();
  storage.failWrites();
  await list.put({id: 'a'});
  storage.failWrites(false);

  await list.put({id: 'b'});

  expect(await entriesAfterRestart()).toEqual([{id: 'a'}, {id: 'b'}]);
});

test('a failed read at launch does not wipe what was stored', async () => {
  await (await openList()).put({id: 'a'});
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  const list = await openList();

  await list.put({id: 'b'});

  expect(await entriesAfterRestart()).toEqual([{id: 'a'}, {id: 'b'}]);
});
