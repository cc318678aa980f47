import {
  CANDLE_INTERVALS,
  CHART_RANGES,
  openTimeOf,
  rangeStartOf,
} from '@exchange/core/candles';
import {exactValue, gainOf} from '@exchange/core/gain';
import {Decimal, roundFiat} from '@exchange/core/money';
import {totalValue} from '@exchange/core/portfolio';

/** ALL starts just before the first movement, in the steps of the shortest range that reaches it. */
function timesIn(range, sinceMs, nowMs) {
  const isAll = range === 'ALL';
  const firstMs = Math.min(sinceMs ?? nowMs, nowMs);
  const reaches = name => rangeStartOf(name, nowMs) <= firstMs;
  const model = isAll ? Object.keys(CHART_RANGES).find(reaches) : range;
  const {interval, count} = CHART_RANGES[model ?? '1Y'];
  const {spanMs} = CANDLE_INTERVALS[interval];
  const startMs = isAll
    ? openTimeOf(firstMs, interval)
    : rangeStartOf(range, nowMs);
  const spans = (openTimeOf(nowMs, interval) - startMs) / spanMs + 1;
  const stride = Math.ceil(spans / count);
  const timesMs = Array.from(
    {length: Math.ceil(spans / stride)},
    (_, nth) => startMs + nth * stride * spanMs,
  );
  return {interval, timesMs};
}

export function createPerformance({clock, figuresOf, momentsOf}) {
  /** The user's own gain since the start of `range`. */
  async function readGain({id, displayCurrency: currency}, range) {
    const figures = await figuresOf(id);
    const {interval, timesMs} = timesIn(range, figures.sinceMs, clock.now());
    const [start, now] = await momentsOf(id, figures, {
      interval,
      timesMs: timesMs.slice(0, 1),
    });
    const growthOf = total =>
      Decimal(now.totals[currency][total])
        .minus(start.totals[currency][total])
        .toFixed();
    const basis = {
      held: now.held,
      startValue: exactValue({...start, currency}).value,
      paidIn: growthOf('paidIn'),
      paidOut: growthOf('paidOut'),
    };
    const {value, incomplete} = exactValue({...now, currency});
    return {
      currency,
      from: new Date(start.timeMs),
      ...gainOf(value, basis),
      startValue: roundFiat(basis.startValue),
      paidIn: roundFiat(basis.paidIn),
      paidOut: roundFiat(basis.paidOut),
      fees: roundFiat(growthOf('fees')),
      incomplete,
      basis,
    };
  }

  /** What the account held at each time in `range`, at that time's prices, ending now. */
  async function readHistory({id, displayCurrency: currency}, range) {
    const figures = await figuresOf(id);
    const times = timesIn(range, figures.sinceMs, clock.now());
    const points = (await momentsOf(id, figures, times)).map(moment => {
      const {paidIn, paidOut} = moment.totals[currency];
      return {
        time: new Date(moment.timeMs),
        value: totalValue({...moment, currency}),
        paidIn: roundFiat(Decimal(paidIn).minus(paidOut)),
      };
    });
    return {currency, items: points.filter(({value}) => value !== null)};
  }

  return {readGain, readHistory};
}
