import {transformWithOxc} from 'vite';

const withoutJsx = async (source, file) =>
  (await transformWithOxc(source, file, {lang: 'jsx'})).code;

export default {
  // Knip reads JSX only in .jsx files, and React Native keeps it in .js.
  compilers: {js: withoutJsx},
  workspaces: {
    '.': {
      entry: [
        'bench/*.bench.js',
        'bench/support/{bareSocketServer,socketCrowd}.js',
        'scripts/support/coreResolver.cjs',
        'server/src/{identity/check,reports/documents}/worker.js',
        'testing/phones/*.cjs',
        '{server/test,testing}/**/*.test.js',
      ],
      // face-api loads the first without declaring it, and a test runs the second's program.
      ignoreDependencies: [
        '@tensorflow/tfjs-backend-wasm',
        'hermes-engine-cli',
      ],
      ignoreBinaries: ['prlimit'],
    },
    core: {entry: ['test/*.test.js'], includeEntryExports: true},
    app: {
      entry: ['**/*.web.js', 'web/{main,serviceWorker}.js'],
      // Reached through an alias, and by file name.
      ignoreDependencies: ['react-native-web', 'source-sans'],
      ignoreBinaries: ['adb'],
    },
  },
};
