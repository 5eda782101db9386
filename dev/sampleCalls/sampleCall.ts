import type {CallInput, CallName} from '../../src/domain/callables';
import {addDays, dateAt, type CalendarDate} from '../../src/domain/time';
import {clubs} from '../seed/clubs';

export interface SampleCall<Name extends CallName> {
  /** One of the seed's logins, or someone who has no profile yet. */
  by: 'member' | 'staff' | 'coach' | 'admin' | 'newcomer';
  input: CallInput<Name>;
}

export type SomeCalls = {[Name in CallName]?: SampleCall<Name>};

export const clubId = clubs.riverside.id;

export function inDays(days: number): CalendarDate {
  return addDays(dateAt(Date.now(), clubs.riverside.timeZone), days);
}
