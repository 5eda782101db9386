import {setTimeout as sleep} from 'node:timers/promises';
import {createContext} from '../functions/src/core/context';
import {sweep} from '../functions/src/sweep/sweep';
import {startEmulators} from './emulators';
import {DEV_PORTS} from './emulators/address';
import {connectAdmin} from './emulators/admin';
import {METRO_PORT, startMetro} from './metro';
import {LOOPBACK, requireFreePorts} from './ports';
import {PREVIEW_PORT} from './preview/address';
import {startPreview} from './preview/server';
import {runTool} from './runTool';
import {seed} from './seed';
import {logins, PASSWORD} from './seed/logins';

const SWEEP_INTERVAL_MS = 60_000;

// This computer's address on the local network. Setting it opens the emulators,
// Metro and the preview to a real phone, and to all else on that network.
const lanHost = process.env.SPOTWELL_LAN_HOST;
const host = lanHost ? '0.0.0.0' : LOOPBACK;
const previewUrl = `http://${lanHost || 'localhost'}:${PREVIEW_PORT}`;

function printWelcome() {
  console.log(`\nSpotwell is running. Ctrl-C stops it.\n`);
  console.log(`  Preview  ${previewUrl}`);
  console.log('  Phone    npm run android, or npm run ios');
  console.log(`\nTest logins, all with the password ${PASSWORD}\n`);
  for (const {email, label} of Object.values(logins)) {
    console.log(`  ${email.padEnd(32)} ${label}`);
  }
}

runTool(async onExit => {
  await requireFreePorts([
    ...Object.values(DEV_PORTS),
    METRO_PORT,
    PREVIEW_PORT,
  ]);

  const metro = startMetro(host);
  onExit(metro.stop);

  console.log('Starting the emulators…');
  const {ports, stop} = await startEmulators({
    ports: DEV_PORTS,
    host,
    watch: true,
    showLogs: true,
  });
  onExit(stop);

  console.log('Seeding…');
  const app = connectAdmin(ports);
  await seed(app);

  const preview = await startPreview({
    emulatorPorts: ports,
    host,
    port: PREVIEW_PORT,
    watch: true,
  });
  onExit(preview.stop);
  printWelcome();

  // The emulator never fires scheduled functions.
  const context = createContext(app);
  while (true) {
    await sleep(SWEEP_INTERVAL_MS);
    await sweep(context).catch(console.error);
  }
});
