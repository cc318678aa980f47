import {isFiat} from '@exchange/core/assets';
import {fromEur, roundAmount, roundFiat} from '@exchange/core/money';
import {pageOf} from '../platform/paging.js';

const PAYMENTS_OUT = ['withdrawal', 'chargeback', 'remainder'];

function kindOf(type, isLoss) {
  if (type === 'deposit') return type;
  // The part of a refund that no card took comes back beside it.
  if (PAYMENTS_OUT.includes(type)) return isLoss ? 'withdrawal' : 'return';
  return isLoss ? 'sell' : 'buy';
}

/** A ledger entry, as core's cost, performance and tax rules take it. */
function movementOf(entry) {
  const {id, type, reference, asset, amount, balance} = entry;
  const isLoss = amount.startsWith('-');
  return {
    id,
    time: entry.createdAt,
    type,
    kind: kindOf(type, isLoss),
    reference,
    asset,
    amount: isLoss ? amount.slice(1) : amount,
    balance,
    value: {EUR: entry.valueEur, GBP: entry.valueGbp},
    fee: {EUR: entry.feeEur, GBP: entry.feeGbp},
    // A buy's fee is noted on its cash, and on its coins only when no cash balance paid.
    isPaidFromOutside: type === 'buy' && !isLoss && entry.feeAsset !== null,
  };
}

export const isOfCoins = ({asset}) => !isFiat(asset);

function shownIn(currency, {value, fee, cost, costCurrency, ...movement}) {
  const rounded = sums => (sums[currency] ? roundFiat(sums[currency]) : null);
  return {
    ...movement,
    id: String(movement.id),
    amount: roundAmount(movement.amount, movement.asset),
    balance: roundAmount(movement.balance, movement.asset),
    value: rounded(value),
    fee: rounded(fee),
    ...(cost && {cost: cost[costCurrency], costCurrency}),
  };
}

export function createMovements({ledger, market, funding}) {
  /** What moved before the server had any ECB rate counts at the first that it got. */
  async function addPounds(source, movements) {
    const lacking = movements.filter(({value}) => value.EUR && !value.GBP);
    if (lacking.length === 0) return;
    const [rate] = await market.ratesAt([0], source);
    if (!rate) return;
    for (const sums of lacking.flatMap(({value, fee}) => [value, fee]))
      sums.GBP = sums.EUR && fromEur(sums.EUR, 'GBP', rate).toFixed();
  }

  /** A deposit whose cost was entered gains `cost`, `costCurrency` and `acquiredAt`. */
  async function withCosts(source, userId, entries) {
    const movements = entries.map(movementOf);
    await addPounds(source, movements);
    const ids = movements
      .filter(each => each.kind === 'deposit' && isOfCoins(each))
      .map(({reference}) => reference);
    if (ids.length === 0) return movements;
    const costs = await funding.enteredCostsOf(source, userId, ids);
    return movements.map(each =>
      each.kind === 'deposit' ? {...each, ...costs.get(each.reference)} : each,
    );
  }

  /** All movements of coins and cash, oldest first, in batches. `period` is as the ledger takes it. */
  async function* movementsOf(source, userId, period) {
    for await (const entries of ledger.movementsOf(source, userId, period))
      yield withCosts(source, userId, entries);
  }

  /** A page of one asset's movements, newest first, in the user's display currency. */
  async function readPage(source, user, {asset, cursor, limit}) {
    const {id: userId, displayCurrency: currency} = user;
    const entries = await ledger.latestMovementsOf(source, userId, {
      asset,
      beforeId: cursor,
      limit: limit + 1,
    });
    const movements = await withCosts(source, userId, entries);
    return {
      currency,
      ...pageOf(
        movements.map(each => shownIn(currency, each)),
        limit,
      ),
    };
  }

  return {movementsOf, readPage};
}
