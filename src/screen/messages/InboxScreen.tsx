import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ClubSelector, Icon, ListFrame, Row, Tabs, Tag} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useInbox} from '../../hooks/messages/useInbox';
import {useNow} from '../../hooks/useNow';
import {timeAgo} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import {INBOX_TAGS, senderName} from './wording';

const TABS = ['All', 'Unread'] as const;

const InboxScreen = () => {
  const navigation = useNavigation();
  const now = useNow();
  const staffClub = useStaffClub();
  const {id: clubId, name, timeZone} = staffClub.club;
  const [tab, setTab] = useState<(typeof TABS)[number]>('All');
  const unreadOnly = tab === 'Unread';
  const inbox = useInbox(clubId, {unreadOnly});

  return (
    <ListFrame
      title="Messages"
      trailing={<ClubSelector {...staffClub} />}
      above={<Tabs labels={TABS} selected={tab} onSelect={setTab} />}
      heading="Inbox"
      source={inbox}
      empty={{
        icon: 'email-open-outline',
        title: unreadOnly ? 'No unread messages' : 'No messages yet',
        hint: `When a member writes to ${name}, it shows here.`,
      }}
      renderItem={message => (
        <Row
          title={message.subject}
          caption={joinFacts(
            senderName(message),
            timeAgo(message.sentAt, now, timeZone),
          )}
          leading={
            message.state === 'sent' ? (
              <Icon name="email" tone="accent" />
            ) : (
              <Icon name="email-open-outline" tone="muted" />
            )
          }
          status={<Tag {...INBOX_TAGS[message.state]} />}
          onPress={() => navigation.navigate('InboxMessage', {id: message.id})}
        />
      )}
    />
  );
};

export default InboxScreen;
