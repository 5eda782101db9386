import {
  Card,
  FormFrame,
  Icon,
  PasswordField,
  Row,
  Rows,
  showSuccess,
  type IconName,
} from '../../components';
import {reauthenticationSchema} from '../../domain/account/calls';
import {useDeleteAccount} from '../../hooks/account/useDeleteAccount';
import {useForm} from '../../hooks/useForm';

interface Consequence {
  id: string;
  icon: IconName;
  title: string;
  caption: string;
}

const CONSEQUENCES: Consequence[] = [
  {
    id: 'erased',
    icon: 'delete-outline',
    title: 'Erased',
    caption:
      'Your profile, workouts, assessment results, discounts and notifications.',
  },
  {
    id: 'cancelled',
    icon: 'calendar-remove-outline',
    title: 'Cancelled',
    caption: 'Your upcoming classes and assessment.',
  },
  {
    id: 'kept',
    icon: 'incognito',
    title: 'Kept without your name',
    caption: 'Past bookings, referrals and messages to clubs.',
  },
  {
    id: 'unaffected',
    icon: 'credit-card-outline',
    title: 'Not affected',
    caption: "Your paid membership. To end it, ask at your club's desk.",
  },
];

const DeleteAccountScreen = () => {
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    schema: reauthenticationSchema,
    initialValues: {currentPassword: ''},
    onSubmit: async ({currentPassword}) => {
      await deleteAccount(currentPassword);
      showSuccess('Your account is deleted');
    },
  });

  return (
    <FormFrame
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      destructive>
      <Card title="This can't be undone">
        <Rows
          items={CONSEQUENCES}
          renderItem={({icon, title, caption}) => (
            <Row
              title={title}
              caption={caption}
              leading={<Icon name={icon} tone="muted" />}
            />
          )}
        />
      </Card>
      <Card>
        <PasswordField
          name="currentPassword"
          hint="So that we know it is you."
        />
      </Card>
    </FormFrame>
  );
};

export default DeleteAccountScreen;
