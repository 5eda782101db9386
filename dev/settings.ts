import type {Dependencies} from '../src/core/dependencies';

export const devSettings: Dependencies['settings'] = {
  privacyPolicyUrl: 'https://example.com/privacy',
  defaultCountry: 'FR',
};
