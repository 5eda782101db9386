import {type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {
  Card,
  DateTimeField,
  FormFrame,
  MultiSelectField,
  showSuccess,
  SideBySide,
  TextField,
} from '../../components';
import {useMembership} from '../../core/account';
import {dealSchema, type DealDetails} from '../../domain/deals/calls';
import type {Deal} from '../../domain/deals/deal';
import {newId} from '../../domain/ids';
import {addMonths, type CalendarDate} from '../../domain/time';
import {useCall} from '../../hooks/data/useCall';
import {useAdminToday} from '../../hooks/deals/useAdminToday';
import {useForm} from '../../hooks/useForm';
import {clubOption} from '../../utils/clubOption';
import PartnerField from './PartnerField';

function blankDeal(today: CalendarDate): DealDetails {
  return {
    id: newId(),
    partnerId: '',
    title: '',
    terms: '',
    promoCode: '',
    startsAt: today,
    endsAt: addMonths(today, 1),
    clubIds: [],
  };
}

type DealEditorScreenProps = StaticScreenProps<{deal?: Deal}>;

const DealEditorScreen = ({route}: DealEditorScreenProps) => {
  const {deal} = route.params;
  const today = useAdminToday();
  const [initialValues] = useState(() => deal ?? blankDeal(today));
  // A deactivated club stays listed on its own deals, so it can be taken off.
  const clubs = useMembership().clubs.filter(
    ({id, active}) => active || initialValues.clubIds.includes(id),
  );
  const {mutateAsync: saveDeal} = useCall('saveDeal');
  const form = useForm({
    schema: dealSchema,
    initialValues,
    onSubmit: async (details, close) => {
      await saveDeal(details);
      showSuccess('Deal saved');
      close();
    },
  });

  return (
    <FormFrame
      title={deal ? 'Edit deal' : 'New deal'}
      form={form}
      submitLabel="Save deal">
      <Card title="The offer">
        <PartnerField storedName={deal?.partnerName} />
        <TextField name="title" label="Title" />
        <TextField name="terms" label="Terms" multiline />
        <TextField
          name="promoCode"
          label="Promo code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card title="When and where">
        <SideBySide>
          <DateTimeField
            name="startsAt"
            label="First day"
            mode="date"
            startAt={today}
          />
          <DateTimeField
            name="endsAt"
            label="Last day"
            mode="date"
            startAt={today}
          />
        </SideBySide>
        <MultiSelectField
          name="clubIds"
          label="Clubs"
          placeholder="All clubs"
          hint="With none chosen, the whole network sees it."
          options={clubs.map(clubOption)}
        />
      </Card>
    </FormFrame>
  );
};

export default DealEditorScreen;
