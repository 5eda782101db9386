import {useState} from 'react';
import {showSuccess, useConfirm} from '../../components';
import {newId} from '../../domain/ids';
import type {Discount} from '../../domain/referrals/discount';
import {useStaffClub} from '../clubs/useStaffClub';
import {useCall} from '../data/useCall';

export function useRedeemDiscount(discount: Discount, memberName: string) {
  const confirm = useConfirm();
  const {club} = useStaffClub();
  const [redemptionId] = useState(newId);
  const {mutate, isPending, error} = useCall('redeemDiscount');

  const send = () =>
    mutate(
      {discountId: discount.id, clubId: club.id, redemptionId},
      {onSuccess: () => showSuccess('Discount marked as used')},
    );

  const redeem = async () => {
    const sure = await confirm({
      title: 'Mark this discount as used?',
      message: `Take ${discount.pct}% off the bill for ${memberName}. This cannot be undone.`,
      confirmLabel: 'Yes, mark as used',
      cancelLabel: 'Not now',
    });
    if (sure) {
      send();
    }
  };

  return {redeem, retry: send, isPending, error};
}
