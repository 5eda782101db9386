import type {CallableOptions} from 'firebase-functions/https';
import {FUNCTIONS_REGION} from '../../../src/domain/callables';

/** A whole CPU lets one instance take requests together, which a rush needs. */
export const RUNTIME = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  cpu: 1,
  concurrency: 80,
  maxInstances: 10,
  timeoutSeconds: 300,
} satisfies CallableOptions;
