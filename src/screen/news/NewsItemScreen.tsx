import type {StaticScreenProps} from '@react-navigation/native';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {
  Card,
  InlineError,
  PendingFrame,
  ScrollFrame,
  Text,
} from '../../components';
import type {NewsItem} from '../../domain/news/newsItem';
import {dateAt} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {useNewsItem} from '../../hooks/news/useNews';
import {longDate} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';

const TITLE = 'Club news';

interface ArticleProps {
  item: NewsItem;
}

const Article = ({item}: ArticleProps) => {
  const {name, timeZone} = useClub(item.clubId);
  return (
    <Card>
      <View>
        <Text role="heading" variant="header">
          {item.title}
        </Text>
        <Text variant="caption" tone="muted">
          {joinFacts(name, longDate(dateAt(item.publishedAt, timeZone)))}
        </Text>
      </View>
      <Divider bold />
      <Text selectable>{item.body}</Text>
    </Card>
  );
};

const NewsItemScreen = ({route}: StaticScreenProps<{newsItemId: string}>) => {
  const source = useNewsItem(route.params.newsItemId);

  if (!source.data) {
    return <PendingFrame title={TITLE} source={source} />;
  }
  return (
    <ScrollFrame key={source.data.id} title={TITLE} onRefresh={source.refetch}>
      <InlineError error={source.error} onRetry={source.refetch} />
      <Article item={source.data} />
    </ScrollFrame>
  );
};

export default NewsItemScreen;
