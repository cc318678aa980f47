import {pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';

/** What coins are worth now as `{EUR, GBP}`, unrounded; undefined for cash, or without a price. */
export function worthNow(market, {asset, amount}) {
  const price = market.lastPrice(pairOf(asset, 'EUR'));
  if (!price) return undefined;
  const euros = Decimal(amount).times(price);
  const rate = market.rate();
  return {EUR: euros.toFixed(), GBP: rate && euros.times(rate.GBP).toFixed()};
}
