import {givenMachine, LEG_PRESS} from '../../support/machines';
import {OUTSIDERS} from '../../support/outsiders';
import {givenStaff} from '../../support/people';
import {stored} from '../../support/server';

let machine, staff;

beforeEach(async () => {
  machine = await givenMachine();
  staff = await givenStaff();
});

const edit = (person, changes = {}) =>
  person.call('editMachine', {...LEG_PRESS, machineId: machine.id, ...changes});

const setRetired = (person, retired) =>
  person.call('setMachineRetired', {machineId: machine.id, retired});

const machinesInUse = async () =>
  (await stored('machineCatalogues', machine.clubId)).machines;

test('an edit reaches the machine and its copy in the catalogue', async () => {
  await edit(staff, {name: 'Seated leg press'});

  const edited = {...machine, name: 'Seated leg press'};
  expect(await stored('machines', machine.id)).toEqual(edited);
  expect(await machinesInUse()).toEqual([edited]);
});

test('an edit cannot change the code or the club', async () => {
  await edit(staff, {qrCode: 'M-OLD-7', clubId: 'oldTown'});

  expect(await stored('machines', machine.id)).toEqual(machine);
});

test('an edit does not bring a retired machine back', async () => {
  await setRetired(staff, true);

  await edit(staff, {retired: false});

  expect(await machinesInUse()).toEqual([]);
});

test('a retired machine is kept, outside the catalogue', async () => {
  await setRetired(staff, true);

  expect(await stored('machines', machine.id)).toMatchObject({retired: true});
  expect(await machinesInUse()).toEqual([]);
});

test('a machine comes back with the code that it had', async () => {
  await setRetired(staff, true);

  await setRetired(staff, false);

  expect(await machinesInUse()).toEqual([machine]);
});

test.each([
  ['M-LYO-99', 'not-found'],
  ['../users/someone', 'invalid'],
  [undefined, 'invalid'],
])('editing the machine %j is refused as %s', async (machineId, code) => {
  await expect(edit(staff, {machineId})).rejects.toMatchObject({code});
});

test('retiring takes only true or false', async () => {
  await expect(setRetired(staff, 'yes')).rejects.toMatchObject({
    code: 'invalid',
  });
});

describe.each(OUTSIDERS)('%s', (_who, givenOutsider) => {
  test('cannot edit a machine', async () => {
    await expect(edit(await givenOutsider())).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });

  test('cannot retire a machine', async () => {
    await expect(setRetired(await givenOutsider(), true)).rejects.toMatchObject(
      {code: 'not-allowed'},
    );
  });
});
