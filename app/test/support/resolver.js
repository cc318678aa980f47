const presetResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and both libraries bring their own.
module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    defaultResolver: (path, chosen) =>
      presetResolver(path, {
        ...chosen,
        defaultResolver: options.defaultResolver,
      }),
  });
