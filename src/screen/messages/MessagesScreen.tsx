import {useNavigation} from '@react-navigation/native';
import {Button, ListFrame} from '../../components';
import {useSentMessages} from '../../hooks/messages/useSentMessages';
import {useNow} from '../../hooks/useNow';
import SentMessageRow from './SentMessageRow';

const MessagesScreen = () => {
  const navigation = useNavigation();
  const now = useNow();
  const messages = useSentMessages();

  return (
    <ListFrame
      title="Contact a club"
      footer={
        <Button
          label="Write a message"
          icon="pencil-outline"
          onPress={() => navigation.navigate('NewMessage')}
        />
      }
      heading="Your messages"
      source={messages}
      empty={{
        icon: 'email-outline',
        title: 'No messages yet',
        hint: 'Send a question or a suggestion to one club or several. Their replies show here.',
      }}
      renderItem={message => <SentMessageRow message={message} now={now} />}
    />
  );
};

export default MessagesScreen;
