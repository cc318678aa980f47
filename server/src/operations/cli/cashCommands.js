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
  ops
    .command('recover-chargeback <id>')
    .description(
      'take the loss from the frozen account, selling coins if needed',
    )
    .action(id => send('POST', path`/ops/chargebacks/${id}/recover`, {}));

  const record = (id, outcome) =>
    send('POST', path`/ops/refunds/${id}/outcome`, outcome);
  const refunds = ops.command('refunds').description('refunds to cards');
  refunds
    .command('list')
    .description('list those under way; look up any that `needsStaff`')
    .action(() => list('/ops/refunds'));
  refunds
    .command('sent <id> <skrill-id>')
    .description('record that Skrill’s portal shows it')
    .action((id, providerRef) => record(id, {status: 'sent', providerRef}));
  refunds
    .command('failed <id>')
    .description('record that Skrill’s portal does not show it')
    .action(id => record(id, {status: 'failed'}));
}
