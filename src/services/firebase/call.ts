import {httpsCallable} from 'firebase/functions';
import {
  type CallInput,
  type CallName,
  type CallOutput,
  type CallRequest,
} from '../../domain/callables';
import {SECOND} from '../../domain/time';
import type {Backend} from './backend';
import {toRefusal} from './toRefusal';

/** Long enough for a cold start. A call that times out may still take effect. */
const TIMEOUT_MS = 30 * SECOND;

export function call<Name extends CallName>(
  {functions}: Backend,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> {
  const send = httpsCallable<CallRequest<Name>, CallOutput<Name>>(
    functions,
    'api',
    {timeout: TIMEOUT_MS},
  );
  return send({name, input}).then(
    result => result.data,
    failure => Promise.reject(toRefusal(failure)),
  );
}
