module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Metro does not shake trees, so this leaves out the parts of Paper that the app does not use.
    production: {plugins: ['react-native-paper/babel']},
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
