import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  emptyCatalogue,
  withMachine,
  type MachineCatalogue,
} from '../../../src/domain/machines/catalogue';
import type {Machine} from '../../../src/domain/machines/machine';
import {docOf} from '../core/documents';

export async function readCatalogue(
  db: Firestore,
  transaction: Transaction,
  clubId: string,
): Promise<MachineCatalogue> {
  const stored = await transaction.get(docOf(db, 'machineCatalogues', clubId));
  return stored.data() ?? emptyCatalogue(clubId);
}

/** Writes the machine and its club's catalogue together. */
export function storeMachine(
  db: Firestore,
  transaction: Transaction,
  catalogue: MachineCatalogue,
  machine: Machine,
): Machine {
  transaction.set(
    docOf(db, 'machineCatalogues', catalogue.id),
    withMachine(catalogue, machine),
  );
  transaction.set(docOf(db, 'machines', machine.id), machine);
  return machine;
}
