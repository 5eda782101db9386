import {
  HttpsError,
  onCall,
  type CallableRequest,
} from 'firebase-functions/https';
import type {CallName} from '../../src/domain/callables';
import {Refusal, type RefusalDetails} from '../../src/domain/refusal';
import {SECOND} from '../../src/domain/time';
import type {Context} from './core/context';
import type {Caller} from './core/handler';
import {RUNTIME} from './core/runtime';
import {handlers} from './handlers';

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

function isCallName(name: unknown): name is CallName {
  return typeof name === 'string' && Object.hasOwn(handlers, name);
}

/**
 * One function serves every call. A function each would mean a cold start for
 * most taps, and more CPUs than a new project's quota lets it deploy.
 */
export function createApi(context: Context) {
  return onCall(RUNTIME, async request => {
    try {
      const caller = callerOf(request);
      const name: unknown = request.data?.name;
      if (!isCallName(name)) {
        throw new Refusal('invalid', 'Update Spotwell to do this.');
      }
      return await handlers[name](context, caller, request.data.input);
    } catch (error) {
      throw error instanceof Refusal ? toHttpsError(error) : error;
    }
  });
}
