import {useDependencies} from '../../core/dependencies';
import type {NewProfile} from '../../domain/account/calls';

export function useBlankProfile(): NewProfile {
  const country = useDependencies().settings.defaultCountry;
  return {firstName: '', lastName: '', country, phone: '', referralCode: ''};
}
