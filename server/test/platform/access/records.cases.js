import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, describe, test} from 'node:test';
import {formatReference} from '@exchange/core/format';
import {confirmed} from '../../../../testing/withdrawalCode.js';
import {BATCH_SIZE} from '../../../src/reports/pacing.js';
import {call, server, signUp, trader} from '../../accounts/support.js';
import {BITCOIN, newTxHash, postWithdrawal} from '../../custody/support.js';
import {DETAILS, blankPhoto, formOf} from '../../identity/forms.js';
import {customerWithEverything} from './belongings.js';
import {newNetwork} from './routes.js';

// Every table with a user_id, by its list in the download or by why it has none.
// prettier-ignore
const LISTS_BY_TABLE = {
  alerts: 'alerts', balances: 'balances', chargebacks: 'chargebacks', deposits: 'deposits',
  deposit_addresses: 'depositAddresses', device_tokens: 'pushDevices', entries: 'movements',
  holds: 'holds', incoming_transfers: 'incomingTransfers', kyc_submissions: 'verifications',
  notifications: 'notifications', orders: 'orders', payments: 'payments', payouts: 'payouts',
  payout_wallets: 'wallets', plans: 'plans', saved_addresses: 'savedAddresses', sessions: 'devices',
  security_changes: 'securityChanges', suspense_items: 'heldPayments', tickets: 'tickets',
  terms_acceptances: 'acceptedTerms', withdrawals: 'withdrawals',
};
// prettier-ignore
const LEFT_OUT = {
  secret: ['email_links', 'known_devices', 'kyc_photos', 'second_factors'],
  madeFromTheRest: ['cost_checkpoints', 'expired_quotes', 'fills', 'idempotency_keys',
    'pool_addresses', 'postings', 'price_levels', 'running_totals'],
  aboutStaff: ['staff_actions'],
};

const lookUp = (who, more) =>
  call(`GET /ops/customer?${new URLSearchParams({who, ...more})}`, {
    as: {accessToken: server.parts.settings.opsToken},
  });

const without = (ids, ...kinds) =>
  Object.fromEntries(
    Object.entries(ids).filter(([kind]) => !kinds.includes(kind)),
  );

async function submitIdentity(as) {
  const photo = await blankPhoto(64, 64);
  await call('POST /kyc', {as, body: formOf({document: photo, selfie: photo})});
}

