import {execFileSync, spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, rename, rm, symlink} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {launchServer} from './launchServer.js';

export const RELEASE = '8d6f863';

const ROOT = path.resolve(import.meta.dirname, '..');
// From here it finds this checkout's packages, so those that it imports must stay installed.
const FOLDER = path.join(ROOT, 'node_modules/.cache', `release-${RELEASE}`);
const PARTS = ['package.json', 'core', 'server/src', 'server/migrations'];

/** Why the release cannot be run here, or false if it can. */
export const whyNoRelease = () =>
  spawnSync('git', ['cat-file', '-e', RELEASE], {cwd: ROOT}).status !== 0 &&
  `commit ${RELEASE} is not in this clone: fetch its history`;

async function unpack() {
  await mkdir(path.dirname(FOLDER), {recursive: true});
  const draft = await mkdtemp(`${FOLDER}-`);
  const archive = path.join(draft, 'release.tar');
  execFileSync('git', ['archive', '--output', archive, RELEASE, ...PARTS], {
    cwd: ROOT,
  });
  execFileSync('tar', ['-xf', archive, '-C', draft]);
  await rm(archive);
  const scope = path.join(draft, 'node_modules/@exchange');
  await mkdir(scope, {recursive: true});
  await symlink('../../core', path.join(scope, 'core'));
  await rename(draft, FOLDER).catch(error => {
    // Another test run unpacked it meanwhile.
    if (error.code !== 'ENOTEMPTY') throw error;
    return rm(draft, {recursive: true});
  });
}

async function releasedFile(name) {
  if (!existsSync(FOLDER)) await unpack();
  return path.join(FOLDER, 'server/src', name);
}

/** As `launchServer`, but runs the released server, with its own `core`. */
export const launchReleasedServer = async settings =>
  launchServer({...settings, TEST_DATA_TEMPLATE: undefined}, [
    process.execPath,
    await releasedFile('cli.js'),
  ]);

/** A module of the released server, by its path in server/src. */
export const importReleased = async name =>
  import(pathToFileURL(await releasedFile(name)));
