import {redemptionSchema} from '../../../src/domain/referrals/calls';
import {redeem} from '../../../src/domain/referrals/discount';
import {requireStaff, requireWorksAtActive} from '../core/access';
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
  const club = await requireWorksAtActive(db, staff, clubId);

  const ref = docOf(db, 'discounts', discountId);
  await db.runTransaction(async transaction => {
    const discount = requireFound(await transaction.get(ref), 'discount');
    transaction.set(
      ref,
      redeem(discount, {redemptionId, staffId: staff.id, club}, clock()),
    );
  });
};
