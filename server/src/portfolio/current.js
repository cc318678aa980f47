import {pairOf} from '@exchange/core/assets';
import {valuePortfolio} from '@exchange/core/portfolio';
import {balanceOf} from '../ledger/balanceRows.js';

export async function readBalances(source, userId) {
  const rows = await source.query(
    'SELECT * FROM balances WHERE user_id = $1 ORDER BY asset',
    [userId],
  );
  return rows.map(balanceOf);
}

/** The user's balances at the latest prices, in their display currency. */
export async function readPortfolio(
  {db, market},
  {id, displayCurrency: currency},
) {
  const valued = valuePortfolio({
    balances: await readBalances(db, id),
    eurPriceOf: asset => market.lastPrice(pairOf(asset, 'EUR')),
    gbpRate: market.rate()?.GBP,
    currency,
  });
  return {currency, ...valued};
}
