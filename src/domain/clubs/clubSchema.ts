import {type InferType, object, type ObjectSchema, string} from 'yup';
import {
  clockField,
  codeField,
  emailField,
  flagField,
  idField,
  lineField,
} from '../fields';
import {countryField} from '../phone';
import {timeZonesOf} from '../time';
import type {Club} from './club';

const SHORT_CODE_MESSAGE = 'Use 2 to 6 letters or digits, such as LYO.';
const TIME_ZONE_MESSAGE = "Choose one of the country's time zones.";

const shortCodeField = codeField
  .required(SHORT_CODE_MESSAGE)
  .matches(/^[A-Z0-9]{2,6}$/, SHORT_CODE_MESSAGE);

const timeZoneField = string()
  .required(TIME_ZONE_MESSAGE)
  .test(
    'in-country',
    TIME_ZONE_MESSAGE,
    (zone, {parent: {country}}) =>
      countryField.isValidSync(country) && timeZonesOf(country).includes(zone),
  );

const dayHoursField = object({
  opens: clockField.required('Choose a time.'),
  closes: clockField.required('Choose a time.'),
}).nullable();

export const clubSchema: ObjectSchema<Club> = object({
  id: idField(),
  name: lineField(40).required("Enter the club's name."),
  city: lineField(60).required('Enter the city.'),
  // Some countries have none.
  postcode: lineField(12).default(''),
  country: countryField,
  timeZone: timeZoneField,
  shortCode: shortCodeField,
  openingHours: object({
    mon: dayHoursField,
    tue: dayHoursField,
    wed: dayHoursField,
    thu: dayHoursField,
    fri: dayHoursField,
    sat: dayHoursField,
    sun: dayHoursField,
  }),
  contactEmail: emailField,
  active: flagField,
});

export const clubChoiceSchema = object({clubId: idField()});
export type ClubChoice = InferType<typeof clubChoiceSchema>;
