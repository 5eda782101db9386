/**
 * The building blocks of every schema. A form and its callable share one
 * schema, so each accepts both what people type and its own cleaned output.
 */
import {boolean, number, string} from 'yup';
import {tidyCode, withoutInvisibles} from './text';
import {isCalendarDate} from './time';

const whenText = (tidy: (text: string) => string) => (value: unknown) =>
  typeof value === 'string' ? tidy(withoutInvisibles(value)) : value;

/** A document id. Nothing that passes can reach another path. */
export const idField = (message = 'That item could not be found.') =>
  string()
    .strict()
    .typeError(message)
    .required(message)
    .matches(/^[A-Za-z0-9][\w-]{0,127}$/, message);

/** Text that may hold line breaks. */
export const textField = (max: number) =>
  string()
    .transform(whenText(text => text.replace(/\r\n?/g, '\n').trim()))
    .typeError('Enter plain text.')
    .max(max, `Use at most ${max} characters.`);

/** One line, such as a name or a title. */
export const lineField = (max: number) =>
  textField(max).transform(whenText(text => text.replace(/\s+/g, ' ')));

/** A printed code, however it was typed. */
export const codeField = string().transform(whenText(tidyCode));

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';

export const emailField = lineField(254)
  .transform(whenText(text => text.toLowerCase()))
  .required(EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .matches(/\.[^@.]{2,}$/, EMAIL_MESSAGE);

export const flagField = boolean().strict().required();

export const dateField = string().test(
  'date',
  'Choose a date.',
  value => typeof value !== 'string' || isCalendarDate(value),
);

export const clockField = string().matches(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  'Choose a time.',
);

function readNumber(parsed: unknown, typed: unknown): unknown {
  if (typeof typed !== 'string') {
    return parsed;
  }
  const text = withoutInvisibles(typed).trim().replace(',', '.');
  if (text === '') {
    return null;
  }
  // Three digits after the mark could be thousands ("1,200"), so they fail.
  return /^-?\d*\.?\d{0,2}$/.test(text) ? Number(text) : NaN;
}

const numberField = (min: number, max: number, message: string) =>
  number()
    .transform(readNumber)
    .typeError(message)
    .min(min, message)
    .max(max, message);

/** Takes a comma or a point. Blank is null: add `.nullable()` or `.required()`. */
export const decimalField = (min: number, max: number) =>
  numberField(
    min,
    max,
    `Enter a number from ${min} to ${max}, with at most 2 decimals.`,
  );

/** Blank is null: add `.nullable()` or `.required()`. */
export const wholeNumberField = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return numberField(min, max, message).integer(message);
};
