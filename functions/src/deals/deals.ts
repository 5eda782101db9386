import type {Firestore} from 'firebase-admin/firestore';
import {CLUB_DIRECTORY_ID} from '../../../src/domain/clubs/club';
import {dealChoiceSchema, dealSchema} from '../../../src/domain/deals/calls';
import {dealFrom, MAX_DEALS_PER_PARTNER} from '../../../src/domain/deals/deal';
import {Refusal} from '../../../src/domain/refusal';
import {requireAdmin} from '../core/access';
import {docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {dealsOf} from './dealsOf';

async function requireKnownClubs(
  db: Firestore,
  clubIds: string[],
): Promise<void> {
  const directory = await docOf(db, 'directory', CLUB_DIRECTORY_ID).get();
  const known = Object.keys(directory.data()?.clubs ?? {});
  if (!clubIds.every(id => known.includes(id))) {
    throw new Refusal('invalid', 'Choose clubs from the list.', 'clubIds');
  }
}

export const saveDeal: Handler<'saveDeal'> = async (context, caller, data) => {
  const {db} = context;
  await requireAdmin(context, caller);
  const details = parseInput(dealSchema, data);
  await requireKnownClubs(db, details.clubIds);

  await db.runTransaction(async transaction => {
    const [stored, partner, total] = await Promise.all([
      transaction.get(docOf(db, 'deals', details.id)),
      transaction.get(docOf(db, 'partners', details.partnerId)),
      transaction.get(dealsOf(db, details.partnerId).count()),
    ]);
    const isNewToPartner = stored.data()?.partnerId !== details.partnerId;
    if (isNewToPartner && total.data().count >= MAX_DEALS_PER_PARTNER) {
      throw new Refusal(
        'limit-reached',
        `A partner can have at most ${MAX_DEALS_PER_PARTNER} deals. Remove an ended one first.`,
      );
    }
    transaction.set(
      stored.ref,
      dealFrom(details, requireFound(partner, 'partner')),
    );
  });
};

export const removeDeal: Handler<'removeDeal'> = async (
  context,
  caller,
  data,
) => {
  await requireAdmin(context, caller);
  const {dealId} = parseInput(dealChoiceSchema, data);
  await docOf(context.db, 'deals', dealId).delete();
};
