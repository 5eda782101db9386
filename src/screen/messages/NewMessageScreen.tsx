import {
  Card,
  FormFrame,
  MultiSelectField,
  showSuccess,
  TextField,
} from '../../components';
import {useMembership} from '../../core/account';
import {messageDraftSchema} from '../../domain/messages/calls';
import {MAX_CLUBS_PER_MESSAGE} from '../../domain/messages/contactMessage';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useSendMessage} from '../../hooks/messages/useSendMessage';
import {useForm} from '../../hooks/useForm';
import {clubOption} from '../../utils/clubOption';

const NewMessageScreen = () => {
  const {clubs} = useMembership();
  const homeClub = useHomeClub();
  const send = useSendMessage();
  const form = useForm({
    schema: messageDraftSchema,
    initialValues: {clubIds: [homeClub.id], subject: '', body: ''},
    onSubmit: async (draft, close) => {
      await send(draft);
      showSuccess('Message sent');
      close();
    },
  });
  // A club that closes after being chosen stays listed, so it can be unticked.
  const choices = clubs.filter(
    ({id, active}) => active || form.values.clubIds.includes(id),
  );

  return (
    <FormFrame title="New message" form={form} submitLabel="Send">
      <Card>
        <MultiSelectField
          name="clubIds"
          label="Clubs"
          hint={`Choose up to ${MAX_CLUBS_PER_MESSAGE}`}
          options={choices.map(clubOption)}
        />
        <TextField name="subject" label="Subject" />
        <TextField
          name="body"
          label="Message"
          hint="Staff also see your name, e-mail and phone number."
          multiline
        />
      </Card>
    </FormFrame>
  );
};

export default NewMessageScreen;
