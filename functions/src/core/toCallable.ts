import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import {FUNCTIONS_REGION, type CallName} from '../../../src/domain/callables';
import {Refusal, type RefusalDetails} from '../../../src/domain/refusal';
import {SECOND} from '../../../src/domain/time';
import type {Context} from './context';
import type {Caller, Handler} from './handler';

/** A whole CPU lets one instance take requests together, which a rush needs. */
export const RUNTIME = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  cpu: 1,
  concurrency: 80,
  maxInstances: 10,
  timeoutSeconds: 300,
} satisfies CallableOptions;

function callerOf({auth}: CallableRequest): Caller {
  if (!auth) {
    throw new Refusal('signed-out', 'Sign in again to continue.');
  }
  return {
    id: auth.uid,
    role: auth.token.role ?? 'member',
    signedInAt: auth.token.auth_time * SECOND,
  };
}

/** HttpsError's own codes are a fixed set, so ours travel in the details. */
function toHttpsError({code, message, field}: Refusal): HttpsError {
  const details: RefusalDetails = {code, message, field};
  return new HttpsError(
    code === 'signed-out' ? 'unauthenticated' : 'failed-precondition',
    message,
    details,
  );
}

export function toCallable(context: Context, handler: Handler<CallName>) {
  return onCall(RUNTIME, async request => {
    try {
      return await handler(context, callerOf(request), request.data);
    } catch (error) {
      throw error instanceof Refusal ? toHttpsError(error) : error;
    }
  });
}
