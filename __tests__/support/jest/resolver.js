const reanimatedResolver = require('react-native-reanimated/jest/resolver');

const FIREBASE_CLIENT = /^@?firebase\//;

// Firebase reaches the emulators over Node's own network, so it and the Admin
// SDK's dependencies need their Node builds.
module.exports = (request, options) => {
  const conditions = FIREBASE_CLIENT.test(request)
    ? ['node', 'require', 'default']
    : ['node', ...(options.conditions ?? ['require', 'default'])];
  return reanimatedResolver(request, {...options, conditions});
};
