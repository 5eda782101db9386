import type {StaticScreenProps} from '@react-navigation/native';
import {ClubSelector, ContactCard, ListFrame} from '../../components';
import type {Person} from '../../domain/desk/person';
import {inOrderOfUse} from '../../domain/referrals/discount';
import {dateAt} from '../../domain/time';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useMemberDiscounts} from '../../hooks/referrals/useDiscounts';
import {useNow} from '../../hooks/useNow';
import DeskDiscountRow from './DeskDiscountRow';

type MemberDiscountsScreenProps = StaticScreenProps<{member: Person}>;

const MemberDiscountsScreen = ({route}: MemberDiscountsScreenProps) => {
  const {member} = route.params;
  const staffClub = useStaffClub();
  const today = dateAt(useNow(), staffClub.club.timeZone);
  const {data, ...discounts} = useMemberDiscounts(member.id);

  return (
    <ListFrame
      title="Discounts"
      trailing={<ClubSelector {...staffClub} />}
      offlineNote="Reconnect to mark a discount as used."
      above={<ContactCard person={member} />}
      heading="Their discounts"
      source={{...discounts, data: data && inOrderOfUse(data, today)}}
      empty={{
        icon: 'sale-outline',
        title: 'No discounts',
        hint: "If a friend of theirs has joined, that friend's club has to confirm it under Referrals.",
      }}
      renderItem={discount => (
        <DeskDiscountRow
          discount={discount}
          memberName={member.name}
          today={today}
        />
      )}
    />
  );
};

export default MemberDiscountsScreen;
