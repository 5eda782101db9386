import {useNavigation} from '@react-navigation/native';
import {ListFrame, NewsRow} from '../../components';
import {excerpt} from '../../domain/text';
import {useFeedClubIds, useNews} from '../../hooks/news/useNews';
import {useNow} from '../../hooks/useNow';
import {useOpenSection} from '../../navigation/useOpenSection';

const OPENING_LENGTH = 70;

const NewsScreen = () => {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const now = useNow();
  const feed = useNews(useFeedClubIds());

  return (
    <ListFrame
      title="News"
      heading="Latest"
      headingAction={{
        label: 'Follow more clubs',
        spokenLabel: 'Follow more clubs in your profile',
        onPress: () => openSection('Profile'),
      }}
      source={feed}
      empty={{
        icon: 'bullhorn-outline',
        title: 'No news yet',
        hint: 'News from your home club shows here. Follow other clubs in your profile to see theirs too.',
      }}
      renderItem={item => (
        <NewsRow
          item={item}
          now={now}
          opening={excerpt(item.body, OPENING_LENGTH)}
          onPress={() => navigation.navigate('NewsItem', {newsItemId: item.id})}
        />
      )}
    />
  );
};

export default NewsScreen;
