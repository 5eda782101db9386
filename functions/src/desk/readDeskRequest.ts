import type {Schema} from 'yup';
import type {SessionChoice} from '../../../src/domain/booking/calls';
import type {Session} from '../../../src/domain/booking/session';
import {requireStaff, requireWorksAt} from '../core/access';
import type {Services} from '../core/context';
import {docOf, requireFound} from '../core/documents';
import type {Caller} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** Gives the input with its session, and refuses all but that club's staff. */
export async function readDeskRequest<Input extends SessionChoice>(
  services: Services,
  caller: Caller,
  schema: Schema<Input>,
  data: unknown,
): Promise<Input & {session: Session}> {
  const staff = await requireStaff(services, caller);
  const input = parseInput(schema, data);
  const session = requireFound(
    await docOf(services.db, 'sessions', input.sessionId).get(),
    'class',
  );
  requireWorksAt(staff, session.clubId);
  return {...input, session};
}
