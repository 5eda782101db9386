import {type StaticScreenProps} from '@react-navigation/native';
import {
  Card,
  FormFrame,
  PendingFrame,
  ScrollFrame,
  showSuccess,
  TextField,
} from '../../components';
import {replyDraftSchema} from '../../domain/messages/calls';
import type {ContactMessage} from '../../domain/messages/contactMessage';
import {useCall} from '../../hooks/data/useCall';
import {useInboxMessage} from '../../hooks/messages/useInbox';
import {useMarkMessageRead} from '../../hooks/messages/useMarkMessageRead';
import {useForm} from '../../hooks/useForm';
import ReceivedMessage from './ReceivedMessage';

const TITLE = 'Message';

interface OpenMessageProps {
  message: ContactMessage;
}

const OpenMessage = ({message}: OpenMessageProps) => {
  const sendReply = useCall('replyToMessage');
  const form = useForm({
    schema: replyDraftSchema,
    initialValues: {reply: ''},
    onSubmit: async ({reply}, close) => {
      await sendReply.mutateAsync({id: message.id, reply});
      showSuccess('Reply sent');
      close();
    },
  });
  useMarkMessageRead(message);
  const awaitsReply = message.userId !== null && message.state !== 'answered';

  // If a colleague answers first, what was typed here stays on screen.
  if (!awaitsReply && !form.dirty) {
    return (
      <ScrollFrame title={TITLE}>
        <ReceivedMessage message={message} />
      </ScrollFrame>
    );
  }
  return (
    <FormFrame title={TITLE} form={form} submitLabel="Send reply">
      <ReceivedMessage message={message} />
      <Card>
        <TextField
          name="reply"
          label="Your reply"
          hint="The member is notified. A reply cannot be changed once sent."
          multiline
        />
      </Card>
    </FormFrame>
  );
};

const InboxMessageScreen = ({route}: StaticScreenProps<{id: string}>) => {
  const source = useInboxMessage(route.params.id);
  return source.data ? (
    <OpenMessage message={source.data} />
  ) : (
    <PendingFrame title={TITLE} source={source} />
  );
};

export default InboxMessageScreen;
