import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {compileEagerly} from './web/plugins/compileEagerly.mjs';
import {fonts} from './web/plugins/fonts.mjs';
import {installable} from './web/plugins/installable.mjs';
import {reactNativeSource} from './web/plugins/reactNativeSource.mjs';
import {ICON_PACKAGE} from './web/plugins/usedIcons.mjs';

const BASE = '/app/';
const root = path.join(import.meta.dirname, 'web');
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root,
    base: BASE,
    define,
    plugins: [
      reactNativeSource(),
      react(),
      fonts(BASE),
      installable(BASE),
      compileEagerly(),
      compression({algorithms: ['br', 'gz']}),
    ],
    resolve: {
      extensions,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        // The same pictures as vectors, at a third of the size.
        {
          find: /^cryptocurrency-icons\/128\/(.*)\.png$/,
          replacement: 'cryptocurrency-icons/svg/$1.svg',
        },
        // The static entry leaves the font to the page, which loads a subset of it.
        {
          find: new RegExp(`^${ICON_PACKAGE}$`),
          replacement: `${ICON_PACKAGE}/static`,
        },
      ],
    },
    build: {
      outDir: path.resolve(process.env.WEB_DIR ?? path.join(root, 'dist')),
      emptyOutDir: true,
      // Enough for the largest coin's picture, so that none arrives late.
      assetsInlineLimit: 8192,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 1500,
      rolldownOptions: {
        checks: {bundlerTimings: false},
        // Otherwise components/index.js would put every part in the first script.
        treeshake: {
          moduleSideEffects: [
            {test: /app\/src\/components\//, sideEffects: false},
          ],
        },
      },
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        transform: {define},
        moduleTypes: {'.js': 'jsx'},
        plugins: [reactNativeSource()],
      },
    },
  };
});
