// Compiling is most of a first run. Jest would do it once for each platform, with the same result.
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {createTransformer} = require('babel-jest');
const {
  hashOf,
  readEntry,
  writeEntry,
} = require('../../../testing/diskCache.cjs');

const configFile = require.resolve('../../babel.config.js');

const babel = createTransformer({
  configFile,
  // The profile that Metro compiles for.
  caller: {unstable_transformProfile: 'hermes-stable'},
  overrides: [{test: /node_modules/, sourceMaps: false, comments: false}],
});

const toolchain = hashOf(
  readFileSync(__filename),
  readFileSync(configFile),
  require('@react-native/babel-preset/package.json').version,
  require('react-native-worklets/package.json').version,
);

const getCacheKey = (source, file, {instrument}) =>
  hashOf(toolchain, instrument, file, source);

function compileOnce(source, file, options) {
  const folder = path.join(options.config.cacheDirectory, 'both-platforms');
  const entry = path.join(folder, getCacheKey(source, file, options));
  return (
    readEntry(entry) ?? writeEntry(entry, babel.process(source, file, options))
  );
}

module.exports = {getCacheKey, process: compileOnce};
