module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin has to come last.
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Metro does not shake trees, so this keeps the parts of Paper that the app leaves unused out.
    production: {plugins: ['react-native-paper/babel']},
  },
};
