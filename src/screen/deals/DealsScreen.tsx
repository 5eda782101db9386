import {useState} from 'react';
import {ListFrame} from '../../components';
import {categoriesOf, isSameCategory} from '../../domain/deals/categories';
import {dateAt} from '../../domain/time';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useDeals} from '../../hooks/deals/useDeals';
import {useNow} from '../../hooks/useNow';
import CategoryFilter from './CategoryFilter';
import DealOffer from './DealOffer';

const DealsScreen = () => {
  const now = useNow();
  const today = dateAt(now, useHomeClub().timeZone);
  const deals = useDeals(now);
  const [chosen, setChosen] = useState<string>();

  const categories = categoriesOf(deals.data ?? []);
  // The choice lapses when the last deal of its category ends.
  const category = categories.find(
    each => chosen && isSameCategory(each, chosen),
  );
  const shown = deals.data?.filter(
    deal => !category || isSameCategory(deal.category, category),
  );

  return (
    <ListFrame
      title="Deals"
      offlineNote="Showing your saved deals."
      above={
        categories.length > 1 && (
          <CategoryFilter
            categories={categories}
            chosen={category}
            onChoose={setChosen}
          />
        )
      }
      heading="From our partners"
      source={{...deals, data: shown}}
      empty={{
        icon: 'tag-outline',
        title: 'No deals right now',
        hint: 'Check back soon, or follow more clubs in Profile to see their deals too.',
      }}
      renderItem={deal => <DealOffer deal={deal} today={today} />}
    />
  );
};

export default DealsScreen;
