import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {DAY_MS} from '@exchange/core/durations';
import {v7 as newId} from 'uuid';
import {lockUser} from '../../src/accounts/users.js';
import {holdings, quote, times} from './support.js';

const outcomeOf = placing =>
  placing.then(
    ({order, isNew}) => (isNew ? order.status : 'repeat'),
    ({code}) => code,
  );

// Calls made in one go are sure to share a batch, which requests over HTTP are not.
export const describeBatches = current =>
  describe('requests that share a database call', () => {
    const withCash = EUR => current().createUser({balances: {EUR}});
    const confirmations = () => current().parts.trading.confirmations;

    test('each get their own sign-in', async () => {
      const {parts, api} = current();
      const [first, gone, second] = await times(3, () => withCash('1'));
      await api.post('/auth/logout', {refreshToken: gone.refreshToken});
      const signIns = await Promise.all(
        [second, gone, first, second].map(({accessToken}) =>
          parts.accounts.verifyToken(accessToken),
        ),
      );
      assert.deepEqual(
        signIns.map(signIn => signIn?.userId),
        [second.user.id, undefined, first.user.id, second.user.id],
      );
    });

    test('each have their own funds checked', async () => {
      const quotes = current().parts.trading.quotes;
      const accounts = await Promise.all(
        ['60.29', '60.30', '0', '99'].map(withCash),
      );
      const request = {
        pair: 'BTC-EUR',
        side: 'buy',
        amount: '0.001',
        payMethod: 'balance',
      };
      const results = await Promise.allSettled(
        accounts.map(({user}) => quotes.create(user, request)),
      );
      assert.deepEqual(
        results.map(({value, reason}) => value?.total ?? reason.code),
        ['insufficient_balance', '60.30', 'insufficient_balance', '60.30'],
      );
    });

    test('end as they would have one after another', async () => {
      const [buyer, frozen, other] = await times(3, () => withCash('100.00'));
      const [first, second, blocked, late, unrelated] = await Promise.all(
        [buyer, buyer, frozen, other, other].map(async account => [
          await quote(account),
          account.user,
        ]),
      );
      await current().ops.post(`/ops/users/${frozen.user.id}/freeze`, {
        frozen: true,
      });
      late[0].expiresAt = new Date(0).toISOString();

      const {confirm: place} = confirmations();
      assert.deepEqual(
        await Promise.all(
          [first, first, second, blocked, late, unrelated].map(order =>
            outcomeOf(place(...order)),
          ),
        ),
        [
          'filled',
          'repeat',
          'failed',
          'account_frozen',
          'quote_expired',
          'filled',
        ],
      );
      assert.deepEqual(
        await Promise.all([buyer, frozen, other].map(holdings)),
        [
          {EUR: '39.70', BTC: '0.001'},
          {EUR: '100.00'},
          {EUR: '39.70', BTC: '0.001'},
        ],
      );
    });

    test(
      'do not wait for another user who is busy',
      {skip: !process.env.TEST_DATABASE_URL && 'PGlite has one connection'},
      async () => {
        const [busy, free] = await times(2, () => withCash('100.00'));
        const offers = [await quote(busy), await quote(free)];
        const {confirm: place} = confirmations();
        let waiting;
        await current().parts.db.transaction(async tx => {
          await lockUser(tx, busy.user.id);
          waiting = outcomeOf(place(offers[0], busy.user));
          assert.equal(await outcomeOf(place(offers[1], free.user)), 'filled');
          assert.deepEqual(await holdings(busy), {EUR: '100.00'});
        });
        assert.equal(await waiting, 'filled');
      },
    );

    test('leave a refused quote on record for a day', async () => {
      const {db, clock} = current().parts;
      const {user} = await withCash('1');
      const [old, recent] = [1.01, 0.99].map(days =>
        newId({msecs: Math.round(clock.now() - days * DAY_MS)}),
      );
      await db.query('INSERT INTO expired_quotes VALUES ($1, $2), ($1, $3)', [
        user.id,
        old,
        recent,
      ]);
      await confirmations().forgetExpired();
      assert.deepEqual(
        await db.query('SELECT id FROM expired_quotes WHERE user_id = $1', [
          user.id,
        ]),
        [{id: recent}],
      );
    });
  });
