// Metro compiles every file again for the second platform. All that it does differently is to
// inline `Platform`, so a file without that word is compiled once, and the bundles are the same.
const {tmpdir} = require('node:os');
const path = require('node:path');
const {transformerPath} = require('../../app/metro.config.js');
const {hashOf, readEntry, writeEntry} = require('../diskCache.cjs');

const metro = require(transformerPath);
const FOLDER = path.join(tmpdir(), 'metro-cache', 'both-platforms');
let toolchain;

async function transform(config, projectRoot, file, source, options) {
  const compile = () =>
    metro.transform(config, projectRoot, file, source, options);
  if (options.type === 'asset' || source.includes('Platform')) return compile();

  toolchain ??= metro.getCacheKey(config, {projectRoot});
  const settings = JSON.stringify({...options, platform: undefined});
  const entry = path.join(FOLDER, hashOf(toolchain, settings, file, source));
  return readEntry(entry) ?? writeEntry(entry, await compile());
}

module.exports = {getCacheKey: metro.getCacheKey, transform};
