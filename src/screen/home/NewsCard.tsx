import {useNavigation} from '@react-navigation/native';
import {Card, EmptyState, LoadedRows, NewsRow} from '../../components';
import type {NewsItem} from '../../domain/news/newsItem';
import {useLatestNews} from '../../hooks/news/useNews';
import {useNow} from '../../hooks/useNow';
import {useOpenSection} from '../../navigation/useOpenSection';

const SHOWN = 3;

const NewsCard = () => {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const latest = useLatestNews(SHOWN);
  const now = useNow();

  const renderItem = (item: NewsItem) => (
    <NewsRow
      item={item}
      now={now}
      onPress={() => navigation.navigate('NewsItem', {newsItemId: item.id})}
    />
  );

  return (
    <Card
      title="Club news"
      action={{
        label: 'See all',
        spokenLabel: 'See all news',
        onPress: () => openSection('News'),
      }}>
      <LoadedRows
        source={latest}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title="No news yet"
            hint="What your clubs announce will show here."
          />
        }
        renderItem={renderItem}
      />
    </Card>
  );
};

export default NewsCard;
