// Compiling is most of a first run. Jest would do it once for each platform, with the same result.
const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {createTransformer} = require('babel-jest');

const configFile = require.resolve('../../babel.config.js');

const babel = createTransformer({
  configFile,
  // The profile that Metro compiles for.
  caller: {unstable_transformProfile: 'hermes-stable'},
  overrides: [{test: /node_modules/, sourceMaps: false, comments: false}],
});

const hashOf = (...texts) =>
  createHash('sha1').update(texts.join('\0')).digest('hex');

const toolchain = hashOf(
  fs.readFileSync(__filename),
  fs.readFileSync(configFile),
  require('@react-native/babel-preset/package.json').version,
  require('react-native-worklets/package.json').version,
);

const getCacheKey = (source, file, {instrument}) =>
  hashOf(toolchain, instrument, file, source);

function compileOnce(source, file, options) {
  const folder = path.join(options.config.cacheDirectory, 'both-platforms');
  const entry = path.join(folder, getCacheKey(source, file, options));
  if (fs.existsSync(entry)) return JSON.parse(fs.readFileSync(entry, 'utf8'));

  const result = babel.process(source, file, options);
  // Written aside first, so that another worker never reads half of it.
  const draft = `${entry}.${process.pid}`;
  fs.mkdirSync(folder, {recursive: true});
  fs.writeFileSync(draft, JSON.stringify(result));
  fs.renameSync(draft, entry);
  return result;
}

module.exports = {getCacheKey, process: compileOnce};
