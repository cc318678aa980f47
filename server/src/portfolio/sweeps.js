import {assetOf, isFiat, pairOf} from '@exchange/core/assets';
import {MIN_ORDER_TOTAL} from '@exchange/core/limits';
import {Decimal, roundFiat, sum} from '@exchange/core/money';
import {priceTrade} from '@exchange/core/pricing';
import {v7 as newId} from 'uuid';
import {assertMayTrade, lockUser} from '../accounts/users.js';
import {ApiError} from '../platform/errors.js';
import {idempotencyKeys} from '../platform/idempotency.js';
import {inEuros} from '../trading/inEuros.js';
import {tradePosting} from '../trading/tradePosting.js';
import {readBalances} from './current.js';

const keys = idempotencyKeys({
  subject: 'conversion',
  movesMoney: true,
  fingerprintOf: ({assets, currency}) =>
    [currency, ...assets.toSorted()].join(),
});

const isTooSmallToSell = ({asset, amount, total}) =>
  Decimal(total).lt(MIN_ORDER_TOTAL) ||
  Decimal(amount).lt(assetOf(asset).minOrder);

function saleOf({asset, available}, currency, price) {
  const {amount, fee, total} = priceTrade({
    pair: pairOf(asset, currency),
    side: 'sell',
    price,
    amount: available,
  });
  return {asset, amount, price, fee, total};
}

const resultOf = (items, currency) => ({
  currency,
  total: roundFiat(sum(items.map(({total}) => total))),
  items,
});

/** Turns holdings that are too small to sell into cash. */
export function createSweeps({db, market, ledger}) {
  const coinsOf = async (source, userId) =>
    (await readBalances(source, userId)).filter(
      ({asset, available}) => !isFiat(asset) && Decimal(available).gt(0),
    );

  async function preview(userId, currency) {
    const items = (await coinsOf(db, userId)).flatMap(balance => {
      const price = market.lastPrice(pairOf(balance.asset, currency));
      return price ? [saleOf(balance, currency, price)] : [];
    });
    return resultOf(items.filter(isTooSmallToSell), currency);
  }

  function checkedSale(coins, asset, currency) {
    const balance = coins.find(held => held.asset === asset);
    if (!balance)
      throw new ApiError(
        422,
        'insufficient_balance',
        `You have no ${asset} to convert.`,
        'assets',
      );
    market.assertTradable(asset);
    const sale = saleOf(
      balance,
      currency,
      market.freshPrice(pairOf(asset, currency)),
    );
    if (isTooSmallToSell(sale)) return sale;
    throw new ApiError(
      422,
      'above_maximum',
      `Your ${asset} is not a small balance.`,
      'assets',
    );
  }

  const convert = attempt =>
    db.transaction(async tx => {
      const {userId} = attempt;
      const {assets, currency} = attempt.body;
      const user = await lockUser(tx, userId);
      const spent = await keys.find(tx, attempt);
      if (spent) return {result: spent.result, isNew: false};
      assertMayTrade(user);

      const coins = await coinsOf(tx, userId);
      const items = assets.map(asset => checkedSale(coins, asset, currency));
      const id = newId();
      for (const sale of items) {
        const posting = tradePosting({
          ...sale,
          ...inEuros(sale, currency, market.rate()?.GBP),
          id,
          userId,
          pair: pairOf(sale.asset, currency),
          side: 'sell',
          payMethod: 'balance',
        });
        await ledger.post(tx, {...posting, type: 'sweep'});
      }
      const result = {id, ...resultOf(items, currency)};
      await keys.spend(tx, attempt, result);
      return {result, isNew: true};
    });

  return {preview, convert};
}
