import {useState} from 'react';
import {
  Card,
  EmptyState,
  Loaded,
  Rows,
  Text,
  TextButton,
} from '../../components';
import {
  type Discount,
  inOrderOfUse,
  isAvailableOn,
} from '../../domain/referrals/discount';
import type {CalendarDate} from '../../domain/time';
import type {LoadableList} from '../../utils/loadable';
import DiscountRow from './DiscountRow';

const SHOWN_AT_FIRST = 3;

interface DiscountsCardProps {
  discounts: LoadableList<Discount>;
  today: CalendarDate;
}

const DiscountsCard = ({discounts, today}: DiscountsCardProps) => {
  const [expanded, setExpanded] = useState(false);
  const loaded = inOrderOfUse(discounts.data ?? [], today);
  const shown = expanded ? loaded : loaded.slice(0, SHOWN_AT_FIRST);
  const showMore =
    shown.length < loaded.length ? () => setExpanded(true) : discounts.loadMore;

  return (
    <Card title="Your discounts">
      <Loaded source={discounts}>
        {() =>
          shown.length > 0 ? (
            <Rows
              items={shown}
              renderItem={discount => (
                <DiscountRow discount={discount} today={today} />
              )}
            />
          ) : (
            <EmptyState
              icon="sale-outline"
              title="No discounts yet"
              hint="You earn one when a club confirms that your friend has joined."
            />
          )
        }
      </Loaded>
      {showMore && (
        <TextButton
          label="Show more"
          spokenLabel="Show more discounts"
          onPress={showMore}
        />
      )}
      {loaded.some(discount => isAvailableOn(discount, today)) && (
        <Text variant="caption" tone="muted">
          To use one, give your name at any club's desk.
        </Text>
      )}
    </Card>
  );
};

export default DiscountsCard;
