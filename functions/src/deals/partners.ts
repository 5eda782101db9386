import {
  partnerChoiceSchema,
  partnerSchema,
} from '../../../src/domain/deals/calls';
import {
  dealFrom,
  MAX_PARTNERS,
  partnerFrom,
} from '../../../src/domain/deals/deal';
import {Refusal} from '../../../src/domain/refusal';
import {requireAdmin} from '../core/access';
import {collectionOf, docOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {dealsOf} from './dealsOf';

export const savePartner: Handler<'savePartner'> = async (
  context,
  caller,
  data,
) => {
  const {db} = context;
  await requireAdmin(context, caller);
  const partner = partnerFrom(parseInput(partnerSchema, data));

  const partners = collectionOf(db, 'partners');
  await db.runTransaction(async transaction => {
    const [stored, namesakes, total, deals] = await Promise.all([
      transaction.get(partners.doc(partner.id)),
      transaction.get(
        partners.where('nameKey', '==', partner.nameKey).limit(1),
      ),
      transaction.get(partners.count()),
      transaction.get(dealsOf(db, partner.id)),
    ]);
    if (namesakes.docs.some(({id}) => id !== partner.id)) {
      throw new Refusal(
        'conflict',
        'Another partner already has this name.',
        'name',
      );
    }
    if (!stored.exists && total.data().count >= MAX_PARTNERS) {
      throw new Refusal(
        'limit-reached',
        `The network can have at most ${MAX_PARTNERS} partners. Remove one first.`,
      );
    }
    transaction.set(stored.ref, partner);
    deals.forEach(deal =>
      transaction.set(deal.ref, dealFrom(deal.data(), partner)),
    );
  });
};

/** Its deals go with it. */
export const removePartner: Handler<'removePartner'> = async (
  context,
  caller,
  data,
) => {
  const {db} = context;
  await requireAdmin(context, caller);
  const {partnerId} = parseInput(partnerChoiceSchema, data);

  await db.runTransaction(async transaction => {
    const deals = await transaction.get(dealsOf(db, partnerId));
    deals.forEach(deal => transaction.delete(deal.ref));
    transaction.delete(docOf(db, 'partners', partnerId));
  });
};
