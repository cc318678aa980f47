// Reads the SQL in the server's source, whose keywords are in capitals.
import assert from 'node:assert/strict';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';

// prettier-ignore
const TABLES_BY_OWNER = {
  accounts: ['users', 'sessions', 'known_devices', 'email_links', 'throttles', 'second_factors',
    'security_changes'],
  alerts: ['alerts'],
  custody: ['pool_addresses', 'pool_counts', 'deposit_addresses', 'incoming_transfers',
    'withdrawals', 'biometric_keys', 'saved_addresses', 'reserve_counts'],
  funding: ['deposits'],
  identity: ['kyc_submissions', 'kyc_photos'],
  ledger: ['balances', 'postings', 'entries', 'holds'],
  legal: ['terms_versions', 'terms_acceptances'],
  market: ['market', 'tickers', 'candles', 'rates', 'price_levels', 'crossings'],
  notifications: ['notifications', 'device_tokens'],
  operations: ['staff_keys', 'staff_actions'],
  payments: ['payments', 'payout_wallets', 'payouts', 'refunds', 'chargebacks', 'recoveries',
    'suspense_items'],
  platform: ['installation', 'tasks', 'mail', 'idempotency_keys'],
  portfolio: ['cost_checkpoints', 'running_totals'],
  sandbox: ['sandbox_market', 'sandbox_skrill_sessions', 'sandbox_skrill_transactions',
    'sandbox_skrill_refunds'],
  support: ['tickets', 'ticket_replies'],
  trading: ['orders', 'plans', 'expired_quotes', 'fills', 'positions', 'hedges'],
};

const OWNERS = new Map(
  Object.entries(TABLES_BY_OWNER).flatMap(([owner, tables]) =>
    tables.map(table => [table, owner]),
  ),
);

const TABLE_CHANGE = /\b(create|drop) table (\w+(?:, \w+)*)/gi;
const TABLES_USED =
  /\b(?:FROM|JOIN|INTO|UPDATE|USING|TABLE)\s+(\w+(?:,\s+\w+)*)|\bprune\(\s*[\w.]+,\s*'(\w+)'/g;
const EVERY_COLUMN = /(?:SELECT|DISTINCT|RETURNING|,)\s+(?:\w+\.)?\*[\s,'`]/g;

function filesIn(folder) {
  const root = path.join(import.meta.dirname, '..', folder);
  return readdirSync(root, {recursive: true})
    .filter(name => /\.(js|sql)$/.test(name))
    .sort()
    .map(name => ({name, text: readFileSync(path.join(root, name), 'utf8')}));
}

/** Code only: a line of a block comment begins with an asterisk too. */
const sources = filesIn('src').map(({name, text}) => ({
  name,
  text: text.replace(/^\s*\/\*\*[^]*?\*\//gm, ''),
}));

test('every table has an owner', () => {
  const tables = new Set();
  for (const {text} of filesIn('migrations')) {
    for (const [, verb, names] of text.matchAll(TABLE_CHANGE)) {
      const change = /create/i.test(verb) ? 'add' : 'delete';
      names.split(', ').forEach(name => tables[change](name));
    }
  }
  const missingFrom = (known, names) =>
    [...names].filter(name => !known.has(name));
  assert.deepEqual(missingFrom(OWNERS, tables), []);
  assert.deepEqual(missingFrom(tables, OWNERS.keys()), []);
});

test('only its owner queries a table', () => {
  const uses = sources.flatMap(({name, text}) =>
    [...text.matchAll(TABLES_USED)]
      .flatMap(([, listed, pruned]) => (listed ?? pruned).split(/,\s+/))
      .filter(table => OWNERS.has(table))
      .map(table => ({name, table})),
  );
  const isOwner = ({name, table}) =>
    name.startsWith(OWNERS.get(table) + path.sep);
  assert.deepEqual(
    uses.filter(use => !isOwner(use)),
    [],
  );
  assert.deepEqual(
    new Set(uses.map(({table}) => table)),
    new Set(OWNERS.keys()),
  );
});

// A server that says `*` fails when a newer one adds a column under its prepared statement.
test('queries name their columns', () => {
  const offenders = sources.filter(({text}) => text.match(EVERY_COLUMN));
  assert.deepEqual(
    offenders.map(({name}) => name),
    [],
  );
});
