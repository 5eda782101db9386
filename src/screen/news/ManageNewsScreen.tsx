import {useNavigation} from '@react-navigation/native';
import {Button, ClubSelector, ListFrame, Row, Tag} from '../../components';
import type {NewsItem} from '../../domain/news/newsItem';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useOnline} from '../../hooks/data/useOnline';
import {useNews} from '../../hooks/news/useNews';
import {useNow} from '../../hooks/useNow';
import {timeAgo} from '../../utils/dateWording';
import type {Tone} from '../../utils/palette';

function pushStatus({pushed, pushRequest}: NewsItem): {
  label: string;
  tone: Tone;
} {
  if (pushRequest === 'pending') {
    return {label: 'Notifying…', tone: 'primary'};
  }
  if (pushRequest === 'failed') {
    return {label: 'Notifying failed', tone: 'error'};
  }
  return pushed
    ? {label: 'Notified', tone: 'success'}
    : {label: 'Feed only', tone: 'muted'};
}

const ManageNewsScreen = () => {
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const staffClub = useStaffClub();
  const {id: clubId, timeZone} = staffClub.club;
  const news = useNews([clubId]);

  return (
    <ListFrame
      title="News"
      trailing={<ClubSelector {...staffClub} />}
      footer={
        <Button
          label="Write news"
          icon="plus"
          disabled={!online}
          onPress={() => navigation.navigate('WriteNews', {clubId})}
        />
      }
      heading="Published"
      source={news}
      empty={{
        icon: 'bullhorn-outline',
        title: 'Nothing published yet',
        hint: 'Tell members about a new class, an event or a closure.',
      }}
      renderItem={item => (
        <Row
          title={item.title}
          caption={timeAgo(item.publishedAt, now, timeZone)}
          status={<Tag {...pushStatus(item)} />}
          onPress={() => navigation.navigate('CorrectNews', {item})}
        />
      )}
    />
  );
};

export default ManageNewsScreen;
