import type {Role} from '../../../src/domain/account/user';
import type {CallName, CallOutput} from '../../../src/domain/callables';
import type {Instant} from '../../../src/domain/time';
import type {Context} from './context';

/** Who the request's ID token says is calling. */
export interface Caller {
  id: string;
  role: Role;
  /** When they last gave their password. */
  signedInAt?: Instant;
}

/** Checks who is calling, validates the input, applies a rule and writes. */
export type Handler<Name extends CallName> = (
  context: Context,
  caller: Caller,
  data: unknown,
) => Promise<CallOutput<Name>>;
