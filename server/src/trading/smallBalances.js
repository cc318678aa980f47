import {isFiat, pairOf} from '@exchange/core/assets';
import {isSmallBalance} from '@exchange/core/limits';
import {Decimal, roundFiat, sum} from '@exchange/core/money';
import {priceTrade} from '@exchange/core/pricing';
import {v7 as newId} from 'uuid';
import {assertMayTrade, lockUser} from '../accounts/users.js';
import {unprocessable} from '../platform/errors.js';
import {idempotencyKeys} from '../platform/idempotency.js';
import {newOrder} from './orderRows.js';

const keys = idempotencyKeys({
  subject: 'conversion',
  movesMoney: true,
  fingerprintOf: ({assets, currency}) =>
    [currency, ...assets.toSorted()].join(),
});

const refusal = (code, message) => unprocessable({code, message}, 'assets');

function saleOf({asset, available}, currency, price) {
  const terms = {pair: pairOf(asset, currency), side: 'sell'};
  return {asset, ...terms, ...priceTrade({...terms, price, amount: available})};
}

const resultOf = (sales, currency) => ({
  currency,
  total: roundFiat(sum(sales.map(({total}) => total))),
  items: sales.map(({asset, amount, price, fee, total}) => ({
    asset,
    amount,
    price,
    fee,
    total,
  })),
});

/** Sells holdings that are too small for an order of their own. */
export function createSmallBalances({db, clock, market, ledger, fill}) {
  const coinsOf = async (source, userId) =>
    (await ledger.balancesOf(source, userId)).filter(
      ({asset, available}) => !isFiat(asset) && Decimal(available).gt(0),
    );

  /** Leaves out coins whose trading is paused, which would have the rest refused with them. */
  async function preview(userId, currency) {
    const sales = (await coinsOf(db, userId)).flatMap(balance => {
      const price = market.lastPrice(pairOf(balance.asset, currency));
      return price && market.isEnabled(balance.asset)
        ? [saleOf(balance, currency, price)]
        : [];
    });
    return resultOf(sales.filter(isSmallBalance), currency);
  }

  function checkedSale(coins, asset, currency) {
    const balance = coins.find(held => held.asset === asset);
    if (!balance)
      throw refusal('insufficient_balance', `You have no ${asset} to convert.`);
    const price = market.freshPrice(pairOf(asset, currency));
    const sale = saleOf(balance, currency, price);
    if (isSmallBalance(sale)) return sale;
    throw refusal('above_maximum', `Your ${asset} is not a small balance.`);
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
      const sales = assets.map(asset => checkedSale(coins, asset, currency));
      const sweepId = newId();
      for (const sale of sales)
        await fill(tx, {
          order: newOrder(sale, clock.now(), {userId, sweepId}),
          user,
        });
      const result = {id: sweepId, ...resultOf(sales, currency)};
      await keys.spend(tx, attempt, result);
      return {result, isNew: true};
    });

  return {preview, convert};
}