export function describeRecords() {
  describe('staff find a customer', () => {
    let customer;
    before(async () => {
      customer = await customerWithEverything();
    });

    async function assertFinds(who, {user} = customer) {
      const {id, text} = await lookUp(who);
      assert.equal(id, user.id, `${who}: ${text}`);
    }

    test('by any id, whole or as the app shows it', async () => {
      const listed = without(customer.ids, 'remainder', 'otherSignIn');
      for (const id of [...Object.values(listed), customer.keys.quoteId]) {
        await assertFinds(` ${id.toUpperCase()}`);
        await assertFinds(formatReference(id));
      }
      await assertFinds(listed.order.slice(-8));
      assert.equal((await lookUp(randomUUID())).status, 404);
      assert.equal((await lookUp("' OR 1=1 --")).status, 404);
    });

    test('by an address or a transaction, in or out, however it is spelt', async () => {
      const owner = await trader({});
      const {address} = await owner.api.get('/deposit-addresses/ETH');
      const [received, sent] = [newTxHash(), newTxHash()];
      const coins = {asset: 'ETH', amount: '1'};
      await server.ops.post('/ops/transfers', {
        ...coins,
        address,
        txHash: received,
        status: 'confirmed',
      });
      const to = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';
      const {withdrawal} = await postWithdrawal(server, owner, {
        ...coins,
        address: to,
      });
      await confirmed(owner, withdrawal);
      await server.ops.post(`/ops/withdrawals/${withdrawal.id}/release`, {
        txHash: sent,
      });
      for (const who of [
        address,
        `0x${received.toUpperCase()}`,
        sent,
        to.toLowerCase(),
        `ethereum:${to}`,
      ])
        await assertFinds(who, owner);
    });

    test('by their tag at a shared address, which alone names them all', async () => {
      const other = await trader();
      await other.api.get('/deposit-addresses/XRP');
      const {address, memo} = await customer.api.get('/deposit-addresses/XRP');
      await assertFinds(memo);
      await assertFinds(`${address} ${memo}`);
      const {status, error} = await lookUp(address);
      assert.deepEqual([status, error.code], [409, 'several_customers']);
      assert.ok(
        error.message.includes(`${other.user.id} (${other.user.email})`),
      );
    });

    test('with their timeline, newest first, whole across pages', async () => {
      const {id} = customer.user;
      await server.ops.post(`/ops/users/${id}/freeze`, {frozen: true});
      const {timeline} = await lookUp(id, {limit: 100});
      const [freeze] = timeline.filter(({kind}) => kind === 'staffActions');
      assert.deepEqual(
        [freeze.key, freeze.details.frozen],
        ['OPS_TOKEN', true],
      );
      const times = timeline.map(({time}) => time);
      assert.deepEqual(times, times.toSorted().reverse());
      const {order, target, plan, deposit, withdrawal, ticket} = customer.ids;
      for (const wanted of [order, target, plan, deposit, withdrawal, ticket])
        assert.ok(timeline.some(event => event.id === wanted));

      const paged = [];
      let cursor;
      do {
        const page = await lookUp(id, {limit: 1, ...(cursor && {cursor})});
        paged.push(...page.timeline);
        cursor = page.nextCursor;
      } while (cursor);
      assert.deepEqual(new Set(paged), new Set(timeline));
    });
  });

  describe('a customer’s own data', () => {
    test('has a list for every table that is about them, or a reason', async () => {
      const tables = await server.parts.db.query(
        `SELECT table_name FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name = 'user_id'`,
      );
      assert.deepEqual(
        tables.map(({tableName}) => tableName).sort(),
        [Object.keys(LISTS_BY_TABLE), Object.values(LEFT_OUT)].flat(2).sort(),
      );
      const data = await (await trader()).api.get('/me/data');
      for (const list of Object.values(LISTS_BY_TABLE))
        assert.ok(Array.isArray(data[list]), list);
    });

    test('holds everything of theirs, and no secret', async () => {
      const as = await customerWithEverything();
      const {text, headers, account, ticketReplies, withdrawals} = await call(
        'GET /me/data',
        {as},
      );
      assert.match(headers.get('content-disposition'), /my-data\.json/);
      for (const [kind, id] of Object.entries(without(as.ids, 'otherSignIn')))
        assert.ok(text.includes(id), kind);
      assert.deepEqual(
        [account[0].email, ticketReplies[0].body, withdrawals[0].address],
        [as.user.email, 'Under History.', BITCOIN],
      );
      const {device, emailLink, code, approval} = as.keys;
      for (const secret of [device, emailLink, `"${code}"`, approval.challenge])
        assert.ok(!text.includes(secret));
      assert.doesNotMatch(text, /argon2|digest|token|session|sealed/i);
    });

    test('has their identity details and accepted terms, but not staff’s notes', async () => {
      const {termsVersion} = await server.api.get('/legal');
      const as = await signUp({termsVersion}, {from: newNetwork()});
      await submitIdentity(as);
      const {verifications, acceptedTerms} = await call('GET /me/data', {as});
      assert.equal(verifications[0].legalName, DETAILS.legalName);
      assert.ok(!('note' in verifications[0]));
      assert.equal(acceptedTerms[0].version, termsVersion);
    });

    test('is whole beyond one batch', async () => {
      const {api, user} = await trader({});
      await server.parts.db.query(
        `INSERT INTO tickets (user_id, id, subject, body, status, created_at)
         SELECT $1, gen_random_uuid(), n, 'Hello', 'closed', now() FROM generate_series(1, $2) AS n`,
        [user.id, 2 * BATCH_SIZE],
      );
      const subjects = (await api.get('/me/data')).tickets.map(
        each => each.subject,
      );
      assert.deepEqual(
        [subjects.length, new Set(subjects).size],
        [2 * BATCH_SIZE, 2 * BATCH_SIZE],
      );
    });
  });
}
