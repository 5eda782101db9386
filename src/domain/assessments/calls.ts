import {array, object, type InferType} from 'yup';
import {
  clockField,
  dateField,
  decimalField,
  idField,
  lineField,
  textField,
  wholeNumberField,
} from '../fields';

export const MAX_SCORES = 12;
export const MAX_SLOTS_IN_RUN = 16;
export const MAX_SLOT_MINUTES = 120;

export const slotChoiceSchema = object({slotId: idField()});
type SlotChoice = InferType<typeof slotChoiceSchema>;

export const slotRunSchema = object({
  // Short enough that the slots' ids, which are made from it, are ids too.
  runId: idField().max(64, 'Use an id of at most 64 characters.'),
  date: dateField.required('Choose a date.'),
  time: clockField.required('Choose a time.'),
  durationMin: wholeNumberField(10, MAX_SLOT_MINUTES).required(
    'Enter the minutes.',
  ),
  breakMin: wholeNumberField(0, 60).required('Enter the minutes, or 0.'),
  count: wholeNumberField(1, MAX_SLOTS_IN_RUN).required('Enter how many.'),
});
export type SlotRun = InferType<typeof slotRunSchema>;

const SCORES_MESSAGE = 'Give each score a name and a value.';

const scoreSchema = object({
  name: lineField(40).required('Name the test.'),
  // Some tests, such as sit and reach, go below zero.
  value: decimalField(-100, 10000).required('Enter the value.'),
  unit: lineField(12).default(''),
})
  .typeError(SCORES_MESSAGE)
  .required(SCORES_MESSAGE);

export const resultEntrySchema = slotChoiceSchema.shape({
  weightKg: decimalField(25, 350).required('Enter the weight.'),
  bodyFatPct: decimalField(2, 70).nullable().default(null),
  restingHr: wholeNumberField(25, 150).nullable().default(null),
  scores: array(scoreSchema)
    .typeError(SCORES_MESSAGE)
    .max(MAX_SCORES, `Enter at most ${MAX_SCORES} scores.`)
    .default([]),
  coachNotes: textField(2000).default(''),
});
export type ResultEntry = InferType<typeof resultEntrySchema>;

export interface AssessmentCalls {
  bookAssessment(input: SlotChoice): void;
  cancelAssessment(input: SlotChoice): void;
  publishSlots(input: SlotRun): void;
  cancelSlot(input: SlotChoice): void;
  reopenSlot(input: SlotChoice): void;
  markSlotMissed(input: SlotChoice): void;
  saveAssessmentResult(input: ResultEntry): void;
}
