import {writeFile} from 'node:fs/promises';
import {Argument} from 'commander';
import {list, path, print, send, statusOption, withQuery} from './actions.js';
import {callOps} from './client.js';

export function addCustomerCommands(ops) {
  addVerificationCommands(
    ops.command('verifications').description('decide unclear identity checks'),
  );
  addTicketCommands(ops.command('tickets').description('answer customers'));
  ops
    .command('customer')
    .description('show a customer’s balances and timeline, newest first')
    .argument(
      '<reference>',
      'an e-mail address, any id, the app’s short reference, a transaction or a coin address',
    )
    .option('--cursor <cursor>', 'go on from a page’s `nextCursor`')
    .action((who, page) =>
      send('GET', withQuery('/ops/customer', {who, ...page})),
    );
  ops
    .command('set-email <user-id> <email>')
    .description('change a customer’s address, and send a link to confirm it')
    .option('--confirmed', 'you know that it is theirs, so send no link')
    .action((id, email, options) =>
      send('POST', path`/ops/users/${id}/email`, {email, ...options}),
    );
  ops
    .command('send-second-factor-link <user-id>')
    .description(
      'mail a customer who has lost their authenticator a link that turns it off',
    )
    .action(id => send('POST', path`/ops/users/${id}/second-factor-link`));
  for (const [name, frozen, description] of [
    [
      'freeze',
      true,
      'stop a customer from trading, depositing and withdrawing',
    ],
    ['unfreeze', false, 'lift a freeze'],
  ]) {
    ops
      .command(`${name} <user-id>`)
      .description(description)
      .action(id => send('POST', path`/ops/users/${id}/freeze`, {frozen}));
  }
}

function addVerificationCommands(verifications) {
  const decide = (id, decision) =>
    send('POST', path`/ops/kyc/${id}/decision`, decision);

  verifications
    .command('list')
    .description('list submissions')
    .addOption(statusOption(['pending', 'verified', 'rejected']))
    .action(filters => list('/ops/kyc', filters));
  verifications
    .command('show <id>')
    .description('show one submission')
    .action(id => send('GET', path`/ops/kyc/${id}`));
  verifications
    .command('photo <id>')
    .description('save one of its photos')
    .addArgument(
      new Argument('<photo>').choices(['document', 'documentBack', 'selfie']),
    )
    .argument('<file>', 'a new JPEG file, which only you can read')
    .action(async (id, photo, file) => {
      const jpeg = await callOps('GET', path`/ops/kyc/${id}/photos/${photo}`);
      await writeFile(file, jpeg, {flag: 'wx', mode: 0o600});
      print({saved: file});
    });
  verifications
    .command('approve <id>')
    .description('verify the customer')
    .action(id => decide(id, {status: 'verified'}));
  verifications
    .command('reject <id> <reason>')
    .description('reject it; the customer sees the reason')
    .action((id, reason) => decide(id, {status: 'rejected', reason}));
}

function addTicketCommands(tickets) {
  tickets
    .command('list')
    .description('list tickets with their replies')
    .addOption(statusOption(['open', 'answered', 'closed']))
    .action(filters => list('/ops/tickets', filters));
  tickets
    .command('reply <id> <text>')
    .description('answer in the app and by e-mail')
    .action((id, body) =>
      send('POST', path`/ops/tickets/${id}/replies`, {body}),
    );
  tickets
    .command('close <id>')
    .description('close a ticket')
    .action(id => send('POST', path`/ops/tickets/${id}/close`));
}
