import type {Context} from '../../functions/src/core/context';
import {machineHandlers} from '../../functions/src/machines/handlers';
import {newId} from '../../src/domain/ids';
import {clubs} from './clubs';
import {machineGuides} from './machineGuides';
import {people} from './people';

export async function seedMachines(context: Context): Promise<void> {
  for (const club of Object.values(clubs)) {
    for (const details of machineGuides) {
      await machineHandlers.addMachine(context, people.admin, {
        ...details,
        clubId: club.id,
        requestId: newId(),
      });
    }
  }
}
