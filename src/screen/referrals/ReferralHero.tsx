import {CopyableCode, HeroCard, Text} from '../../components';
import {useUser} from '../../core/account';
import {type Discount, isAvailableOn} from '../../domain/referrals/discount';
import {
  DISCOUNT_VALID_MONTHS,
  REFERRAL_REWARD_PCT,
  type Referral,
} from '../../domain/referrals/referral';
import type {CalendarDate} from '../../domain/time';
import type {LoadableList} from '../../utils/loadable';

/** "20+" while a page that has not loaded may hold more. */
function figureOf(items: unknown[] | undefined, mayBeMore: boolean): string {
  return items ? `${items.length}${mayBeMore ? '+' : ''}` : '–';
}

interface ReferralHeroProps {
  friends: LoadableList<Referral>;
  /** Latest expiry first. */
  discounts: LoadableList<Discount>;
  today: CalendarDate;
}

const ReferralHero = ({friends, discounts, today}: ReferralHeroProps) => {
  const {referralCode} = useUser();
  const available = discounts.data?.filter(each => isAvailableOn(each, today));
  const reachesExpired = discounts.data?.some(
    ({expiresAt}) => expiresAt < today,
  );

  return (
    <HeroCard
      ring={{
        figure: `${REFERRAL_REWARD_PCT}%`,
        caption: 'off',
        progress: 1,
      }}
      left={{
        figure: figureOf(friends.data, Boolean(friends.loadMore)),
        caption: 'Referred',
      }}
      right={{
        figure: figureOf(
          available,
          Boolean(discounts.loadMore) && !reachesExpired,
        ),
        caption: 'To use',
      }}>
      <Text tone="muted" centered>
        Earn a discount, valid for {DISCOUNT_VALID_MONTHS} months, for each
        friend who joins with your code.
      </Text>
      <CopyableCode code={referralCode} />
    </HeroCard>
  );
};

export default ReferralHero;
