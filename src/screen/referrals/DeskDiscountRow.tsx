import {StyleSheet, View} from 'react-native';
import {Button, InlineError, Text} from '../../components';
import {useAccount} from '../../core/account';
import {
  type Discount,
  isAvailableOn,
  OWN_DISCOUNT_MESSAGE,
} from '../../domain/referrals/discount';
import type {CalendarDate} from '../../domain/time';
import {useOnline} from '../../hooks/data/useOnline';
import {useRedeemDiscount} from '../../hooks/referrals/useRedeemDiscount';
import {space} from '../../utils/spacing';
import DiscountRow from './DiscountRow';

interface DeskDiscountRowProps {
  discount: Discount;
  memberName: string;
  today: CalendarDate;
}

const DeskDiscountRow = ({
  discount,
  memberName,
  today,
}: DeskDiscountRowProps) => {
  const {userId} = useAccount();
  const online = useOnline();
  const {redeem, retry, isPending, error} = useRedeemDiscount(
    discount,
    memberName,
  );

  return (
    <>
      <DiscountRow discount={discount} today={today} />
      {error && (
        <View style={styles.below}>
          <InlineError error={error} onRetry={retry} />
        </View>
      )}
      {isAvailableOn(discount, today) && (
        <View style={styles.below}>
          {discount.userId === userId ? (
            <Text variant="caption" tone="warning">
              {OWN_DISCOUNT_MESSAGE}
            </Text>
          ) : (
            <Button
              label="Mark as used"
              icon="check"
              pending={isPending}
              disabled={!online}
              onPress={redeem}
            />
          )}
        </View>
      )}
    </>
  );
};

export default DeskDiscountRow;

const styles = StyleSheet.create({
  below: {paddingBottom: space.md},
});
