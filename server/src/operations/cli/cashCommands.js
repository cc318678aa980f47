import {list, path, send} from './actions.js';

export function addCashCommands(ops) {
  const resolve = (id, decision) =>
    send('POST', path`/ops/suspense/${id}/resolve`, decision);

  const suspense = ops
    .command('suspense')
    .description('money that credits nobody yet');
  suspense
    .command('list')
    .description('list what is held, with the reason')
    .action(() => list('/ops/suspense'));
  suspense
    .command('credit <id> <user-id>')
    .description('add it to a customer’s balance')
    .action((id, userId) => resolve(id, {outcome: 'credited', userId}));
  suspense
    .command('returned <id>')
    .description('record that you sent it back')
    .action(id => resolve(id, {outcome: 'returned'}));
  ops
    .command('chargebacks')
    .description('list payments that were taken back')
    .action(() => list('/ops/chargebacks'));
}
