import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {Decimal} from '@exchange/core/money';
import fc from 'fast-check';
import {confirm, holdings, quote, refused, times, trade} from './support.js';

const forCash = fiatAmount => ({amount: undefined, fiatAmount});

export const describeHouse = (current, holdPrices) =>
  describe('the house', () => {
    const ops = () => current().ops;
    const withCash = EUR => current().createUser({balances: {EUR}});
    const positionIn = async symbol =>
      (await ops().get('/ops/position')).items.find(
        ({asset}) => asset === symbol,
      );

    /** Hedges a position away, so that a test starts from zero. */
    async function flatten(asset) {
      const {position} = await positionIn(asset);
      if (Decimal(position).isZero()) return;
      await ops().post('/ops/hedges', {
        asset,
        side: position.startsWith('-') ? 'buy' : 'sell',
        amount: position.replace('-', ''),
        totalEur: '1',
        reference: randomUUID(),
      });
    }

    async function limit(t, asset, limits) {
      const {maxPosition} = await positionIn(asset);
      t.after(() => ops().post(`/ops/assets/${asset}`, {maxPosition}));
      await flatten(asset);
      await ops().post(`/ops/assets/${asset}`, limits);
    }

    test('does not honour a quote that the market has left, then or later', async () => {
      const account = await withCash('100000.00');
      const offers = [
        await quote(account, forCash('100000')),
        await quote(account, {...forCash('100'), payMethod: 'card'}),
      ];
      for (const price of ['66000', '60000']) {
        await holdPrices({'BTC-EUR': price});
        for (const offer of offers)
          await refused(confirm(account, offer), 409, 'quote_expired');
      }
      assert.deepEqual(await holdings(account), {EUR: '100000.00'});
    });

    test('honours a quote up to 0.5% either way', async () => {
      const account = await withCash('1000.00');
      const outcomes = [];
      for (const price of ['60300', '59700', '60300.01', '59699.99']) {
        await holdPrices({'BTC-EUR': '60000'});
        const offer = await quote(account);
        await holdPrices({'BTC-EUR': price});
        outcomes.push((await confirm(account, offer).catch(e => e)).status);
      }
      assert.deepEqual(outcomes, ['filled', 'filled', 409, 409]);
    });

    test('loses nothing to any quotes that are confirmed at one instant', async () => {
      const anyQuote = fc.record({
        price: fc.integer({min: 59_400, max: 60_600}).map(String),
        side: fc.constantFrom('buy', 'sell'),
        amount: fc
          .integer({min: 17_000, max: 50_000_000})
          .map(satoshis => Decimal(satoshis).shiftedBy(-8).toFixed()),
      });
      let fills = 0;
      const makesNoMoney = async quotes => {
        const balances = {EUR: '1000000.00', BTC: '10'};
        const account = await current().createUser({balances});
        const offers = [];
        for (const {price, ...terms} of quotes) {
          await holdPrices({'BTC-EUR': price});
          offers.push(await quote(account, terms));
        }
        await holdPrices({'BTC-EUR': '60000'});
        const results = await Promise.allSettled(
          offers.map(offer => confirm(account, offer)),
        );
        fills += results.filter(({value}) => value).length;
        const worth = ({EUR, BTC}) => Decimal(BTC).times(60_000).plus(EUR);
        assert.ok(worth(await holdings(account)).lte(worth(balances)));
      };
      await fc.assert(
        fc.asyncProperty(
          fc.array(anyQuote, {minLength: 2, maxLength: 6}),
          makesNoMoney,
        ),
        {seed: 13, numRuns: 12},
      );
      assert.ok(fills >= 10);
    });

    test('refuses an order far beyond a thin coin’s market', async () => {
      const account = await withCash('1000000.00');
      const buy = sum => trade(account, {pair: 'ECA-EUR', ...forCash(sum)});
      await flatten('ECA');
      await refused(buy('1000000'), 422, 'above_maximum');
      for (let nth = 0; nth < 5; nth++) await buy('10000');
      await refused(buy('10000'), 422, 'house_limit');
      assert.equal((await positionIn('ECA')).valueEur, '-49751.24');
    });

    test('at its limit still takes what reduces the position, and small balances', async t => {
      await holdPrices({'LTC-EUR': '100'});
      await limit(t, 'LTC', {maxPosition: '1000'});
      const seller = await current().createUser({balances: {LTC: '20.05'}});
      const sell = amount => ({pair: 'LTC-EUR', side: 'sell', amount});
      const [first, second] = await times(2, () => quote(seller, sell('10')));
      await confirm(seller, first);
      await refused(confirm(seller, second), 422, 'house_limit');
      await refused(quote(seller, sell('1')), 422, 'house_limit');

      await ops().post('/ops/assets/LTC', {maxPosition: '100'});
      await trade(seller, {pair: 'LTC-EUR', amount: '1'});
      const saver = await current().createUser({balances: {LTC: '0.05'}});
      await saver.api.post('/sweeps', {assets: ['LTC'], currency: 'EUR'});
      assert.equal((await positionIn('LTC')).position, '9.05');
    });

    test('turns a paid order that its limit blocks into cash', async t => {
      await holdPrices({'LTC-EUR': '100'});
      await limit(t, 'LTC', {maxPosition: '150'});
      const account = await withCash('200.00');
      const terms = {pair: 'LTC-EUR', amount: '1'};
      const {id} = await trade(account, {...terms, payMethod: 'skrill'});
      await trade(account, terms);
      await current().api.post('/sandbox/payments', {
        reference: id,
        outcome: 'paid',
      });
      assert.equal((await account.api.get(`/orders/${id}`)).status, 'failed');
      assert.deepEqual(await holdings(account), {EUR: '202.50', LTC: '1'});
    });

    test('counts pounds as a position, and a hedge once', async () => {
      await current().api.post('/sandbox/rates', {GBP: '0.8'});
      await holdPrices({'BCH-EUR': '500', 'BCH-GBP': '400'});
      await flatten('BCH');
      await flatten('GBP');
      const before = await positionIn('BCH');
      const account = await current().createUser({balances: {GBP: '900.00'}});
      await trade(account, {pair: 'BCH-GBP', amount: '2'});
      const {position, valueEur} = await positionIn('GBP');
      assert.deepEqual([position, valueEur], ['804.00', '1005.00']);

      const hedge = {asset: 'BCH', side: 'buy', amount: '2', totalEur: '990'};
      const reference = randomUUID();
      const record = () =>
        ops().post('/ops/hedges', {...hedge, amount: '2.0', reference});
      for (const {amount, totalEur} of await times(3, record))
        assert.deepEqual([amount, totalEur], ['2', '990.00']);
      await refused(
        ops().post('/ops/hedges', {...hedge, amount: '3', reference}),
        409,
        'idempotency_conflict',
      );
      const after = await positionIn('BCH');
      const rise = field =>
        Decimal(after[field]).minus(before[field]).toFixed();
      assert.deepEqual(
        [after.position, rise('resultEur'), rise('feesEur')],
        ['0', '10', '5'],
      );
    });

    test('feeds every fill once to a reader that follows while others trade', async () => {
      const seen = [];
      let cursor = '0';
      async function readOn() {
        const page = await ops().get(`/ops/fills?limit=7&cursor=${cursor}`);
        seen.push(...page.items.map(({id}) => id));
        cursor = page.nextCursor;
        return page.items.length > 0;
      }
      while (await readOn());
      seen.length = 0;

      const accounts = await times(5, () => withCash('1000.00'));
      let isTrading = true;
      const trading = times(40, (_, nth) => trade(accounts[nth % 5])).finally(
        () => (isTrading = false),
      );
      while (isTrading) await readOn();
      while (await readOn());
      assert.deepEqual(seen.sort(), (await trading).map(({id}) => id).sort());
    });
  });
