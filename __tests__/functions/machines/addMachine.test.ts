import {newId} from '../../../src/domain/ids';
import {givenClub, givenHomeClub} from '../../support/clubs';
import {LEG_PRESS} from '../../support/machines';
import {OUTSIDERS} from '../../support/outsiders';
import {givenAdmin, givenStaff} from '../../support/people';
import {allStored, stored} from '../../support/server';

let club, staff;

beforeEach(async () => {
  club = await givenHomeClub();
  staff = await givenStaff();
});

const add = (person, changes = {}) =>
  person.call('addMachine', {
    ...LEG_PRESS,
    clubId: club.id,
    requestId: newId(),
    ...changes,
  });

test("machines are numbered from 1 under the club's short code", async () => {
  const first = await add(staff);
  const second = await add(staff);

  expect([first.qrCode, second.qrCode]).toEqual(['M-LYO-1', 'M-LYO-2']);
});

test('each club counts for itself', async () => {
  await add(staff);
  const oldTown = await givenClub({shortCode: 'OLD'});

  const machine = await add(await givenAdmin(), {clubId: oldTown.id});

  expect(machine.qrCode).toBe('M-OLD-1');
});

test("a retired machine's number is never reused", async () => {
  const {id} = await add(staff);
  await staff.call('setMachineRetired', {machineId: id, retired: true});

  const next = await add(staff);

  expect(next.qrCode).toBe('M-LYO-2');
});

test('two machines added at once get different codes', async () => {
  const machines = await Promise.all([add(staff), add(staff)]);

  expect(machines.map(({qrCode}) => qrCode).sort()).toEqual([
    'M-LYO-1',
    'M-LYO-2',
  ]);
});

test('a repeated request leaves one machine, as it was last sent', async () => {
  await add(staff, {requestId: 'same', name: 'Rowr'});

  await add(staff, {requestId: 'same', name: 'Rower'});

  expect(await allStored('machines')).toMatchObject([{name: 'Rower'}]);
});

test("a new machine joins its club's catalogue", async () => {
  const machine = await add(staff);

  expect(await stored('machineCatalogues', club.id)).toMatchObject({
    machines: [machine],
  });
});

test('the caller cannot choose the code', async () => {
  const machine = await add(staff, {id: 'M-OLD-7', qrCode: 'M-OLD-7'});

  expect(machine).toMatchObject({id: 'M-LYO-1', qrCode: 'M-LYO-1'});
});

test('an unknown club is refused', async () => {
  const adding = add(await givenAdmin(), {clubId: 'nowhere'});

  await expect(adding).rejects.toMatchObject({code: 'not-found'});
});

test.each([
  ['name', '  '],
  ['name', 'x'.repeat(61)],
  ['category', 'yoga'],
  ['videoUrl', 'http://videos.spotwell.test/a.mp4'],
  ['videoUrl', null],
  ['tips', undefined],
  ['tips', 7],
  ['tips', [{step: 1}]],
  ['safety', ['Take care']],
  ['clubId', 'clubs/riverside'],
  ['requestId', undefined],
])('a %s of %j is refused', async (field, value) => {
  await expect(add(staff, {[field]: value})).rejects.toMatchObject({
    code: 'invalid',
  });
});

test.each(OUTSIDERS)('%s cannot add a machine', async (_who, givenOutsider) => {
  await expect(add(await givenOutsider())).rejects.toMatchObject({
    code: 'not-allowed',
  });
});
