import {isFiat, pairOf} from '@exchange/core/assets';
import {openTimeOf} from '@exchange/core/candles';
import {applyFlow} from '@exchange/core/gain';
import {Decimal} from '@exchange/core/money';
import {worthOf} from '@exchange/core/portfolio';

const eurPairsOf = held => [
  ...new Set(
    held
      .filter(({asset}) => !isFiat(asset))
      .map(({asset}) => pairOf(asset, 'EUR')),
  ),
];

/**
 * An account at moments in time: `{timeMs, held, eurPriceOf, gbpRate, totals}`. A coin that
 * had no price yet counts at the first that it got, so that getting one is no gain.
 */
export function createMoments({db, clock, ledger, market, totalsAt}) {
  async function firstPrice(pair, interval, timeMs) {
    const time = openTimeOf(timeMs, interval);
    const open = await market.openFrom({pair, interval, time});
    return open ?? market.lastPrice(pair);
  }

  async function valuedLate(movement) {
    const [pair] = eurPairsOf([movement]);
    const price = pair && (await firstPrice(pair, '1d', movement.timeMs));
    const [rate] = await market.ratesAt([movement.timeMs]);
    return {...movement, value: worthOf(movement, () => price, rate)};
  }

  async function closesAt(pairs, interval, timesMs) {
    const closes = await market.closesAt({pairs, interval, times: timesMs});
    for (const pair of pairs.filter(each => closes[each][0] === null)) {
      const first = await firstPrice(pair, interval, timesMs[0]);
      closes[pair] = closes[pair].map(close => close ?? first);
    }
    return closes;
  }

  async function past(userId, figures, {interval, timesMs}) {
    const held = await ledger.heldAt(db, userId, timesMs);
    const closes = await closesAt(eurPairsOf(held.flat()), interval, timesMs);
    const rates = await market.ratesAt(timesMs);
    const totals = await totalsAt(userId, figures, timesMs);
    return timesMs.map((timeMs, nth) => ({
      timeMs,
      held: held[nth],
      eurPriceOf: asset => closes[pairOf(asset, 'EUR')][nth],
      gbpRate: rates[nth],
      totals: totals[nth],
    }));
  }

  // The amounts are the fold's own, so no deposit is in one figure and missing from the other.
  const present = ({held, totals}) => ({
    timeMs: clock.now(),
    held: Object.entries(held)
      .filter(([, amount]) => Decimal(amount).gt(0))
      .map(([asset, amount]) => ({asset, amount})),
    eurPriceOf: asset => market.lastPrice(pairOf(asset, 'EUR')),
    gbpRate: market.rate()?.GBP,
    totals,
  });

  /** One for each of `timesMs`, and last the present. */
  return async function momentsOf(userId, figures, times) {
    const late = [];
    for (const movement of figures.unvalued)
      late.push(await valuedLate(movement));
    const withLate = (moment, counted) => ({
      ...moment,
      totals: counted.reduce(applyFlow, moment.totals),
    });
    const earlier = (await past(userId, figures, times)).map(moment =>
      withLate(
        moment,
        late.filter(({timeMs}) => timeMs < moment.timeMs),
      ),
    );
    return [...earlier, withLate(present(figures), late)];
  };
}
