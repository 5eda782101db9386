import {faultySettings} from './releaseSettings';

const complete = {
  firebase: {apiKey: 'key', projectId: 'chain', appId: 'app'},
  privacyPolicyUrl: 'https://example.com/privacy',
  defaultCountry: 'FR',
};

test('complete settings have no fault', () => {
  expect(faultySettings(complete)).toEqual([]);
});

test('an empty entry is named', () => {
  const settings = {...complete, firebase: {...complete.firebase, apiKey: ''}};

  expect(faultySettings(settings)).toEqual(['firebase.apiKey']);
});
