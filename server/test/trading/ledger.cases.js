import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {splitPair} from '@exchange/core/assets';
import {Decimal, negate} from '@exchange/core/money';
import fc from 'fast-check';
import {lockUser} from '../../src/accounts/users.js';
import {
  balanceIn,
  balancesOf,
  confirm,
  holdings,
  quote,
  trade,
} from './support.js';

const START = {
  EUR: '500.00',
  GBP: '500.00',
  BTC: '0.01',
  ETH: '0.2',
  ADA: '1000',
};

const anyTrade = fc.record({
  pair: fc.constantFrom('BTC-EUR', 'BTC-GBP', 'ETH-EUR', 'ADA-GBP'),
  side: fc.constantFrom('buy', 'sell'),
  fiatAmount: fc
    .integer({min: 1_100, max: 40_000})
    .map(cents => Decimal(cents).shiftedBy(-2).toFixed()),
  amount: fc.constant(undefined),
});

export const describeLedger = (current, holdPrices) =>
  describe('the ledger', () => {
    const postingOf = ({user}, asset, amounts, reference = randomUUID()) => ({
      userId: user.id,
      type: 'remainder',
      reference,
      legs: Object.entries(amounts).map(([account, amount]) => ({
        account,
        asset,
        amount,
      })),
    });
    const post = (...details) => {
      const {db, ledger} = current().parts;
      return db.transaction(tx => ledger.post(tx, postingOf(...details)));
    };

    /** What the audit would say after `spoil(tx)`, which is then undone. */
    async function problemsAfter(spoil) {
      const {db, ledger} = current().parts;
      let report;
      const spoiling = db.transaction(async tx => {
        await spoil(tx);
        report = await ledger.audit(tx);
        throw new Error('Roll back');
      });
      await assert.rejects(spoiling, /Roll back/);
      assert.equal(report.ok, false);
      return report.problems
        .map(problem => problem.replace(/[\da-f-]{36}/, 'X'))
        .sort();
    }

    test('refuses a posting that is unbalanced, overdrawn, too precise or to no account', async () => {
      const account = await current().createUser({balances: {EUR: '10.00'}});
      for (const [amounts, reason] of [
        [{available: '5', house: '-4.99'}, /sum to zero/],
        [{available: '-10.01', locked: '10.01'}, /Insufficient balance/],
        [{locked: '-1', available: '1'}, /Insufficient balance/],
        [{available: '0.001', house: '-0.001'}, /cannot hold/],
        [{available: '-1', lokced: '1'}, /entries_account_is_known/],
      ]) {
        await assert.rejects(post(account, 'EUR', amounts), reason);
      }
      assert.deepEqual(await holdings(account), {EUR: '10.00'});
    });

    test('refuses a second posting for one cause', async () => {
      const account = await current().createUser({balances: {EUR: '10.00'}});
      const once = [
        account,
        'EUR',
        {available: '-1', house: '1'},
        randomUUID(),
      ];
      await post(...once);
      await assert.rejects(post(...once), {constraint: 'postings_pkey'});
      assert.deepEqual(await holdings(account), {EUR: '9.00'});
    });

    test('lets locked funds go only as the hold that locked them', async () => {
      const account = await current().createUser({balances: {EUR: '10.00'}});
      const {db, ledger} = current().parts;
      const hold = {
        userId: account.user.id,
        reason: 'test',
        reference: randomUUID(),
        asset: 'EUR',
        amount: '4.00',
      };
      await db.transaction(tx => ledger.hold(tx, hold));
      const {holds} = await account.api.get('/portfolio');
      assert.deepEqual(
        holds.map(({reason, amount}) => [reason, amount]),
        [['test', '4.00']],
      );
      for (const other of [{amount: '3.00'}, {reference: randomUUID()}]) {
        await assert.rejects(
          db.transaction(tx => ledger.release(tx, {...hold, ...other})),
          /no such hold/,
        );
      }
      await db.transaction(tx => ledger.release(tx, hold));
      assert.deepEqual(await holdings(account), {EUR: '10.00'});
    });

    test('never dates a user’s posting before their last', async t => {
      const account = await current().createUser({balances: {EUR: '700.00'}});
      const {db, clock, ledger} = current().parts;
      await db.transaction(async tx => {
        await lockUser(tx, account.user.id);
        const late = t.mock.method(clock, 'now', () => 0, {times: 1});
        await ledger.post(
          tx,
          postingOf(account, 'EUR', {available: '-300', house: '300'}),
        );
        assert.equal(late.mock.callCount(), 1);
      });
      const {
        value: [first, second],
      } = await ledger.movementsOf(db, account.user.id).next();
      assert.deepEqual(second.createdAt, first.createdAt);
    });

    test('never changes or removes an entry or a posting', async () => {
      for (const sql of [
        'UPDATE entries SET amount = 1',
        'DELETE FROM entries',
        'TRUNCATE entries',
        'DELETE FROM postings',
      ]) {
        await assert.rejects(current().parts.db.query(sql), /never changed/);
      }
    });

    test('has an audit that notices each way of being wrong', async () => {
      const account = await current().createUser({balances: {EUR: '100.00'}});
      const [filled, failed] = await Promise.all([
        quote(account),
        quote(account),
      ]).then(async ([one, other]) => [
        await confirm(account, one),
        await confirm(account, other),
      ]);
      const run =
        (sql, id = account.user.id) =>
        tx =>
          tx.query(sql, [id]);
      const setStatus = (status, {id}) =>
        run(`UPDATE orders SET status = '${status}' WHERE id = $1`, id);
      const lockWithoutHold = async tx => {
        await current().parts.ledger.post(
          tx,
          postingOf(account, 'EUR', {available: '-1', locked: '1'}),
        );
        await run('DELETE FROM holds WHERE user_id = $1')(tx);
      };
      for (const [spoil, problems] of [
        [setStatus('filled', failed), ['The filled order X has no posting']],
        [setStatus('failed', filled), ['The posting X has no filled order']],
        [lockWithoutHold, ['The locked EUR of X differs from its holds']],
        [
          run(`UPDATE deposits SET status = 'failed' WHERE user_id = $1`),
          ['The posting X has no completed deposit'],
        ],
        [
          run(
            `UPDATE balances SET available = 11 WHERE user_id = $1 AND asset = 'EUR'`,
          ),
          ['The EUR balance of X differs from its entries'],
        ],
        [
          run(`INSERT INTO entries (user_id, type, reference, account, asset, amount, created_at)
               VALUES ($1, 'buy', $1, 'house', 'XD', 1, now())`),
          ['The buy X has entries but no posting', 'XD sums to 1, not zero'],
        ],
      ]) {
        const found = await problemsAfter(spoil);
        assert.deepEqual(
          found.map(text => text.replace(/(\d)\.0+\b/, '$1')),
          problems,
        );
      }
    });

    test('keeps a moving average cost, which selling leaves and zero resets', async () => {
      const account = await current().createUser({balances: {EUR: '1000.00'}});
      const costs = async () => {
        const {averageCost, realisedProfit, feesPaid} = await balanceIn(
          account,
          'BTC',
        );
        return [averageCost, realisedProfit, feesPaid];
      };
      await trade(account);
      await holdPrices({'BTC-EUR': '80000'});
      await trade(account);
      assert.deepEqual(await costs(), ['70350', '0.00', '0.70']);
      await trade(account, {side: 'sell'});
      assert.deepEqual(await costs(), ['70350', '9.25', '1.10']);
      await trade(account, {side: 'sell'});
      assert.deepEqual(await costs(), [null, '18.50', '1.50']);
    });

    test('counts an order in pounds at the day’s rate', async () => {
      await current().api.post('/sandbox/rates', {GBP: '0.8'});
      await holdPrices({'BTC-GBP': '48000'});
      const account = await current().createUser({balances: {GBP: '100.00'}});
      const {totalGbp, totalEur} = await trade(account, {pair: 'BTC-GBP'});
      assert.deepEqual([totalGbp, totalEur], ['48.24', '60.30']);
      assert.equal((await balanceIn(account, 'BTC')).averageCost, '60300');
    });

    test('gives the same cost from a checkpoint as from the first entry', async () => {
      const account = await current().createUser({balances: {EUR: '9000.00'}});
      const {db} = current().parts;
      for (let nth = 0; nth < 14; nth++) {
        await holdPrices({'BTC-EUR': String(60_001 + nth * 777)});
        await trade(
          account,
          nth % 3 === 2 ? {side: 'sell', amount: '0.0007'} : {},
        );
        if (nth === 11) await balancesOf(account);
      }
      const carriedOn = await balanceIn(account, 'BTC');
      assert.ok(
        await db.one(
          'DELETE FROM cost_checkpoints WHERE user_id = $1 RETURNING user_id',
          [account.user.id],
        ),
      );
      assert.deepEqual(await balanceIn(account, 'BTC'), carriedOn);
    });

    test('moves exactly what filled orders say, and never below zero, whatever is traded at once', async () => {
      await holdPrices({
        'ETH-EUR': '2999.99',
        'BTC-GBP': '51234.56',
        'ADA-GBP': '0.453219',
      });
      await fc.assert(
        fc.asyncProperty(
          fc.array(anyTrade, {minLength: 4, maxLength: 12}),
          async trades => {
            const account = await current().createUser({balances: START});
            const offers = await Promise.all(
              trades.map(terms => quote(account, terms)),
            );
            const orders = await Promise.all(
              offers.map(offer => confirm(account, offer)),
            );

            const expected = {...START};
            const add = (asset, amount) => {
              expected[asset] = Decimal(expected[asset]).plus(amount);
            };
            for (const {status, pair, side, amount, total} of orders) {
              if (status !== 'filled') continue;
              const {asset, currency} = splitPair(pair);
              add(asset, side === 'buy' ? amount : negate(amount));
              add(currency, side === 'buy' ? negate(total) : total);
            }
            const balances = await balancesOf(account);
            for (const [symbol, amount] of Object.entries(expected)) {
              const {available} = balances.find(({asset}) => asset === symbol);
              assert.ok(
                Decimal(available).eq(amount),
                `${symbol} is ${available}`,
              );
              assert.ok(Decimal(available).gte(0));
            }
            assert.deepEqual(await current().ops.get('/ops/audit'), {
              ok: true,
              problems: [],
            });
          },
        ),
        {seed: 2027, numRuns: 12},
      );
    });
  });
