import {httpsCallable} from 'firebase/functions';
import {
  type CallInput,
  type CallName,
  type CallOutput,
  type CallRequest,
} from '../../domain/callables';
import {SECOND} from '../../domain/time';
import {answered} from './answered';
import type {Backend} from './backend';
import {toRefusal} from './toRefusal';

/** Long enough for a cold start. A call that times out may still take effect. */
const TIMEOUT_MS = 30 * SECOND;

/** Left alone, the SDK sends a call with no token, to be refused as signed out. */
async function ensureToken({auth}: Backend): Promise<void> {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
}

export async function call<Name extends CallName>(
  backend: Backend,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> {
  await answered(ensureToken(backend));
  const send = httpsCallable<CallRequest<Name>, CallOutput<Name>>(
    backend.functions,
    'api',
    {timeout: TIMEOUT_MS},
  );
  return send({name, input}).then(
    result => result.data,
    failure => Promise.reject(toRefusal(failure)),
  );
}
