import {Row, Tag} from '../../components';
import {useMembership} from '../../core/account';
import type {Club} from '../../domain/clubs/club';
import {type Discount, discountStateOn} from '../../domain/referrals/discount';
import {dateAt, type CalendarDate} from '../../domain/time';
import {longDate} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';

const TAGS = {
  available: {label: 'Available', tone: 'success'},
  used: {label: 'Used'},
  expired: {label: 'Expired'},
} as const;

function captionOf(
  {usedAt, usedClubId, expiresAt}: Discount,
  clubs: Club[],
  today: CalendarDate,
): string {
  const desk = clubs.find(({id}) => id === usedClubId);
  if (usedAt && desk) {
    return joinFacts(desk.name, longDate(dateAt(usedAt, desk.timeZone)));
  }
  return `${today > expiresAt ? 'Was valid' : 'Valid'} until ${longDate(expiresAt)}`;
}

interface DiscountRowProps {
  discount: Discount;
  today: CalendarDate;
}

const DiscountRow = ({discount, today}: DiscountRowProps) => {
  const {clubs} = useMembership();
  return (
    <Row
      title={`${discount.pct}% off`}
      caption={captionOf(discount, clubs, today)}
      status={<Tag {...TAGS[discountStateOn(discount, today)]} />}
    />
  );
};

export default DiscountRow;
