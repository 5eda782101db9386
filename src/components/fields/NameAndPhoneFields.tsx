import SideBySide from '../content/SideBySide';
import CountryField from './CountryField';
import TextField from './TextField';

/** The fields of `contactDetailsSchema`. */
const NameAndPhoneFields = () => (
  <>
    <SideBySide>
      <TextField
        name="firstName"
        label="First name"
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <TextField
        name="lastName"
        label="Last name"
        autoComplete="family-name"
        autoCapitalize="words"
      />
    </SideBySide>
    <CountryField label="Phone country" />
    <TextField name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
  </>
);

export default NameAndPhoneFields;
