import {createHash} from 'node:crypto';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {ensureDependencies} from './dependencies.js';
import {announce, fail, filesIn, ROOT, run, toolPath} from './run.js';

const DEFAULT_WEB_DIR = path.join('app', 'web', 'dist');
const SOURCE_FOLDERS = [
  'app/assets',
  'app/env',
  'app/src',
  'app/web',
  'core/src',
];
export const VITE_CONFIG = 'app/vite.config.mjs';

// By content, because a checkout or a copy changes the files' times and nothing else.
function sourceHash() {
  const hash = createHash('sha256');
  const sources = SOURCE_FOLDERS.flatMap(folder => filesIn(folder)).filter(
    file => !file.startsWith(DEFAULT_WEB_DIR),
  );
  for (const file of [...sources, VITE_CONFIG, 'package-lock.json']) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

export function ensureWebApp() {
  ensureDependencies();
  const record = path.resolve(
    ROOT,
    process.env.WEB_DIR ?? DEFAULT_WEB_DIR,
    '.source-hash',
  );
  const hash = sourceHash();
  if (existsSync(record) && readFileSync(record, 'utf8') === hash) return;

  announce('Building the web app');
  if (
    !run(
      toolPath('vite'),
      ['build', '--config', VITE_CONFIG, '--logLevel', 'warn'],
      {
        NODE_ENV: 'production',
      },
    )
  ) {
    fail('The web app could not be built: see above.');
  }
  writeFileSync(record, hash);
}
