import type {AccountCalls} from './account/calls';
import type {BookingCalls} from './booking/calls';

/** Where the functions run. Keep it in or beside the Firestore location. */
export const FUNCTIONS_REGION = 'europe-west1';

/** The contract between the app and the server. */
type Calls = AccountCalls & BookingCalls;

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Parameters<Calls[Name]>[0];
export type CallOutput<Name extends CallName> = ReturnType<Calls[Name]>;

/** The callables are exported as the group `api`, which prefixes their names. */
export function deployedName(name: CallName): string {
  return `api-${name}`;
}
