import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const announce = text => console.log(`\n> ${text}`);

/** Ends the script with a one-line explanation. */
export function fail(message) {
  console.error(message);
  process.exit(1);
}

const optionsFor = (program, env) => ({
  cwd: ROOT,
  env: {...process.env, ...env},
  // On Windows, npm and the tools that it installs are batch files.
  shell: process.platform === 'win32' && program !== process.execPath,
});

/** Runs a program in the repository's root with its output shown, and says whether it succeeded. */
export const run = (program, args, env) =>
  spawnSync(program, args, {...optionsFor(program, env), stdio: 'inherit'})
    .status === 0;

/** The same beside other work, with a label before each line. */
export async function runLabelled(label, program, args, env) {
  const child = spawn(program, args, {
    ...optionsFor(program, env),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', line =>
      console.log(`${label.padEnd(8)} | ${line}`),
    );
  }
  const [status] = await once(child, 'close');
  return status === 0;
}

export const toolPath = name => path.join(ROOT, 'node_modules/.bin', name);

/** The files at any depth under a folder of the repository, in order, relative to its root. */
export const filesIn = (folder, ending = '') =>
  readdirSync(path.join(ROOT, folder), {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile() && entry.name.endsWith(ending))
    .map(entry => path.relative(ROOT, path.join(entry.parentPath, entry.name)))
    .sort();

/** The names asked for, on the command line unless given, or all of them when none is. */
export function chosenNames(names, asked = process.argv.slice(2)) {
  const unknown = asked.find(name => !names.includes(name));
  if (unknown)
    fail(`There is no "${unknown}". Choose from: ${names.join(', ')}.`);
  return asked.length > 0 ? asked : names;
}
