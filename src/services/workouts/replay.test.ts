import {createTestStorage} from '../../../dev/standIns/test/storage';
import {UNREACHABLE} from '../firebase/toRefusal';
import {openWorkoutStore} from './phoneStore';
import {RETRY_MS, startReplay} from './replay';

let queue;
let send;
let onSynced;

beforeEach(async () => {
  jest.useFakeTimers();
  ({queue} = await openWorkoutStore(createTestStorage()));
  send = jest.fn().mockResolvedValue('stored');
  onSynced = jest.fn();
});

afterEach(() => jest.useRealTimers());

async function replayFor(ms) {
  const stop = startReplay({queue, send, onSynced});
  await jest.advanceTimersByTimeAsync(ms);
  stop();
}

test('an edit that gets no answer stays queued, and holds up no other', async () => {
  queue.put({id: 'a', refused: false});
  queue.put({id: 'b', refused: false});
  send.mockRejectedValueOnce(UNREACHABLE);

  await replayFor(0);

  expect(queue.state().entries).toEqual([{id: 'a', refused: false}]);
});

test('an edit that got no answer is sent again later', async () => {
  queue.put({id: 'a'});
  send.mockRejectedValueOnce(UNREACHABLE);

  await replayFor(RETRY_MS);

  expect(queue.state().entries).toEqual([]);
});

test('an edit made while the one before is on its way is sent too', async () => {
  queue.put({id: 'a', name: 'first'});
  send.mockImplementationOnce(async () => {
    queue.put({id: 'a', name: 'second'});
    return 'stored';
  });

  await replayFor(0);

  expect(send).toHaveBeenLastCalledWith({id: 'a', name: 'second'});
});

test("an overtaken edit leaves the queue without entering the phone's copy", async () => {
  queue.put({id: 'a'});
  send.mockResolvedValue('overtaken');

  await replayFor(0);

  expect(queue.state().entries).toEqual([]);
  expect(onSynced).not.toHaveBeenCalled();
});
