import {isFiat} from '@exchange/core/assets';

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

export function createMovements({ledger, funding}) {
  /** A deposit whose cost was entered gains `cost`, `costCurrency` and `acquiredAt`. */
  async function withCosts(source, userId, entries) {
    const movements = entries.map(movementOf);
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

  async function* coinMovementsOf(source, userId, period) {
    for await (const movements of movementsOf(source, userId, period))
      yield movements.filter(isOfCoins);
  }

  return {movementsOf, coinMovementsOf};
}
