const presetResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and both libraries bring their own.
module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    defaultResolver: (path, chosen) =>
      presetResolver(path, {
        ...chosen,
        defaultResolver: options.defaultResolver,
      }),
  });
