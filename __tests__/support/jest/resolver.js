const reanimatedResolver = require('react-native-reanimated/jest/resolver');

function conditionsFor(request, asked = ['require', 'default']) {
  // This build speaks WebChannel, as a phone does. The Node build speaks gRPC,
  // whose live queries the emulator garbles now and then (firebase-tools#8654).
  if (request === '@firebase/firestore') {
    return ['browser', 'require'];
  }
  // Only this build can keep a sign-in in the phone's storage.
  if (request === '@firebase/auth') {
    return ['react-native'];
  }
  // The rest of Firebase, and the Admin SDK's packages, need their Node builds.
  return /^@?firebase\//.test(request)
    ? ['node', 'require', 'default']
    : ['node', ...asked];
}

module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    conditions: conditionsFor(request, options.conditions),
  });
