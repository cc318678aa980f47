import {transformAsync} from '@babel/core';
import {transformWithOxc} from 'vite';

const OWN_SOURCE = /\/app\/(src|web)\//;
const LIBRARY_SOURCE =
  /\/node_modules\/(react-native-(?!web\/)|@react-native|@gorhom\/)/;
const USES_WORKLETS = /react-native-(reanimated|worklets)/;

function isReactNativeSource(file) {
  return (file.includes('/node_modules/') ? LIBRARY_SOURCE : OWN_SOURCE).test(
    file,
  );
}

// Without this step Reanimated's animations stop in a production build, with no error.
async function compileWorklets(code, filename) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result.code;
}

/** Compiles what Metro would: JSX in `.js` files, and worklets. */
export function reactNativeSource() {
  return {
    name: 'react-native-source',
    enforce: 'pre',
    transform: {
      filter: {id: /\.js(\?|$)/},
      async handler(code, id) {
        const [file] = id.split('?');
        if (!isReactNativeSource(file)) return null;
        const source = USES_WORKLETS.test(file + code)
          ? await compileWorklets(code, file)
          : code;
        return transformWithOxc(source, file, {
          lang: 'jsx',
          jsx: {runtime: 'automatic'},
        });
      },
    },
  };
}
