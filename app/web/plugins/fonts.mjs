import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import subsetFont from 'subset-font';
import {GLYPH_MAP_FILE, ICON_PACKAGE, usedIcons} from './usedIcons.mjs';

const require = createRequire(import.meta.url);

const TEXT_FONTS = ['Regular', 'Semibold', 'Bold'].map(weight => ({
  family: `SourceSans3-${weight}`,
  file: require.resolve(`source-sans/TTF/SourceSans3-${weight}.ttf`),
}));
const ICON_FONT = {
  family: 'MaterialDesignIcons',
  file: require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`),
};

// Western letters, punctuation, currency signs, arrows, mathematical signs and triangles.
const COMMON = [
  [0x20, 0xff],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2190, 0x2193],
  [0x2212, 0x2265],
  [0x25b2, 0x25cf],
];
// The other Latin alphabets, Greek and Cyrillic: fetched only by a page that shows one of them.
const EUROPEAN = [
  [0x100, 0x21b],
  [0x370, 0x4ff],
  [0x1e9e, 0x1e9e],
];

const codePointsIn = ranges =>
  ranges.flatMap(([from, to]) =>
    Array.from({length: to - from + 1}, (_, i) => from + i),
  );
const unicodeRange = ranges =>
  ranges
    .map(range => `U+${range.map(end => end.toString(16)).join('-')}`)
    .join();

function facesFor(icons) {
  const textFaces = (part, ranges) =>
    TEXT_FONTS.map(font => ({
      ...font,
      part,
      codePoints: codePointsIn(ranges),
      rules: `font-display:swap;unicode-range:${unicodeRange(ranges)}`,
    }));
  return [
    ...textFaces('common', COMMON),
    ...textFaces('european', EUROPEAN),
    {
      ...ICON_FONT,
      part: 'common',
      codePoints: Object.values(icons),
      rules: 'font-display:block',
    },
  ];
}

async function subset({file, codePoints}) {
  return subsetFont(await readFile(file), String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    noHinting: true,
    keepFeatures: ['kern', 'liga', 'ccmp', 'locl', 'mark', 'tnum', 'pnum'],
  });
}

const styleTag = faces => ({
  tag: 'style',
  injectTo: 'head',
  children: faces
    .map(
      ({family, url, rules = ''}) =>
        `@font-face{font-family:${family};src:url(${url});${rules}}`,
    )
    .join(''),
});

const preloadTag = ({url}) => ({
  tag: 'link',
  injectTo: 'head',
  attrs: {
    rel: 'preload',
    as: 'font',
    type: 'font/woff2',
    href: url,
    crossorigin: true,
  },
});

function subsetFonts(base) {
  let icons;
  let faces;
  return {
    name: 'subset-fonts',
    apply: 'build',
    enforce: 'pre',
    async buildStart() {
      icons = usedIcons();
      faces = facesFor(icons);
      for (const face of faces) {
        const name = `${face.family}-${face.part}.woff2`;
        face.url =
          base +
          this.getFileName(
            this.emitFile({type: 'asset', name, source: await subset(face)}),
          );
      }
    },
    load: {filter: {id: GLYPH_MAP_FILE}, handler: () => JSON.stringify(icons)},
    transformIndexHtml: () => [
      styleTag(faces),
      ...faces.filter(face => face.part === 'common').map(preloadTag),
    ],
  };
}

function wholeFonts(base) {
  const faces = [...TEXT_FONTS, ICON_FONT].map(font => ({
    ...font,
    url: `${base}@fs${font.file}`,
  }));
  return {
    name: 'whole-fonts',
    apply: 'serve',
    transformIndexHtml: () => [styleTag(faces)],
  };
}

/** Declares the fonts under the names that the phones know them by. A build ships only what is used. */
export const fonts = base => [subsetFonts(base), wholeFonts(base)];
