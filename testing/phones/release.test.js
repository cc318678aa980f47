import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {describe, test} from 'node:test';
import {
  bundle,
  CAN_COMPILE,
  compile,
  inTemporaryFolder,
  PLATFORMS,
  reactNative,
} from './bundle.js';

const LARGEST_BYTECODE = 6_500_000;

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/image-editor',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  'react-native-biometrics',
  'react-native-camera-kit-no-google',
  'react-native-device-info',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keyboard-controller',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-webview',
  'react-native-worklets',
];

const linking = reactNative('cli.js', 'config').then(({stdout}) =>
  JSON.parse(stdout),
);

for (const platform of PLATFORMS) {
  describe(platform, () => {
    test('autolinking finds the project and every native library', async () => {
      const {project, dependencies} = await linking;
      assert.ok(project[platform]);
      const linked = Object.values(dependencies).filter(
        library => library.platforms[platform],
      );
      assert.deepEqual(
        linked.map(library => library.name).sort(),
        NATIVE_LIBRARIES,
      );
    });

    test('codegen writes the native interfaces', () =>
      inTemporaryFolder(async folder => {
        await reactNative(
          'scripts/generate-codegen-artifacts.js',
          '-p',
          '.',
          '-t',
          platform,
          '-o',
          folder,
        );
        const files = (await readdir(folder, {recursive: true})).join('\n');
        assert.match(files, /RNPermissionsSpec/);
        assert.match(files, /rnsvg/);
      }));

    test('the release bundle builds, and compiles to at most 6.5 MB of Hermes bytecode', t =>
      inTemporaryFolder(async folder => {
        const file = await bundle(platform, folder);
        if (!CAN_COMPILE)
          return t.skip(
            'It built, but Hermes has no compiler for this processor.',
          );
        const bytes = await compile(file);
        assert.ok(bytes <= LARGEST_BYTECODE, `The bytecode is ${bytes} bytes.`);
      }));
  });
}
