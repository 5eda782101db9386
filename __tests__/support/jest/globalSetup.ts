import {startEmulators, type Emulators} from '../../../dev/emulators';

declare global {
  // eslint-disable-next-line no-var -- only `var` adds to globalThis
  var emulatorSuites: Emulators[];
}

export default async function globalSetup({maxWorkers}: {maxWorkers: number}) {
  const suites = await Promise.all(
    Array.from({length: maxWorkers}, () => startEmulators()),
  );
  globalThis.emulatorSuites = suites;
  process.env.EMULATOR_PORTS_BY_WORKER = JSON.stringify(
    suites.map(suite => suite.ports),
  );
}
