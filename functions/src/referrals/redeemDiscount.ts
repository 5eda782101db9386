import {redemptionSchema} from '../../../src/domain/referrals/calls';
import {redeem} from '../../../src/domain/referrals/discount';
import {requireStaff, requireWorksAt} from '../core/access';
import {readClub} from '../core/clubs';
import {docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** Any club's desk takes any member's discount. `clubId` names the desk. */
export const redeemDiscount: Handler<'redeemDiscount'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock} = context;
  const staff = await requireStaff(context, caller);
  const {discountId, clubId, redemptionId} = parseInput(redemptionSchema, data);
  requireWorksAt(staff, clubId);
  const club = await readClub(db, clubId);

  const ref = docOf(db, 'discounts', discountId);
  await db.runTransaction(async transaction => {
    const discount = requireFound(await transaction.get(ref), 'discount');
    transaction.set(
      ref,
      redeem(discount, {redemptionId, staffId: staff.id, club}, clock()),
    );
  });
};
