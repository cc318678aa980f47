import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
export const GLYPH_MAP_FILE = require.resolve(
  `${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`,
);

const SOURCE_FOLDERS = [
  path.resolve(import.meta.dirname, '../../src'),
  path.join(
    path.dirname(require.resolve('react-native-paper/package.json')),
    'lib/module',
  ),
];

function quotedWords(folder) {
  return readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith('.js'))
    .flatMap(
      file =>
        readFileSync(path.join(folder, file), 'utf8').match(
          /(?<=['"])[a-z0-9-]+(?=['"])/g,
        ) ?? [],
    );
}

/**
 * The glyph map cut down to the names that the app or Paper spell out in a string. An icon whose
 * name is put together at run time is left out, and draws as a question mark.
 */
export function usedIcons() {
  const words = new Set(SOURCE_FOLDERS.flatMap(quotedWords));
  return Object.fromEntries(
    Object.entries(require(GLYPH_MAP_FILE)).filter(([name]) => words.has(name)),
  );
}
