import {CRYPTO_SYMBOLS, assetOf, pairOf} from '@exchange/core/assets';
import {Decimal, roundAmount, roundFiat, toEur} from '@exchange/core/money';
import {unprocessable} from '../../platform/errors.js';
import {countFills, readPositions} from './books.js';

export const POSITION_ASSETS = [...CRYPTO_SYMBOLS, 'GBP'];

const ZERO = Decimal(0);
const NONE = {amount: '0', cashEur: '0', feesEur: '0'};

function houseLimit({asset, amount}) {
  const verb = Decimal(amount).isNegative() ? 'sell' : 'buy';
  const message =
    asset === 'GBP'
      ? 'We cannot trade this much in pounds right now. Try a smaller amount, or euros.'
      : `We cannot ${verb} this much ${assetOf(asset).name} right now. Try a smaller amount, or again later.`;
  return unprocessable({code: 'house_limit', message});
}

function addTo(amounts, changes) {
  for (const {asset, amount} of changes)
    amounts.set(asset, (amounts.get(asset) ?? ZERO).plus(amount));
  return amounts;
}

/**
 * What the house is long or short of. Each process checks orders against its own copy,
 * which has its own fills at once and the other servers' by the next `refresh`.
 */
export function createPosition({db, market}) {
  let amounts = new Map();
  let sinceRead = [];
  let refreshing = Promise.resolve();

  function valueEurOf(asset, amount) {
    const price = market.lastPrice(pairOf(asset, 'EUR'));
    if (price) return amount.times(price);
    const rate = market.rate();
    return asset === 'GBP' && rate ? toEur(amount, asset, rate.GBP) : null;
  }

  const largestByAsset = new Map();

  /** The amount that is worth the asset's limit. Every order asks, and it changes only with a tick. */
  function largestOf(asset) {
    const price = market.lastPrice(pairOf(asset, 'EUR')) ?? market.rate()?.GBP;
    const {maxPosition} = market.limitsOf(asset);
    const known = largestByAsset.get(asset);
    if (known?.price === price && known?.maxPosition === maxPosition)
      return known.amount;
    const amount = Decimal(maxPosition).div(valueEurOf(asset, Decimal(1)) ?? 0);
    largestByAsset.set(asset, {price, maxPosition, amount});
    return amount;
  }

  /** A change that brings a position nearer to zero always passes. */
  function passesLimit(held, taken, {asset, amount}) {
    const before = (held.get(asset) ?? ZERO).plus(taken.get(asset) ?? ZERO);
    const size = before.plus(amount).abs();
    return size.gt(largestOf(asset)) && size.gt(before.abs());
  }

  /**
   * A function that takes room for each of several trades, or refuses it. The copy
   * lets a trade through, but only the database refuses one.
   */
  function roomIn(source) {
    const taken = new Map();
    let exact;
    const passing = (held, changes) =>
      changes.find(change => passesLimit(held, taken, change));
    return async changes => {
      if (exact || passing(amounts, changes)) {
        exact ??= addTo(new Map(), await readPositions(source));
        const excess = passing(exact, changes);
        if (excess) throw houseLimit(excess);
      }
      addTo(taken, changes);
    };
  }

  /** Takes a fill that has been committed. */
  function note(changes) {
    sinceRead.push(...changes);
    addTo(amounts, changes);
  }

  // A fill that lands during the read may count twice until the next, but is never missed.
  async function recount() {
    await countFills(db);
    sinceRead = [];
    const rows = await readPositions(db);
    amounts = addTo(new Map(), [...rows, ...sinceRead]);
    return rows;
  }

  const refresh = () => (refreshing = refreshing.then(recount, recount));

  function lineOf(asset, {amount, cashEur, feesEur} = NONE) {
    const position = Decimal(amount);
    const value = position.isZero() ? position : valueEurOf(asset, position);
    return {
      asset,
      position: roundAmount(position, asset),
      valueEur: value && roundFiat(value),
      resultEur: value && roundFiat(value.plus(cashEur)),
      feesEur: roundFiat(feesEur),
      maxPosition: market.limitsOf(asset).maxPosition,
    };
  }

  async function report() {
    const rows = await refresh();
    return POSITION_ASSETS.map(asset =>
      lineOf(
        asset,
        rows.find(row => row.asset === asset),
      ),
    );
  }

  return {roomIn, note, refresh, report};
}
