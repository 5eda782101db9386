import type {AccountCalls} from './account/calls';
import type {AssessmentCalls} from './assessments/calls';
import type {BookingCalls} from './booking/calls';
import type {DealCalls} from './deals/calls';
import type {DeskCalls} from './desk/calls';
import type {MachineCalls} from './machines/calls';
import type {MessageCalls} from './messages/calls';
import type {NetworkCalls} from './network/calls';
import type {NewsCalls} from './news/calls';
import type {ReferralCalls} from './referrals/calls';
import type {ScheduleCalls} from './schedule/calls';

/** Where the functions run. Keep it in or beside the Firestore location. */
export const FUNCTIONS_REGION = 'europe-west1';

/** The contract between the app and the server. */
type Calls = AccountCalls &
  BookingCalls &
  AssessmentCalls &
  DealCalls &
  DeskCalls &
  MachineCalls &
  MessageCalls &
  NetworkCalls &
  NewsCalls &
  ReferralCalls &
  ScheduleCalls;

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Parameters<Calls[Name]>[0];
export type CallOutput<Name extends CallName> = ReturnType<Calls[Name]>;

/** What the one deployed callable, `api`, takes. */
export interface CallRequest<Name extends CallName> {
  name: Name;
  input: CallInput<Name>;
}
