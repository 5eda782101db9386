import {
  Card,
  DateTimeField,
  FormFrame,
  MultiSelectField,
  NameAndPhoneFields,
  showSuccess,
  TextButton,
} from '../../components';
import {useUser} from '../../core/account';
import {useDependencies} from '../../core/dependencies';
import {EARLIEST_BIRTH_DATE, profileSchema} from '../../domain/account/calls';
import {MAX_FOLLOWED_CLUBS} from '../../domain/account/user';
import {countryOfPhone, formatPhone} from '../../domain/phone';
import {addMonths, dateAt} from '../../domain/time';
import {useUpdateProfile} from '../../hooks/account/useUpdateProfile';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useFollowedClubs} from '../../hooks/clubs/useFollowedClubs';
import {useForm} from '../../hooks/useForm';
import {useNow} from '../../hooks/useNow';
import {clubOption} from '../../utils/clubOption';

const TYPICAL_AGE_MONTHS = 30 * 12;

const EditProfileScreen = () => {
  const {settings} = useDependencies();
  const user = useUser();
  const today = dateAt(useNow(), useHomeClub().timeZone);
  const {choices, followed} = useFollowedClubs();
  const update = useUpdateProfile();
  const form = useForm({
    schema: profileSchema(today),
    initialValues: {
      firstName: user.firstName,
      lastName: user.lastName,
      country: countryOfPhone(user.phone) ?? settings.defaultCountry,
      phone: formatPhone(user.phone),
      birthDate: user.birthDate,
      followedClubIds: followed.map(club => club.id),
    },
    // The country only says how to read the phone number, and is not stored.
    onSubmit: async ({country, ...changes}, close) => {
      await update.mutateAsync(changes);
      showSuccess('Profile saved');
      close();
    },
  });

  return (
    <FormFrame title="Edit profile" form={form} submitLabel="Save profile">
      <Card title="About you">
        <NameAndPhoneFields />
        <DateTimeField
          name="birthDate"
          label="Birth date"
          mode="date"
          startAt={addMonths(today, -TYPICAL_AGE_MONTHS)}
          min={EARLIEST_BIRTH_DATE}
          max={today}
        />
        {form.values.birthDate !== null && (
          <TextButton
            label="Clear birth date"
            onPress={() => form.setFieldValue('birthDate', null)}
          />
        )}
        <MultiSelectField
          name="followedClubIds"
          label="Followed clubs"
          placeholder="None"
          hint={`See the news of up to ${MAX_FOLLOWED_CLUBS} clubs besides your own.`}
          options={choices.map(clubOption)}
        />
      </Card>
    </FormFrame>
  );
};

export default EditProfileScreen;
