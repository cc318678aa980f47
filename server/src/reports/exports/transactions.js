// A transaction is what tax tools take: `{time, words, reference, sent?, received?, fee?}`, whose
// parts are each `{asset, amount, value}`. A balance changes by `received − sent − fee`.
import {isFiat} from '@exchange/core/assets';
import {Decimal, roundAmount, roundFiat, sum} from '@exchange/core/money';

const WORDS = {
  deposit: 'Deposit',
  withdrawal: 'Withdrawal',
  chargeback: 'Payment taken back by the bank',
  remainder: 'Remainder given up',
  buy: 'Buy',
  sell: 'Sell',
  sweep: 'Small balance sold',
};

const part = (asset, amount, value) => ({
  asset,
  amount: roundAmount(amount, asset),
  value: value == null ? undefined : roundFiat(value),
});

const sizeOf = ({amount}) => Decimal(amount).abs();
const isLoss = ({amount}) => amount.startsWith('-');

const worthOf = ({valueEur, valueGbp, feeEur, feeGbp}, currency) =>
  currency === 'GBP'
    ? {value: valueGbp, fee: feeGbp}
    : {value: valueEur, fee: feeEur};

/** A trade against cash. Its cash has no entry when a card paid, or when the coins fetched nothing. */
function trade(entries, currency) {
  const coins = entries.find(({asset}) => !isFiat(asset));
  const cash = entries.find(({asset}) => isFiat(asset));
  const cashAsset = cash?.asset ?? coins.feeAsset ?? currency;
  const isSale = isLoss(coins);
  const total = cash ? sizeOf(cash) : worthOf(coins, cashAsset).value;
  const fee = (cash ?? coins).fee ?? 0;
  const worth = worthOf(coins, currency);
  const beforeFee = (whole, charged) =>
    isSale ? Decimal(whole).plus(charged) : Decimal(whole).minus(charged);

  const value = beforeFee(worth.value, worth.fee);
  const inCoins = part(coins.asset, sizeOf(coins), value);
  const inCash = part(cashAsset, beforeFee(total, fee), value);
  const traded = {
    words: WORDS[coins.type],
    sent: isSale ? inCoins : inCash,
    received: isSale ? inCash : inCoins,
    fee: Decimal(fee).isZero() ? undefined : part(cashAsset, fee, worth.fee),
  };
  if (isSale || cash) return [traded];
  // Without this the tool would see cash spent that never arrived.
  const received = part(cashAsset, total, worth.value);
  return [{words: 'Payment for a buy', received}, traded];
}

/** Listed apart, a fee in coins would count as a second disposal. */
function conversion(entries, currency) {
  const partOf = entry =>
    part(entry.asset, sizeOf(entry), worthOf(entry, currency).value);
  const bought = entries.find(entry => !isLoss(entry));
  const fee = roundAmount(bought.fee ?? 0, bought.asset);
  const words = `Convert, after a fee of ${fee} ${bought.asset}`;
  return [
    {words, sent: partOf(entries.find(isLoss)), received: partOf(bought)},
  ];
}

/** One asset coming or going. The part of a refund that no card took is an entry of its own. */
function transfer(entries, currency) {
  const [{type, asset}] = entries;
  const change = sum(entries.map(({amount}) => amount));
  const size = change.abs();
  const noted = entries
    .map(entry => worthOf(entry, currency).value)
    .find(Boolean);
  const value = asset === currency ? size : noted;
  const share = amount =>
    part(asset, amount, value && Decimal(value).times(amount).div(size));
  const fee = entries.find(entry => entry.fee)?.fee;
  const words = WORDS[type] ?? type;
  if (change.isPositive()) return [{words, received: share(size)}];
  return [{words, sent: share(size.minus(fee ?? 0)), fee: fee && share(fee)}];
}

const READERS = {buy: trade, sell: trade, sweep: trade, convert: conversion};

const areTogether = (one, other) =>
  one.reference === other.reference &&
  one.type === other.type &&
  one.step === other.step &&
  (one.type in READERS || one.asset === other.asset);

function transactionsOf(entries, currency) {
  const [{type, reference, createdAt: time}] = entries;
  return (READERS[type] ?? transfer)(entries, currency).map(transaction => ({
    ...transaction,
    type,
    reference,
    time,
  }));
}

/** Turns batches of the ledger's entries into batches of transactions, valued in `currency`. */
export async function* asTransactions(batches, currency) {
  // A posting's entries follow one another, but may straddle two batches.
  let posting = [];
  for await (const entries of batches) {
    const transactions = [];
    for (const entry of entries) {
      if (posting.length > 0 && !areTogether(posting[0], entry)) {
        transactions.push(...transactionsOf(posting, currency));
        posting = [];
      }
      posting.push(entry);
    }
    yield transactions;
  }
  if (posting.length > 0) yield transactionsOf(posting, currency);
}
