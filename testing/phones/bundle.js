import {execFile} from 'node:child_process';
import {mkdtemp, rm, stat} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const PLATFORMS = ['ios', 'android'];
export const APP_FOLDER = path.resolve(import.meta.dirname, '../../app');

const require = createRequire(path.join(APP_FOLDER, 'package.json'));
const fileOf = (name, file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

const HERMES_COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Hermes publishes its Linux compiler for x64 only. */
export const CAN_COMPILE =
  process.platform !== 'linux' || process.arch === 'x64';

const run = (program, args) =>
  promisify(execFile)(program, args, {cwd: APP_FOLDER, maxBuffer: Infinity});

/** Runs one of React Native's own scripts in the app's folder. */
export const reactNative = (script, ...args) =>
  run(process.execPath, [fileOf('react-native', script), ...args]);

export async function inTemporaryFolder(work) {
  const folder = await mkdtemp(path.join(tmpdir(), 'exchange-phone-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, {recursive: true});
  }
}

/** Makes the release bundle as Gradle and Xcode do, and returns its file. */
export async function bundle(platform, folder) {
  const file = path.join(folder, `${platform}.js`);
  await reactNative(
    'cli.js',
    'bundle',
    `--config=${path.join(import.meta.dirname, 'metro.config.cjs')}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${file}`,
    `--assets-dest=${folder}`,
  );
  return file;
}

/** Compiles a bundle with the flags of an Android release, and returns the bytecode's size. */
export async function compile(file) {
  const compiler = fileOf(
    'hermes-compiler',
    `hermesc/${HERMES_COMPILERS[process.platform]}`,
  );
  await run(compiler, [
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    '-out',
    `${file}.hbc`,
    file,
  ]);
  return (await stat(`${file}.hbc`)).size;
}
