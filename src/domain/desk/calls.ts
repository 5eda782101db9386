import {object, type InferType} from 'yup';
import type {Booking} from '../booking/booking';
import {sessionChoiceSchema, type SessionChoice} from '../booking/calls';
import {idField, lineField} from '../fields';
import type {PassResult} from './pass';
import type {Person} from './person';

/** Room for the longest e-mail address, pasted with its owner's name. */
const MAX_SEARCH_LENGTH = 300;

export const peopleSearchSchema = object({
  clubId: idField(),
  search: lineField(MAX_SEARCH_LENGTH).required(
    'Enter a name, phone number or e-mail address.',
  ),
});

export const memberInSessionSchema = sessionChoiceSchema.shape({
  userId: idField(),
});
type MemberInSession = InferType<typeof memberInSessionSchema>;

export interface DeskCalls {
  findPeople(input: InferType<typeof peopleSearchSchema>): Person[];
  bookForMember(input: MemberInSession): Booking;
  cancelForMember(input: MemberInSession): Booking;
  checkIn(input: MemberInSession): void;
  undoCheckIn(input: MemberInSession): void;
  checkInAll(input: SessionChoice): void;
  addWalkIn(input: MemberInSession): void;
  scanPass(input: MemberInSession): PassResult;
}
