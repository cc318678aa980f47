// Coin to coin is a sale whose total and fee are in the second coin.
import {TRADABLE_ASSETS, isFiat, pairOf, splitPair} from './assets.js';
import {orderProblem} from './limits.js';
import {Decimal, roundDown, roundFiat, roundPrice} from './money.js';
import {TRADING_FEE_RATE} from './pricing.js';

const KEPT_SHARE = Decimal(1).minus(TRADING_FEE_RATE);

export const CONVERSION_PAIRS = TRADABLE_ASSETS.flatMap(from =>
  TRADABLE_ASSETS.filter(to => to !== from).map(to =>
    pairOf(from.symbol, to.symbol),
  ),
);

export const isConversion = pair => !isFiat(splitPair(pair).currency);

/** How many of the second coin one of the first is worth, at their euro prices. */
export const conversionRate = (fromPrice, toPrice) =>
  roundPrice(Decimal(fromPrice).div(toPrice));

/** `value`, `fee` and `total` are in `to`. `totalEur` is what it counts for in cost and tax. */
export function priceConversion({from, to, amount, fromPrice, toPrice}) {
  const sold = roundDown(amount, from);
  const euros = Decimal(sold).times(fromPrice);
  const keptEuros = euros.times(KEPT_SHARE);
  const value = roundDown(euros.div(toPrice), to);
  const total = roundDown(keptEuros.div(toPrice), to);
  const [valueEur, totalEur] = [euros, keptEuros].map(roundFiat);
  return {
    pair: pairOf(from, to),
    side: 'sell',
    amount: sold,
    price: conversionRate(fromPrice, toPrice),
    value,
    fee: Decimal(value).minus(total).toFixed(),
    total,
    valueEur,
    totalEur,
    feeEur: roundFiat(Decimal(valueEur).minus(totalEur)),
  };
}

/** Why a priced conversion cannot be placed. Its value must suit both coins' limits. */
export function conversionProblem(conversion, maxOrderEurOf = () => undefined) {
  const {asset: from, currency: to} = splitPair(conversion.pair);
  const problemFor = (asset, amount) =>
    orderProblem(
      {pair: pairOf(asset, 'EUR'), amount, total: conversion.valueEur},
      {maxOrderEur: maxOrderEurOf(asset)},
    );
  return (
    problemFor(from, conversion.amount) ?? problemFor(to, conversion.total)
  );
}
