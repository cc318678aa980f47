// Nothing here compiles the native projects, so these check what they must agree on.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {APP_FOLDER} from './bundle.js';

const read = file => readFileSync(path.join(APP_FOLDER, file), 'utf8');
const found = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(([, match]) => match)),
];

const gradle = read('android/app/build.gradle');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const xcode = read('ios/Exchange.xcodeproj/project.pbxproj');
const plist = read('ios/Exchange/Info.plist');

test('the hoisted packages are where Gradle and Xcode look for them', () => {
  const [nodeModules] = found(gradle, /nodeModules = file\("(.+)"\)/g);
  const paths = [
    ...found(gradle, /\$nodeModules\/([^"%]+)/g).map(file =>
      path.join('android/app', nodeModules, file),
    ),
    ...found(read('android/settings.gradle'), /includeBuild\(.(.+?).\)/g).map(
      file => path.join('android', file),
    ),
    ...found(xcode, /path = "(.*node_modules.*?)"/g).map(file =>
      path.join('ios', file),
    ),
  ];
  assert.notEqual(paths.length, 0);
  assert.deepEqual(
    paths.filter(file => !existsSync(path.join(APP_FOLDER, file))),
    [],
  );
});

test('both projects bundle exactly the fonts that the styles name', () => {
  const fontsIn = text => found(text, /(SourceSans3-\w+)/g).sort();
  const named = fontsIn(read('src/styles/metrics.js'));
  assert.notEqual(named.length, 0);
  for (const text of [gradle, xcode, plist])
    assert.deepEqual(fontsIn(text), named);
});

test('both projects register the scheme of the app’s links', () => {
  const [scheme] = found(
    read('src/containers/RootStack/linking.js'),
    /'(\w+):\/\/'/g,
  );
  assert.ok(manifest.includes(`android:scheme="${scheme}"`));
  assert.ok(plist.includes(`<string>${scheme}</string>`));
});

test('Xcode compiles every Swift file', () => {
  assert.deepEqual(
    found(xcode, /(\w+\.swift) in Sources \*\/,/g).sort(),
    readdirSync(path.join(APP_FOLDER, 'ios/Exchange')).filter(file =>
      file.endsWith('.swift'),
    ),
  );
});

test('a release has no cleartext traffic, backup or debug key', () => {
  assert.match(manifest, /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(JSON.parse(read('env/servers.json')).production, /^https:/);
  assert.match(manifest, /allowBackup="false"/);
  assert.doesNotMatch(gradle, /signingConfigs\.debug|debug\.keystore/);
});
