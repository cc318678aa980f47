import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const announce = text => console.log(`\n> ${text}`);

/** Ends the script with a one-line explanation. */
export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a program in the repository's root with its output shown, and says whether it succeeded. */
export function run(program, args, env) {
  const {status} = spawnSync(program, args, {
    cwd: ROOT,
    env: {...process.env, ...env},
    stdio: 'inherit',
    // On Windows, npm and the tools that it installs are batch files.
    shell: process.platform === 'win32' && program !== process.execPath,
  });
  return status === 0;
}

export const runNode = (args, env) => run(process.execPath, args, env);

export const runTool = (name, args, env) =>
  run(path.join(ROOT, 'node_modules/.bin', name), args, env);

/** The files at any depth under a folder of the repository, in order, relative to its root. */
export const filesIn = (folder, ending = '') =>
  readdirSync(path.join(ROOT, folder), {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile() && entry.name.endsWith(ending))
    .map(entry => path.relative(ROOT, path.join(entry.parentPath, entry.name)))
    .sort();

/** The names given on the command line, or all of them when none is. */
export function chosenNames(names) {
  const asked = process.argv.slice(2);
  const unknown = asked.find(name => !names.includes(name));
  if (unknown)
    fail(`There is no "${unknown}". Choose from: ${names.join(', ')}.`);
  return asked.length > 0 ? asked : names;
}
