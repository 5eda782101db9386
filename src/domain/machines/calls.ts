import {array, object, string, type InferType} from 'yup';
import {flagField, idField, lineField, textField} from '../fields';
import {withoutInvisibles} from '../text';
import {MACHINE_LIMITS} from './catalogue';
import {MACHINE_CATEGORIES, type Machine} from './machine';
import {isHttpsLink} from './videoLink';

const CATEGORY_MESSAGE = 'Choose cardio or strength.';
const TIPS_MESSAGE = 'Write one step on each line.';
/** The app numbers the steps, so a pasted list loses its own marks. */
const LIST_MARK = /^(\d+[.)]|[-•*])\s+/;

function linesToTips(value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  return withoutInvisibles(value)
    .split('\n')
    .map(line => line.trim().replace(LIST_MARK, ''))
    .filter(line => line !== '');
}

const isTooLong = (tip: unknown) =>
  typeof tip === 'string' && tip.length > MACHINE_LIMITS.tip;

/** The form has one field for all steps, so each error is the whole list's. */
const tipsField = array(
  string().strict().typeError(TIPS_MESSAGE).required(TIPS_MESSAGE),
)
  .transform(linesToTips)
  .typeError(TIPS_MESSAGE)
  .required(TIPS_MESSAGE)
  .max(MACHINE_LIMITS.tips, `Use at most ${MACHINE_LIMITS.tips} steps.`)
  .test(
    'step length',
    `Use at most ${MACHINE_LIMITS.tip} characters a step.`,
    tips => !tips.some(isTooLong),
  );

/** The phone's player does not take "Https://" for a network address. */
const withLowerCaseScheme = (url: unknown) =>
  typeof url === 'string' ? url.replace(/^https:/i, 'https:') : url;

export const videoUrlField = lineField(MACHINE_LIMITS.videoUrl)
  .transform(withLowerCaseScheme)
  .default('')
  .test(
    'https',
    'Paste a whole link that starts with https://.',
    url => url === '' || isHttpsLink(url),
  );

export const machineDetailsSchema = object({
  name: lineField(MACHINE_LIMITS.name).required('Enter a name.'),
  category: string()
    .strict()
    .typeError(CATEGORY_MESSAGE)
    .required(CATEGORY_MESSAGE)
    .oneOf(MACHINE_CATEGORIES, CATEGORY_MESSAGE),
  videoUrl: videoUrlField,
  tips: tipsField,
  safety: textField(MACHINE_LIMITS.safety).default(''),
});

export const newMachineSchema = machineDetailsSchema.shape({
  clubId: idField(),
  requestId: idField(),
});

export const machineEditSchema = machineDetailsSchema.shape({
  machineId: idField(),
});

export const retirementSchema = object({
  machineId: idField(),
  retired: flagField,
});

export interface MachineCalls {
  addMachine(input: InferType<typeof newMachineSchema>): Machine;
  editMachine(input: InferType<typeof machineEditSchema>): Machine;
  setMachineRetired(input: InferType<typeof retirementSchema>): Machine;
}
