import {type StaticScreenProps} from '@react-navigation/native';
import {
  Card,
  CountryField,
  EmailField,
  FormFrame,
  Row,
  SideBySide,
  SwitchField,
  Tag,
  TextField,
} from '../../components';
import {useMembership} from '../../core/account';
import {useClubForm} from '../../hooks/network/useClubForm';
import OpeningHoursCard from './OpeningHoursCard';
import TimeZoneField from './TimeZoneField';

const ClubEditorScreen = ({route}: StaticScreenProps<{clubId?: string}>) => {
  const stored = useMembership().clubs.find(
    ({id}) => id === route.params.clubId,
  );
  const form = useClubForm(stored);

  return (
    <FormFrame
      title={stored ? 'Edit club' : 'New club'}
      form={form}
      submitLabel="Save club">
      <Card title="The club">
        <TextField name="name" label="Name" autoCapitalize="words" />
        <EmailField
          name="contactEmail"
          label="Contact e-mail"
          autoComplete="off"
        />
        {stored ? (
          <Row
            title="Short code"
            caption="Fixed, as it is printed on the machines."
            status={<Tag label={stored.shortCode} tone="text" />}
          />
        ) : (
          <TextField
            name="shortCode"
            label="Short code"
            placeholder="Such as LYO"
            hint="Goes into the machines' QR codes, so it can't be changed later."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </Card>
      <Card title="Where it is">
        <SideBySide>
          <TextField name="city" label="City" autoCapitalize="words" />
          <TextField
            name="postcode"
            label="Postcode"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </SideBySide>
        <CountryField label="Country" />
        <TimeZoneField country={form.values.country} />
      </Card>
      <OpeningHoursCard />
      <Card>
        <SwitchField
          name="active"
          label="Active"
          caption="Members can pick this club and book its classes."
        />
      </Card>
    </FormFrame>
  );
};

export default ClubEditorScreen;
