import {array, object, type InferType} from 'yup';
import {dateField, idField, lineField, textField} from '../fields';

const MAX_DEAL_CLUBS = 50;

export const partnerSchema = object({
  id: idField(),
  name: lineField(60).required("Enter the partner's name."),
  category: lineField(30).required('Enter a category.'),
});
export type PartnerDetails = InferType<typeof partnerSchema>;

export const dealSchema = object({
  id: idField(),
  partnerId: idField('Choose a partner.'),
  title: lineField(80).required('Enter a title.'),
  terms: textField(500).required('Enter the terms.'),
  promoCode: lineField(30).required('Enter the promo code.'),
  startsAt: dateField.required('Choose the first day.'),
  endsAt: dateField
    .required('Choose the last day.')
    .test(
      'order',
      'The last day cannot be before the first.',
      (endsAt, {parent: {startsAt}}) =>
        typeof endsAt !== 'string' ||
        typeof startsAt !== 'string' ||
        endsAt >= startsAt,
    ),
  clubIds: array(idField('Choose clubs from the list.'))
    .typeError('Choose clubs from the list.')
    .required('Choose clubs from the list.')
    .max(
      MAX_DEAL_CLUBS,
      `Choose at most ${MAX_DEAL_CLUBS} clubs, or none for the whole network.`,
    ),
});
export type DealDetails = InferType<typeof dealSchema>;

export const partnerChoiceSchema = object({partnerId: idField()});
export const dealChoiceSchema = object({dealId: idField()});

export interface DealCalls {
  savePartner(input: PartnerDetails): void;
  removePartner(input: InferType<typeof partnerChoiceSchema>): void;
  saveDeal(input: DealDetails): void;
  removeDeal(input: InferType<typeof dealChoiceSchema>): void;
}
