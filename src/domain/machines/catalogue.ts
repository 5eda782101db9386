import {Refusal} from '../refusal';
import type {Machine} from './machine';

/** Together, these keep a full catalogue under Firestore's 1 MiB in any script. */
export const MACHINE_LIMITS = {
  inUse: 200,
  name: 60,
  videoUrl: 500,
  tips: 8,
  tip: 120,
  safety: 300,
};

/**
 * A copy of the machines that a club has in use, so that a phone keeps them
 * all for one read. Its id is the club's.
 */
export interface MachineCatalogue {
  id: string;
  /** The highest number that a code has had. It never goes down. */
  lastNumber: number;
  /** By name. */
  machines: Machine[];
}

export function emptyCatalogue(clubId: string): MachineCatalogue {
  return {id: clubId, lastNumber: 0, machines: []};
}

/** "Treadmill 2" comes before "Treadmill 10". */
const inNaturalOrder = (a: string, b: string) =>
  a.localeCompare(b, 'en', {numeric: true});

/** The catalogue once this machine is added, changed or retired. */
export function withMachine(
  catalogue: MachineCatalogue,
  machine: Machine,
): MachineCatalogue {
  const others = catalogue.machines.filter(({id}) => id !== machine.id);
  if (machine.retired) {
    return {...catalogue, machines: others};
  }
  if (others.length >= MACHINE_LIMITS.inUse) {
    throw new Refusal(
      'limit-reached',
      `A club can have ${MACHINE_LIMITS.inUse} machines in use. Retire one first.`,
    );
  }
  const machines = [...others, machine].sort(
    (a, b) => inNaturalOrder(a.name, b.name) || inNaturalOrder(a.id, b.id),
  );
  return {...catalogue, machines};
}
