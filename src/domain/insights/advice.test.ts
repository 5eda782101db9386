import {slotsToAdd, slotsToDrop} from './advice';

const busy = {sessions: 4, fillRate: 90, leftWaiting: 4};
const quiet = {sessions: 4, fillRate: 39, leftWaiting: 0};

test('a slot 90% full with a person a session left waiting is one to add', () => {
  expect(slotsToAdd([busy, quiet])).toEqual([busy]);
});

test.each([
  ['is 89% full', {fillRate: 89}],
  ['leaves under a person a session waiting', {leftWaiting: 3}],
  ['ran once', {sessions: 1}],
])('a slot that %s is not one to add', (_why, figures) => {
  expect(slotsToAdd([{...busy, ...figures}])).toEqual([]);
});

test('the three slots with the most waiting are suggested', () => {
  const slots = [5, 9, 4, 7].map(leftWaiting => ({...busy, leftWaiting}));

  expect(slotsToAdd(slots).map(slot => slot.leftWaiting)).toEqual([9, 7, 5]);
});

test.each([
  ['is 40% full', {fillRate: 40}],
  ['ran once', {sessions: 1}],
])('a slot that %s is not one to drop', (_why, figures) => {
  expect(slotsToDrop([{...quiet, ...figures}])).toEqual([]);
});

test('the three emptiest slots are the ones to drop', () => {
  const slots = [30, 10, 39, 20].map(fillRate => ({...quiet, fillRate}));

  expect(slotsToDrop(slots).map(slot => slot.fillRate)).toEqual([10, 20, 30]);
});
