import {Argument} from 'commander';
import {ROLES} from '../../platform/staffRoute.js';
import {list, path, print, send, withQuery} from './actions.js';
import {callOps} from './client.js';

export function addKeyCommands(ops) {
  const keys = ops.command('keys').description('staff keys; needs OPS_TOKEN');
  keys
    .command('list')
    .description('list the keys in force')
    .action(() => list('/ops/keys'));
  keys
    .command('create')
    .description('make a key; its token is shown only now')
    .argument('<name>', 'the person or program that it is for')
    .addArgument(new Argument('<role>').choices(ROLES))
    .action((name, role) => send('POST', '/ops/keys', {name, role}));
  keys
    .command('revoke <id>')
    .description('end a key at once, on every server')
    .action(async id => {
      await callOps('DELETE', path`/ops/keys/${id}`);
      print({revoked: id});
    });
  ops
    .command('log')
    .description('show which key did what, newest first; needs OPS_TOKEN')
    .option('--key <name>', 'only what this key did')
    .option('--subject <id>', 'only what was done to this')
    .option('--cursor <cursor>', 'go on from a page’s `nextCursor`')
    .action(filters =>
      send('GET', withQuery('/ops/log', {...filters, limit: 100})),
    );
}
