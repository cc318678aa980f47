import {isFiat, pairOf} from '@exchange/core/assets';
import {
  CANDLE_INTERVALS,
  CHART_RANGES,
  openTimeOf,
} from '@exchange/core/candles';
import {totalValue} from '@exchange/core/portfolio';

function timesIn({interval, count}, nowMs) {
  const {spanMs} = CANDLE_INTERVALS[interval];
  const firstMs = openTimeOf(nowMs, interval) - (count - 1) * spanMs;
  return Array.from({length: count}, (_, nth) => firstMs + nth * spanMs);
}

export function createValueHistory({db, clock, ledger, market, readPortfolio}) {
  /** What the account held at each time in `range`, at that time's prices, ending now. */
  return async function readValueHistory(user, range) {
    const {interval} = CHART_RANGES[range];
    const nowMs = clock.now();
    const timesMs = timesIn(CHART_RANGES[range], nowMs);
    const times = timesMs.map(timeMs => new Date(timeMs));
    const {currency, total, balances} = await readPortfolio(user);
    const pairs = balances
      .filter(({asset}) => !isFiat(asset))
      .map(({asset}) => pairOf(asset, 'EUR'));
    const closes = await market.closesAt({pairs, interval, times});
    const rates = await market.ratesAt(times);
    const holdings = await ledger.heldAt(db, user.id, timesMs);

    const points = holdings.map((held, nth) => ({
      time: times[nth],
      value: totalValue({
        balances: held.map(({asset, amount}) => ({
          asset,
          available: amount,
          locked: '0',
        })),
        eurPriceOf: asset => closes[pairOf(asset, 'EUR')][nth],
        gbpRate: rates[nth],
        currency,
      }),
    }));
    points.push({time: new Date(nowMs), value: total});
    return {currency, items: points.filter(({value}) => value !== null)};
  };
}
