import {pairOf} from '@exchange/core/assets';
import {worthOf} from '@exchange/core/portfolio';

/** What `{asset, amount}` of coins or cash is worth now, as core's `worthOf` gives it. */
export const worthNow = (market, holding) =>
  worthOf(
    holding,
    asset => market.lastPrice(pairOf(asset, 'EUR')),
    market.rate()?.GBP,
  );
