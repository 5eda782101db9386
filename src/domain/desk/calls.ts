import {object, type InferType} from 'yup';
import {lineField} from '../fields';
import type {Person} from './person';

/** Room for the longest e-mail address, pasted with its owner's name. */
const MAX_SEARCH_LENGTH = 300;

export const peopleSearchSchema = object({
  search: lineField(MAX_SEARCH_LENGTH).required(
    'Enter a name, phone number or e-mail address.',
  ),
});

export interface DeskCalls {
  findPeople(input: InferType<typeof peopleSearchSchema>): Person[];
}
