import {pairOf} from '@exchange/core/assets';
import {cardLimitProblem} from '@exchange/core/cardLimit';
import {fieldText} from '@exchange/core/format';
import {
  INSUFFICIENT_BALANCE,
  fundsNeeded,
  isSmallBalance,
  largestTotal,
  orderProblem,
} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {parseAmount} from '@exchange/core/parseAmount';
import {priceTrade} from '@exchange/core/pricing';

export const unitSymbol = ({unit, asset, currency}) =>
  unit === 'fiat' ? currency : asset;

/** The whole balance, or the largest order if that is less. */
function mostOf(terms, {price, available = '0', limits}) {
  if (Decimal(available).isZero()) return undefined;
  const largest = largestTotal(terms, limits);
  if (terms.side === 'buy')
    return {fiatAmount: Decimal.min(available, largest).toFixed(2)};
  const all = {amount: available};
  const isTooMuch =
    price && Decimal(priceTrade({...terms, ...all, price}).total).gt(largest);
  return isTooMuch ? {fiatAmount: largest} : all;
}

/** What the user asked for, as `{wanted: {amount} | {fiatAmount}}` or `{error}`. */
export function readDraft(draft, most) {
  if (draft.pinned?.isMax) return {wanted: most()};
  if (draft.pinned) return {wanted: draft.pinned};
  // On the way to "0.05" there is nothing to correct yet.
  if (/^[0.,\s]*$/.test(draft.text)) return {};
  const {value, error} = parseAmount(draft.text, unitSymbol(draft));
  if (error) return {error};
  return {
    wanted: draft.unit === 'fiat' ? {fiatAmount: value} : {amount: value},
  };
}

/** No part of such a holding can be sold, so its refusal leads elsewhere. */
export function smallBalanceProblem(saleOfAll) {
  if (!isSmallBalance(saleOfAll)) return undefined;
  const problem = orderProblem({...saleOfAll, ...priceTrade(saleOfAll)});
  return {...problem, code: 'small_balance'};
}

function fundsProblem(trade, currency, {available, cardAllowance}) {
  const needed = fundsNeeded(trade);
  if (
    needed &&
    available !== undefined &&
    Decimal(needed.amount).gt(available)
  ) {
    return INSUFFICIENT_BALANCE;
  }
  if (trade.payMethod === 'card') {
    return cardLimitProblem(trade.total, cardAllowance, currency);
  }
}

/**
 * Prices the draft with the server's own rules. Gives the `body` of its quote
 * request, the `priced` trade, and any `problem` that would get it refused.
 * `available` is the balance that pays; while unknown, the server is the judge.
 */
export function estimate(draft, facts) {
  const {side, asset, currency} = draft;
  const {payMethod, price, available, limits} = facts;
  const terms = {pair: pairOf(asset, currency), side, payMethod};
  const {wanted, error} = readDraft(draft, () => mostOf(terms, facts));
  if (error) return {problem: {code: 'unreadable', message: error}};
  if (!price) return {wanted};
  const holding =
    side === 'sell' && Decimal(available ?? 0).gt(0) ? available : undefined;
  const tooSmall =
    holding && smallBalanceProblem({...terms, amount: holding, price});
  if (!wanted) return {problem: tooSmall};

  const priced = priceTrade({...terms, ...wanted, price, available: holding});
  const trade = {...terms, ...priced};
  // Asked for in coins, a sale of everything stays so if the price moves.
  const sellsAll = holding && Decimal(priced.amount).eq(holding);
  return {
    wanted,
    priced,
    body: {...terms, ...(sellsAll ? {amount: holding} : wanted)},
    problem:
      fundsProblem(trade, currency, facts) ??
      tooSmall ??
      orderProblem(trade, limits),
  };
}

/** The figure in the field: as typed, or a pinned amount in the unit on show. */
export function shownText({text, pinned, unit}, {wanted, priced}) {
  if (!pinned) return text;
  return fieldText(
    (unit === 'fiat'
      ? (wanted?.fiatAmount ?? priced?.total)
      : (wanted?.amount ?? priced?.amount)) ?? '',
  );
}
