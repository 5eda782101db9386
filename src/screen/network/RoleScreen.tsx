import {type StaticScreenProps} from '@react-navigation/native';
import {Card, ContactCard, FormFrame, SelectField} from '../../components';
import {ROLES} from '../../domain/account/user';
import type {Person} from '../../domain/desk/person';
import {isClubRole} from '../../domain/network/team';
import {useActiveClubs} from '../../hooks/clubs/useClubs';
import {useRoleForm} from '../../hooks/network/useRoleForm';
import {clubOption} from '../../utils/clubOption';
import {ROLE_WORDING} from './roleWording';

const ROLE_OPTIONS = ROLES.map(value => ({value, ...ROLE_WORDING[value]}));

const RoleScreen = ({route}: StaticScreenProps<{person: Person}>) => {
  const {person} = route.params;
  const clubs = useActiveClubs();
  const form = useRoleForm(person);
  const {role} = form.values;

  return (
    <FormFrame title="Change role" form={form} submitLabel="Save role">
      <ContactCard person={person} />
      <Card>
        <SelectField
          name="role"
          label="Role"
          hint={ROLE_WORDING[role].caption}
          options={ROLE_OPTIONS}
        />
        {isClubRole(role) && (
          <SelectField
            name="staffClubId"
            label="Works at"
            options={clubs.map(clubOption)}
          />
        )}
      </Card>
    </FormFrame>
  );
};

export default RoleScreen;
