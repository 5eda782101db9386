export default async function globalTeardown() {
  await Promise.all(globalThis.emulatorSuites.map(suite => suite.stop()));
}
