import {existsSync} from 'node:fs';
import path from 'node:path';

/** The first of `names` found on PATH or, failing that, in `otherFolders`. */
export function findProgram(names, otherFolders = []) {
  return [...process.env.PATH.split(path.delimiter), ...otherFolders]
    .flatMap(folder => names.map(name => path.join(folder, name)))
    .find(file => existsSync(file));
}

export const findBrowser = () =>
  process.env.CHROME_PATH ??
  findProgram(
    [
      'chromium',
      'chromium-browser',
      'google-chrome',
      'google-chrome-stable',
      'Google Chrome',
    ],
    ['/Applications/Google Chrome.app/Contents/MacOS'],
  );
