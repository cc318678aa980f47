import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@exchange/core/durations';
import {GAIN_RANGES} from '@exchange/core/gain';
import {Decimal} from '@exchange/core/money';
import fc from 'fast-check';
import {
  depositBitcoin,
  depositCash,
  holdPrices,
  jump,
  performanceOf,
  server,
  trade,
} from './support.js';

const historyOf = async ({api}, range) =>
  (await api.get(`/portfolio/history?range=${range}`)).items;

/** Goes to so many minutes past the next midnight. */
function jumpToTomorrow(account, minutes) {
  const days = Math.floor(server.parts.clock.now() / DAY_MS) + 1;
  return jump(account, {to: new Date(days * DAY_MS + minutes * MINUTE_MS)});
}

const STEPS = fc.array(
  fc.record({
    price: fc.integer({min: 40_000, max: 80_000}).map(String),
    action: fc.constantFrom('buy', 'sell', 'cash', 'coins'),
    sum: fc.integer({min: 20, max: 500}),
  }),
  {minLength: 6, maxLength: 8},
);

async function act(account, steps) {
  for (const {price, action, sum} of steps) {
    await holdPrices({'BTC-EUR': price});
    if (action === 'cash') await depositCash(account, String(sum));
    else if (action === 'coins') await depositBitcoin(account, `0.0${sum}`);
    else await trade(account, {side: action, fiatAmount: String(sum)});
  }
}

/** All that is read from stored figures, less the time of reading. */
const everythingOf = account =>
  Promise.all([
    account.api.get('/portfolio'),
    ...GAIN_RANGES.map(range => performanceOf(account, range)),
    ...GAIN_RANGES.map(async range =>
      (await historyOf(account, range)).slice(0, -1),
    ),
  ]);

async function forgetFigures({user}) {
  for (const table of ['cost_checkpoints', 'running_totals'])
    assert.ok(
      await server.parts.db.one(
        `DELETE FROM ${table} WHERE user_id = $1 RETURNING user_id`,
        [user.id],
      ),
    );
}

export const describeGainOverTime = () =>
  describe('over time', () => {
    test('the gains of adjoining ranges add up, and stored figures equal a rebuild', async () => {
      const holds = async (displayCurrency, firstDay, secondDay) => {
        const account = await server.createUser({
          balances: {EUR: '10000', BTC: '1'},
        });
        await account.api.patch('/me', {displayCurrency});
        await act(account, firstDay);
        await jumpToTomorrow(account, 5);
        const before = await performanceOf(account, 'ALL');
        await act(account, [...secondDay, ...firstDay]);
        await jumpToTomorrow(account, 5);

        const day = await performanceOf(account, '1D');
        const all = await performanceOf(account, 'ALL');
        for (const figure of ['gain', 'paidIn', 'fees']) {
          const gap = Decimal(before[figure])
            .plus(day[figure])
            .minus(all[figure]);
          // Each of the three is rounded to a cent.
          assert.ok(gap.abs().lte('0.01'), `${figure} is out by ${gap}`);
        }

        await act(account, secondDay.slice(0, 2));
        const carriedOn = await everythingOf(account);
        await forgetFigures(account);
        assert.deepEqual(await everythingOf(account), carriedOn);
      };
      await fc.assert(
        fc.asyncProperty(fc.constantFrom('EUR', 'GBP'), STEPS, STEPS, holds),
        {seed: 20270110, numRuns: 2, endOnFailure: true},
      );
    });

    test('the chart shows what was held and paid in at each time, from the first deposit for ALL', async () => {
      const account = await server.createUser({balances: {BTC: '0.01'}});
      const stagesOf = points => [
        ...new Set(points.map(({value, paidIn}) => `${value} of ${paidIn}`)),
      ];
      await jump(account, {advanceMs: 2 * DAY_MS});
      await holdPrices({'BTC-EUR': '66000'});
      await depositCash(account, '100');
      await jump(account, {advanceMs: 2 * DAY_MS});
      const stages = ['0.00 of 0.00', '600.00 of 600.00', '760.00 of 700.00'];
      assert.deepEqual(stagesOf(await historyOf(account, '1W')), stages);
      assert.deepEqual(stagesOf(await historyOf(account, '1D')), [stages[2]]);

      for (const advanceMs of [0, 1000 * DAY_MS]) {
        await jump(account, {advanceMs});
        const all = await historyOf(account, 'ALL');
        assert.ok(all.length > 90 && all.length <= 366, `${all.length} points`);
        assert.equal(all[0].value, '0.00');
        assert.equal(stagesOf(all).at(-1), stages[2]);
        assert.notEqual(all[1].value, '0.00');
        assert.equal((await performanceOf(account)).gain, '60.00');
      }
      assert.equal((await performanceOf(account, '1Y')).gain, '0.00');
    });
  });
