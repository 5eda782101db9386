import * as attendance from '../../../src/domain/booking/attendance';
import {sessionChoiceSchema} from '../../../src/domain/booking/calls';
import {memberInSessionSchema} from '../../../src/domain/desk/calls';
import type {Handler} from '../core/handler';
import {readDeskRequest} from './readDeskRequest';

export const checkIn: Handler<'checkIn'> = async (context, caller, data) => {
  const {sessionId, userId} = await readDeskRequest(
    context,
    caller,
    memberInSessionSchema,
    data,
  );
  await context.rosters.change(sessionId, {
    userId,
    apply: (roster, now) => attendance.checkIn(roster, userId, now),
  });
};

export const undoCheckIn: Handler<'undoCheckIn'> = async (
  context,
  caller,
  data,
) => {
  const {sessionId, userId} = await readDeskRequest(
    context,
    caller,
    memberInSessionSchema,
    data,
  );
  await context.rosters.change(sessionId, {
    userId,
    apply: roster => attendance.undoCheckIn(roster, userId),
  });
};

export const checkInAll: Handler<'checkInAll'> = async (
  context,
  caller,
  data,
) => {
  const {sessionId} = await readDeskRequest(
    context,
    caller,
    sessionChoiceSchema,
    data,
  );
  await context.rosters.change(sessionId, {
    others: 'everyone',
    apply: attendance.checkInAll,
  });
};

export const addWalkIn: Handler<'addWalkIn'> = async (
  context,
  caller,
  data,
) => {
  const {sessionId, userId} = await readDeskRequest(
    context,
    caller,
    memberInSessionSchema,
    data,
  );
  await context.rosters.change(sessionId, {
    userId,
    others: 'waitlist',
    apply: (roster, now) => attendance.addWalkIn(roster, userId, now),
  });
};
