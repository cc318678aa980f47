import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {CHART_RANGES} from '@exchange/core/candles';
import {DAY_MS, MINUTE_MS} from '@exchange/core/durations';
import {Decimal, sum} from '@exchange/core/money';
import {percentChange} from '@exchange/core/tickers';

const PAIR = 'ETH-GBP';

const summaryOf = candles => ({
  open: candles[0].open,
  high: Decimal.max(...candles.map(({high}) => high)).toFixed(),
  low: Decimal.min(...candles.map(({low}) => low)).toFixed(),
  close: candles.at(-1).close,
  volume: sum(candles.map(({volume}) => volume)).toFixed(),
});

export const describeCharts = current =>
  describe('a new sandbox’s charts', () => {
    let market;
    beforeEach(async () => {
      market = current();
      // Early in a minute, so that no candle opens between two readings.
      await market.set({mode: 'held'});
      await market.jump(MINUTE_MS - (market.now() % MINUTE_MS));
      await market.set({mode: 'silent'});
    });
    const chartOf = range =>
      market.candles(
        PAIR,
        CHART_RANGES[range].interval,
        CHART_RANGES[range].count,
      );

    test('start where the 24-hour figures and the statistics do', async () => {
      const {last, open24h, high24h, low24h, volume24h} =
        await market.ticker(PAIR);
      const day = await chartOf('1D');
      assert.deepEqual(summaryOf(day), {
        open: open24h,
        high: high24h,
        low: low24h,
        close: last,
        volume: volume24h,
      });

      const {items} = await market.visitor.get('/statistics?currency=GBP');
      const [hour, week, year] = [
        await market.candles(PAIR, '1m', 61),
        await chartOf('1W'),
        await chartOf('1Y'),
      ].map(summaryOf);
      assert.deepEqual(
        items.find(({pair}) => pair === PAIR),
        {
          pair: PAIR,
          open1h: hour.open,
          open7d: week.open,
          open1y: year.open,
          change1hPct: percentChange(hour.open, last),
          change7dPct: percentChange(week.open, last),
          change1yPct: percentChange(year.open, last),
          high1y: year.high,
          low1y: year.low,
          cashVolume24h: sum(
            day.map(({volume, close}) => Decimal(volume).times(close)),
          ).toFixed(2, Decimal.ROUND_HALF_UP),
        },
      );
    });

    test('page back through a day of minutes, missing none', async () => {
      let minutes = await market.candles(PAIR, '1m');
      while (minutes.length < 1440) {
        const older = await market.candles(
          PAIR,
          '1m',
          400,
          minutes[0].openTime,
        );
        assert.ok(older.length > 0);
        minutes = [...older, ...minutes];
      }
      const times = minutes.map(({openTime}) => Date.parse(openTime));
      assert.deepEqual(
        [...new Set(times.slice(1).map((time, n) => time - times[n]))],
        [MINUTE_MS],
      );
      assert.deepEqual(
        await market.candles(PAIR, '1w', 1, '1000-01-01T00:00:00Z'),
        [],
      );
      assert.equal(
        (await market.candles(PAIR, '1w', 1, '9999-12-31T23:59:59Z')).length,
        1,
      );
    });

    test('have a year of weeks, each made of the days from its Monday', async () => {
      const weeks = await market.candles(PAIR, '1w', 53);
      assert.equal(weeks.length, 53);
      assert.ok(
        weeks.every(({openTime}) => new Date(openTime).getUTCDay() === 1),
      );
      const [week, next] = weeks.slice(10);
      const days = await market.candles(PAIR, '1d', 7, next.openTime);
      assert.deepEqual(summaryOf([week]), summaryOf(days));
      const midweek = new Date(
        Date.parse(week.openTime) + DAY_MS,
      ).toISOString();
      for (const before of [midweek, next.openTime]) {
        assert.deepEqual(await market.candles(PAIR, '1w', 1, before), [week]);
      }
    });
  });
