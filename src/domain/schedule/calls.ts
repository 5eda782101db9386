import {array, object, string, type InferType} from 'yup';
import {MAX_CAPACITY} from '../booking/session';
import type {ClubChoice} from '../clubs/clubSchema';
import {
  clockField,
  dateField,
  flagField,
  idField,
  lineField,
  textField,
  wholeNumberField,
} from '../fields';
import {WEEKDAYS} from '../time';
import type {Clash} from './clashes';
import {CLASS_COLORS, MAX_DURATION_MIN, MIN_DURATION_MIN} from './classType';

const durationField = wholeNumberField(
  MIN_DURATION_MIN,
  MAX_DURATION_MIN,
).required('Enter the duration in minutes.');

export const classDetailsSchema = object({
  name: lineField(60).required('Enter a name.'),
  description: textField(1000).default(''),
  durationMin: durationField,
  color: string()
    .required('Choose a colour.')
    .oneOf(Object.values(CLASS_COLORS), 'Choose a colour.'),
});

export const classTypeSchema = classDetailsSchema.shape({
  id: idField(),
  clubId: idField(),
});
export const classChoiceSchema = object({classTypeId: idField()});

export const sessionDetailsSchema = object({
  date: dateField.required('Choose a date.'),
  time: clockField.required('Choose a time.'),
  durationMin: durationField,
  room: lineField(40).required('Enter a room.'),
  coachId: idField('Choose a coach from the list.')
    .strict(false)
    .transform(id => (id === '' ? null : id))
    .notRequired(),
  capacity: wholeNumberField(1, MAX_CAPACITY).required('Enter the capacity.'),
});
export type SessionDetails = InferType<typeof sessionDetailsSchema>;

const WEEKDAYS_MESSAGE = 'Choose among the 7 days of the week.';

/** Without weekdays it is one session, on `date`. */
export const sessionPlanSchema = sessionDetailsSchema
  .omit(['durationMin'])
  .shape({
    classTypeId: idField('Choose a class.'),
    weekdays: array(string().required().oneOf(WEEKDAYS, WEEKDAYS_MESSAGE)).max(
      WEEKDAYS.length,
      WEEKDAYS_MESSAGE,
    ),
    until: dateField
      .nullable()
      .when('weekdays', ([weekdays], until) =>
        weekdays?.length > 0 ? until.required('Choose the last day.') : until,
      ),
  });
export type SessionPlan = InferType<typeof sessionPlanSchema>;

export const newSessionsSchema = sessionPlanSchema.shape({
  // Short enough for the ids of its sessions, which begin with it.
  id: idField().max(64),
  clubId: idField(),
  allowClashes: flagField.optional(),
});
export type NewSessions = InferType<typeof newSessionsSchema>;

/** `sameWeekday` is `andLater` without the repeat's other weekdays. */
const SCOPES = ['one', 'sameWeekday', 'andLater'] as const;
export type Scope = (typeof SCOPES)[number];

export const sessionScopeSchema = object({
  sessionId: idField(),
  scope: string().required().oneOf(SCOPES),
});

/** A detail that is left out stays as it is, in each session. */
export const sessionsEditSchema = sessionDetailsSchema
  .partial()
  .concat(sessionScopeSchema)
  .shape({allowClashes: flagField.optional()});

export interface Coach {
  id: string;
  name: string;
}

/** With clashes, nothing was saved: ask again with `allowClashes`. */
export interface SaveOutcome {
  sessionIds: string[];
  clashes: Clash[];
}

type ClassChoice = InferType<typeof classChoiceSchema>;

export interface ScheduleCalls {
  saveClassType(input: InferType<typeof classTypeSchema>): void;
  removeClassType(input: ClassChoice): 'archived' | 'deleted';
  restoreClassType(input: ClassChoice): void;
  listCoaches(input: ClubChoice): Coach[];
  createSessions(input: NewSessions): SaveOutcome;
  editSessions(input: InferType<typeof sessionsEditSchema>): SaveOutcome;
  cancelSessions(input: InferType<typeof sessionScopeSchema>): void;
}
