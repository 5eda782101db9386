import {useMutation} from '@tanstack/react-query';
import {useBackend} from '../../core/dependencies';
import type {CallInput, CallName} from '../../domain/callables';
import {call} from '../../services/firebase/call';

/** One callable as a mutation, with its pending state and its Refusal. */
export function useCall<Name extends CallName>(name: Name) {
  const backend = useBackend();
  return useMutation({
    mutationFn: (input: CallInput<Name>) => call(backend, name, input),
  });
}
