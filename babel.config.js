module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Leaves the Paper components that we do not use out of a release.
    production: {plugins: ['react-native-paper/babel']},
  },
};
