// The only Hermes that runs on a computer is 0.12, years older than the one that the app ships.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {test} from 'node:test';
import {build} from 'vite';
import {APP_FOLDER, CAN_COMPILE, inTemporaryFolder} from './bundle.js';
import {sampleLines} from './coreSamples.js';

const appRequire = createRequire(path.join(APP_FOLDER, 'package.json'));
const HERMES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

// The app's Hermes has this built in.
const TEXT_ENCODER = `
  function TextEncoder() {}
  TextEncoder.prototype.encode = text =>
    Uint8Array.from(unescape(encodeURIComponent(text)), byte => byte.charCodeAt(0));`;

/** One script that prints the samples, compiled as the app's code is. */
async function samplesScript() {
  const entry = path.join(import.meta.dirname, 'coreSamples.js');
  const [{output}] = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      lib: {entry, name: 'samples', formats: ['iife']},
    },
  });
  const source = `${TEXT_ENCODER}\n${output[0].code}\nprint(samples.sampleLines().join('\\n'));`;
  return appRequire('@babel/core').transformSync(source, {
    filename: entry,
    configFile: false,
    presets: [
      [
        appRequire('@react-native/babel-preset'),
        {enableBabelRuntime: false, unstable_transformProfile: 'default'},
      ],
    ],
  }).code;
}

test(
  'core prices, prints and reads the same on Hermes as on Node',
  {skip: !CAN_COMPILE && 'Hermes has no build for Linux on Arm'},
  () =>
    inTemporaryFolder(async folder => {
      const file = path.join(folder, 'samples.js');
      await writeFile(file, await samplesScript());
      const printed = execFileSync(
        appRequire.resolve(`hermes-engine-cli/${HERMES[process.platform]}`),
        ['-w', file],
        {encoding: 'utf8'},
      );
      assert.deepEqual(printed.trimEnd().split(/\r?\n/), sampleLines());
    }),
);
