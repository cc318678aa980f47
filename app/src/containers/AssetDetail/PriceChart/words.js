import {assetOf, splitPair} from '@exchange/core/assets';
import {DAY_MS} from '@exchange/core/durations';
import {formatPercent, formatPrice, formatVolume} from '@exchange/core/format';
import {sum} from '@exchange/core/money';
import {percentChange} from '@exchange/core/tickers';
import {
  formatDate,
  formatDay,
  formatDayTime,
  formatMoment,
  formatWholeDay,
} from '../../../utils/dates';

/** When a bar opened. One of several days names the last as well. */
export function timeOf(time, barMs) {
  if (barMs < DAY_MS) return formatMoment(time);
  if (barMs === DAY_MS) return formatWholeDay(time);
  return `${formatDay(time)} – ${formatDate(time + barMs - DAY_MS)}`;
}

export const shortTimeOf = (time, barMs) =>
  barMs < DAY_MS ? formatDayTime(time) : formatDay(time);

/** A bar's figures, each with its name. */
export function figuresOf({open, high, low, close, volumes}, pair) {
  const {asset, currency} = splitPair(pair);
  return {
    Open: formatPrice(open, currency),
    High: formatPrice(high, currency),
    Low: formatPrice(low, currency),
    Close: formatPrice(close, currency),
    Volume: volumes.length > 0 ? formatVolume(sum(volumes), asset) : '–',
  };
}

export const describeBar = (bar, barMs, pair) =>
  `${timeOf(bar.time, barMs)}: ${Object.entries(figuresOf(bar, pair))
    .map(figure => figure.join(' '))
    .join(', ')}`;

/** The chart in a sentence, from its whole range as one candle. */
export function summaryOf(whole, pair, range) {
  const {Open, High, Low, Close} = figuresOf(whole, pair);
  const change = formatPercent(percentChange(whole.open, whole.close));
  const {name} = assetOf(splitPair(pair).asset);
  return `${name} price chart, ${range}: from ${Open} to ${Close}, ${change}. High ${High}, low ${Low}.`;
}

const NOUNS = {buy: ['buy', 'buys'], sell: ['sale', 'sales']};

/** "3 buys", for trades of one side. */
export const countOf = trades =>
  `${trades.length} ${NOUNS[trades[0].side][Number(trades.length > 1)]}`;

/** "Bought 0.005 BTC at €60,410.00", or the count of several. */
export function describeTrades(trades, asset, print) {
  const [{side, amount, price, currency}] = trades;
  if (trades.length > 1) return countOf(trades);
  const verb = side === 'buy' ? 'Bought' : 'Sold';
  return `${verb} ${print.amount(amount, asset)} at ${formatPrice(price, currency)}`;
}
