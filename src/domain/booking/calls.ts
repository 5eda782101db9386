import {object, type InferType} from 'yup';
import {idField} from '../fields';
import type {Booking} from './booking';

export const sessionChoiceSchema = object({sessionId: idField()});
export type SessionChoice = InferType<typeof sessionChoiceSchema>;

export interface BookingCalls {
  bookSession(input: SessionChoice): Booking;
  cancelBooking(input: SessionChoice): Booking;
}
