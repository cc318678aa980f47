import {spawn} from 'node:child_process';

/**
 * Runs a shell script, with `args` as $1 and on, if this process ends first. It waits on a pipe
 * that closes with the process, so it works after SIGKILL too. Returns the function that calls it off.
 */
export function whenOrphaned(script, args, options) {
  const watcher = spawn(
    'sh',
    ['-c', `read -r _ || { ${script}; }`, 'sh', ...args],
    {...options, detached: true, stdio: ['pipe', 'ignore', 'ignore']},
  );
  watcher.unref();
  watcher.stdin.unref();
  return () => watcher.kill();
}
