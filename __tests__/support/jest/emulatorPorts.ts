import type {EmulatorPorts} from '../../../dev/emulators/address';

const portsByWorker = JSON.parse(process.env.EMULATOR_PORTS_BY_WORKER ?? '[]');

/** This worker's own suite, which its test files use one after another. */
export const emulatorPorts: EmulatorPorts =
  portsByWorker[Number(process.env.JEST_WORKER_ID) - 1];
