import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {inflateSync} from 'node:zlib';
import {Decimal, roundPrice} from '@exchange/core/money';
import {
  depositBitcoin,
  holdPrices,
  holdRate,
  jump,
  server,
  trade,
} from '../portfolio/support.js';
import {bytesOf, convert, nextYear, rowsOf} from './support.js';

/** At the price that makes `pounds` the total, so that the fee changes no gain. */
async function tradeFor(account, [asset, side, amount, pounds]) {
  const withFee = Decimal(amount).times(side === 'buy' ? '1.005' : '0.995');
  const price = Decimal(pounds).div(withFee);
  const pair = `${asset}-GBP`;
  await holdPrices({
    [pair]: roundPrice(price),
    [`${asset}-EUR`]: roundPrice(price.div('0.8')),
  });
  await trade(account, {pair, side, amount});
}

// The Cryptoassets Manual's CRYPTO22251 in BTC, 22252 in XRP, 22253 in ADA and 22255 in LTC.
// prettier-ignore
const HMRC_TRADES = {
  '01-10': [['BTC', 'buy', '100', 1000], ['XRP', 'buy', '5000', 500], ['ADA', 'buy', '2000', 1000], ['LTC', 'buy', '14000', 200_000]],
  '03-31': [['ADA', 'sell', '1000', 400], ['BTC', 'buy', '50', 125_000]],
  '04-20': [['ADA', 'sell', '500', 150]],
  '04-21': [['ADA', 'buy', '700', 175]],
  '04-28': [['ADA', 'buy', '500', 100]],
  '05-01': [['ADA', 'buy', '500', 150], ['XRP', 'sell', '1000', 800], ['XRP', 'buy', '1600', 1000], ['XRP', 'sell', '500', 600]],
  '08-30': [['BTC', 'sell', '50', 300_000], ['LTC', 'sell', '4000', 160_000]],
  '09-11': [['LTC', 'buy', '500', 17_500]],
};

/** The words on a PDF's pages, which PDFKit writes as hexadecimal in compressed streams. */
function wordsIn(pdf) {
  const streams = pdf
    .toString('latin1')
    .matchAll(/\nstream\n(.*?)\nendstream/gs);
  return [...streams]
    .flatMap(([, data]) => [
      ...String(inflateSync(Buffer.from(data, 'latin1'))).matchAll(/<(\w+)>/g),
    ])
    .map(([, hex]) => Buffer.from(hex, 'hex').toString('latin1'))
    .join('');
}

const gainsOf = ({disposals}) =>
  disposals.map(({asset, gain, matches}) =>
    [asset, gain, ...matches.map(({rule}) => rule)].join(' '),
  );

export const describeTax = () =>
  describe('the tax report', () => {
    test('gives HMRC’s worked examples, as JSON, CSV and PDF', async () => {
      await holdRate('0.8');
      const account = await server.createUser({
        country: 'GB',
        balances: {GBP: '400000.00'},
      });
      const year = nextYear();
      for (const [day, trades] of Object.entries(HMRC_TRADES)) {
        await jump(account, {to: `${year}-${day}T12:00:00Z`});
        for (const each of trades) await tradeFor(account, each);
      }

      const earlier = await account.api.get(`/tax-report?year=${year - 1}`);
      assert.deepEqual(gainsOf(earlier), ['ADA 165.00 thirtyDays thirtyDays']);
      const report = await account.api.get('/tax-report');
      assert.deepEqual([report.year, report.currentYear], [year, year]);
      assert.deepEqual(gainsOf(report), [
        'ADA 20.00 thirtyDays thirtyDays',
        'XRP 462.50 sameDay',
        'BTC 258000.00 pool',
        'LTC 92500.00 thirtyDays pool',
      ]);
      assert.deepEqual(
        [report.method, report.currency, report.from, report.net],
        ['uk', 'GBP', `${year}-04-06T00:00:00.000+01:00`, '350982.50'],
      );
      assert.deepEqual(
        report.disposals.map(({isProvisional}) => isProvisional),
        [false, false, true, true],
      );

      const latest = await account.api.get(`/tax-report?year=${year}&latest=1`);
      assert.deepEqual(latest, {
        ...report,
        disposals: report.disposals.slice(-1),
      });

      const rows = await rowsOf(account, `/tax-report.csv?year=${year}`);
      assert.deepEqual(
        rows.map(({gain}) => gain),
        report.disposals.map(({gain}) => gain),
      );
      assert.equal(
        rows[3].matched_with,
        `30 days: 500 for 17500.00 on ${year}-09-11; Pool: 3500 for 50000.00`,
      );

      const words = wordsIn(
        await bytesOf(account, `/tax-report.pdf?year=${year}`),
      );
      for (const wanted of [
        account.user.email,
        'Net gain£350,982.50',
        'Pool: 3,500 LTC£50,000.00',
        'not tax advice',
      ]) {
        assert.ok(words.includes(wanted), wanted);
      }
    });

    test('counts a deposit’s cost once it is entered, and what a quote foretold', async () => {
      await holdPrices({'BTC-EUR': '50000', 'ETH-EUR': '2000'});
      const account = await server.createUser();
      const {api} = account;
      const year = nextYear() - 1;
      const deposit = await depositBitcoin(account, '1');
      const sale = {from: 'BTC', to: 'ETH', amount: '0.1'};
      const preview = async () =>
        api.post('/tax-preview', {
          quoteToken: (await api.post('/quotes', sale)).token,
        });
      const uncosted = await preview();
      assert.deepEqual([uncosted.gain, uncosted.needsCost], ['4975.00', true]);

      await convert(account, sale);
      const report = () =>
        api.get(`/tax-report?year=${year}&timeZone=Europe/Berlin`);
      assert.deepEqual(
        (await report()).depositsWithoutCost.map(({reference}) => reference),
        [deposit.id],
      );
      await api.patch(`/deposits/${deposit.id}`, {
        cost: '20000',
        currency: 'EUR',
        acquiredAt: `${year}-01-15`,
      });
      assert.deepEqual(await preview(), {
        method: 'fifo',
        currency: 'EUR',
        gain: '2975.00',
        gainHeldOverAYear: '0.00',
        nextOverAYear: {day: `${year + 1}-01-16`, amount: '0.9'},
        isProvisional: false,
        needsCost: false,
      });
      const {net, netHeldOverAYear, depositsWithoutCost} = await report();
      assert.deepEqual(
        [net, netHeldOverAYear, depositsWithoutCost],
        ['2975.00', '0.00', []],
      );
    });

    test('refuses an unknown zone and a buy’s quote, and answers for a sale that has since filled', async () => {
      const {api} = await server.createUser({
        balances: {BTC: '0.01', EUR: '50.00'},
      });
      await assert.rejects(api.get('/tax-report.pdf?year=2027&timeZone=Mars'), {
        status: 400,
        message: /"field":"timeZone"/,
      });
      const quoteFor = async request => ({
        quoteToken: (await api.post('/quotes', {pair: 'BTC-EUR', ...request}))
          .token,
      });
      const buy = await quoteFor({
        pair: 'ETH-EUR',
        side: 'buy',
        fiatAmount: '50',
      });
      await assert.rejects(api.post('/tax-preview', buy), {status: 400});
      const sale = await quoteFor({side: 'sell', amount: '0.01'});
      await api.post('/orders', sale);
      assert.equal((await api.post('/tax-preview', sale)).gain, '497.50');
    });
  });
