import {mkdir} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {startEmulators} from '../emulators';
import {connectAdmin} from '../emulators/admin';
import {findFreePort, LOOPBACK} from '../ports';
import {startPreview} from '../preview/server';
import {runTool} from '../runTool';
import {seed} from '../seed';
import {launchBrowser} from './browser';
import {findTours} from './findTours';
import {SCREENSHOTS} from './phone';
import {runTour} from './runTour';

function readArguments() {
  const {values, positionals} = parseArgs({
    options: {width: {type: 'string', default: '390'}},
    allowPositionals: true,
  });
  const width = Number(values.width);
  if (!Number.isInteger(width) || width <= 0) {
    throw new Error('--width takes a number of points, such as 320.');
  }
  return {tours: findTours(positionals), viewport: {width, height: 844}};
}

runTool(async onExit => {
  const {tours, viewport} = readArguments();
  await mkdir(SCREENSHOTS, {recursive: true});

  const browser = await launchBrowser();
  onExit(() => browser.close());

  console.log('Starting the emulators…');
  const {ports, stop} = await startEmulators();
  onExit(stop);

  const port = await findFreePort();
  const previewUrl = `http://${LOOPBACK}:${port}`;
  const preview = await startPreview({
    emulatorPorts: ports,
    host: LOOPBACK,
    port,
    watch: false,
  });
  onExit(preview.stop);
  await seed(connectAdmin(ports));

  const failed: string[] = [];
  for (const tour of tours) {
    if (!(await runTour(tour, {browser, previewUrl, viewport}))) {
      failed.push(tour);
    }
  }
  if (failed.length > 0) {
    throw new Error(`These tours failed: ${failed.join(', ')}.`);
  }
  console.log(`The pictures are in ${SCREENSHOTS}.`);
});
