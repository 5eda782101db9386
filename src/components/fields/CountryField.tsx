import {getCountryData} from 'countries-list';
import {getCountries, getCountryCallingCode} from 'libphonenumber-js';
import {fold} from '../../domain/text';
import SelectField from './SelectField';

const COUNTRIES = getCountries()
  .map(code => ({
    value: code,
    label: getCountryData(code).name,
    caption: `+${getCountryCallingCode(code)}`,
  }))
  .sort((a, b) => (fold(a.label) < fold(b.label) ? -1 : 1));

interface CountryFieldProps {
  label: string;
}

const CountryField = ({label}: CountryFieldProps) => (
  <SelectField name="country" label={label} options={COUNTRIES} />
);

export default CountryField;
