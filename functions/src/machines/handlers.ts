import type {Firestore} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import {
  machineEditSchema,
  newMachineSchema,
  retirementSchema,
} from '../../../src/domain/machines/calls';
import type {Machine} from '../../../src/domain/machines/machine';
import {machineCode} from '../../../src/domain/machines/machineCode';
import {
  requireStaff,
  requireWorksAt,
  requireWorksAtActive,
} from '../core/access';
import {collectionOf, dataOf, docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {readCatalogue, storeMachine} from './storeMachine';

const addMachine: Handler<'addMachine'> = async (context, caller, data) => {
  const {db} = context;
  const staff = await requireStaff(context, caller);
  const input = parseInput(newMachineSchema, data);
  const club = await requireWorksAtActive(db, staff, input.clubId);
  const sameRequest = collectionOf(db, 'machines')
    .where('clubId', '==', club.id)
    .where('requestId', '==', input.requestId)
    .limit(1);

  return db.runTransaction(async transaction => {
    const catalogue = await readCatalogue(db, transaction, club.id);
    const [alreadyAdded] = dataOf(await transaction.get(sameRequest));
    if (alreadyAdded) {
      return storeMachine(db, transaction, catalogue, {
        ...alreadyAdded,
        ...input,
      });
    }
    const lastNumber = catalogue.lastNumber + 1;
    const code = machineCode(club.shortCode, lastNumber);
    const machine = {...input, id: code, qrCode: code, retired: false};
    return storeMachine(db, transaction, {...catalogue, lastNumber}, machine);
  });
};

function changeMachine(
  db: Firestore,
  staff: User,
  machineId: string,
  changes: Partial<Machine>,
): Promise<Machine> {
  return db.runTransaction(async transaction => {
    const machine = requireFound(
      await transaction.get(docOf(db, 'machines', machineId)),
      'machine',
    );
    if (changes.retired) {
      requireWorksAt(staff, machine.clubId);
    } else {
      await requireWorksAtActive(db, staff, machine.clubId, transaction);
    }
    const catalogue = await readCatalogue(db, transaction, machine.clubId);
    return storeMachine(db, transaction, catalogue, {...machine, ...changes});
  });
}

const editMachine: Handler<'editMachine'> = async (context, caller, data) => {
  const staff = await requireStaff(context, caller);
  const {machineId, ...details} = parseInput(machineEditSchema, data);
  return changeMachine(context.db, staff, machineId, details);
};

const setMachineRetired: Handler<'setMachineRetired'> = async (
  context,
  caller,
  data,
) => {
  const staff = await requireStaff(context, caller);
  const {machineId, retired} = parseInput(retirementSchema, data);
  return changeMachine(context.db, staff, machineId, {retired});
};

export const machineHandlers = {addMachine, editMachine, setMachineRetired};
