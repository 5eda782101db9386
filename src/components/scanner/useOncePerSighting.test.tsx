import {renderHook} from '@testing-library/react-native';
import {SECOND} from '../../domain/time';
import {useOncePerSighting} from './useOncePerSighting';

afterEach(() => jest.mocked(Date.now).mockRestore());

/** What is passed on of these frames, each a second and the text read in it. */
function sightingsOf(frames, {scanning = true} = {}) {
  const sightings = [];
  const {result} = renderHook(() =>
    useOncePerSighting(text => sightings.push(text), scanning),
  );
  for (const [second, text] of frames) {
    jest.spyOn(Date, 'now').mockReturnValue(second * SECOND);
    result.current(text);
  }
  return sightings;
}

test('a code that stays in view is passed on once', () => {
  const frames = [0, 1, 2, 3, 4, 5].map(second => [second, 'A']);

  expect(sightingsOf(frames)).toEqual(['A']);
});

test('a code that comes back into view is passed on again', () => {
  const frames = [0, 3].map(second => [second, 'A']);

  expect(sightingsOf(frames)).toEqual(['A', 'A']);
});

test('two codes in view together are each passed on once', () => {
  const frames = ['A', 'B', 'A', 'B'].map(text => [0, text]);

  expect(sightingsOf(frames)).toEqual(['A', 'B']);
});

test('a frame that comes after the camera was stopped is ignored', () => {
  expect(sightingsOf([[0, 'A']], {scanning: false})).toEqual([]);
});
