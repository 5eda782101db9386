import {confirmReferral, rejectReferral} from './decideReferral';
import {listPendingReferrals} from './listPendingReferrals';
import {redeemDiscount} from './redeemDiscount';

export const referralHandlers = {
  listPendingReferrals,
  confirmReferral,
  rejectReferral,
  redeemDiscount,
};
