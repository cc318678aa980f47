import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const WORKER = path.join(import.meta.dirname, '../serviceWorker.js');
const ICON = path.join(import.meta.dirname, '../../assets/icon.svg');
const ICON_SIZES = [192, 512];
// The page is stored by its address, and rarer letters can do without their font.
const NOT_STORED = /\.html$|-european/;
const BRAND_COLOR = '#3165D4';

const iconName = size => `icon-${size}.png`;

const manifestFor = base => ({
  name: 'Exchange',
  description: 'Buy, sell and hold crypto in one place, in euros or pounds.',
  start_url: base,
  scope: base,
  display: 'standalone',
  theme_color: BRAND_COLOR,
  background_color: BRAND_COLOR,
  icons: ICON_SIZES.map(size => ({
    src: iconName(size),
    sizes: `${size}x${size}`,
    type: 'image/png',
  })),
});

/** Adds the web app manifest, its icons, and a service worker that lists the build. */
export const installable = base => ({
  name: 'installable',
  apply: 'build',
  transformIndexHtml: () =>
    [
      {rel: 'manifest', href: `${base}manifest.webmanifest`},
      {rel: 'apple-touch-icon', href: base + iconName(ICON_SIZES[0])},
    ].map(attrs => ({tag: 'link', attrs, injectTo: 'head'})),

  async generateBundle(options, bundle) {
    const emit = (fileName, source) =>
      this.emitFile({type: 'asset', fileName, source});
    // Each name holds a hash of its content, so the list identifies the build.
    const files = Object.keys(bundle)
      .filter(name => !NOT_STORED.test(name))
      .sort();
    const version = createHash('sha256').update(files.join()).digest('hex');
    const build = JSON.stringify({version, files});
    emit('sw.js', `self.BUILD = ${build};\n${await readFile(WORKER, 'utf8')}`);
    emit('manifest.webmanifest', JSON.stringify(manifestFor(base)));
    for (const size of ICON_SIZES) {
      emit(iconName(size), await sharp(ICON).resize(size).png().toBuffer());
    }
  },
});
