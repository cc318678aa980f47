import {pairOf} from '@exchange/core/assets';
import {cardLimitProblem} from '@exchange/core/cardLimit';
import {
  INSUFFICIENT_BALANCE,
  fundsNeeded,
  orderProblem,
} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {parseAmount} from '@exchange/core/parseAmount';
import {priceTrade} from '@exchange/core/pricing';

export const unitSymbol = ({unit, asset, currency}) =>
  unit === 'fiat' ? currency : asset;

/** What the user asked for, as `{wanted: {amount} | {fiatAmount}}` or `{error}`. */
function readDraft(draft) {
  if (draft.pinned) return {wanted: draft.pinned};
  // On the way to "0.05" there is nothing to correct yet.
  if (/^[0.,\s]*$/.test(draft.text)) return {};
  const {value, error} = parseAmount(draft.text, unitSymbol(draft));
  if (error) return {error};
  return {
    wanted: draft.unit === 'fiat' ? {fiatAmount: value} : {amount: value},
  };
}

function fundsProblem(trade, {available, allowance, currency}) {
  const needed = fundsNeeded(trade);
  if (
    needed &&
    available !== undefined &&
    Decimal(needed.amount).gt(available)
  ) {
    return INSUFFICIENT_BALANCE;
  }
  if (trade.payMethod === 'card') {
    return cardLimitProblem(trade.total, allowance, currency);
  }
}

/**
 * Prices the draft with the server's own rules. Gives the `body` of its quote
 * request, the `priced` trade, and any `problem` that would get it refused.
 * `available` is the balance that pays; while unknown, the server is the judge.
 */
export function estimate(draft, {payMethod, price, available, allowance}) {
  const {wanted, error} = readDraft(draft);
  if (error) return {problem: {code: 'unreadable', message: error}};
  if (!wanted || !price) return {wanted};
  const {side, asset, currency} = draft;
  const body = {pair: pairOf(asset, currency), side, payMethod, ...wanted};
  const priced = priceTrade({...body, price});
  const trade = {...body, ...priced};
  const problem =
    fundsProblem(trade, {available, allowance, currency}) ??
    orderProblem(trade);
  return {wanted, body, priced, problem};
}

/** The figure in the field: as typed, or a pinned amount in the unit on show. */
export function shownText({text, pinned, unit}, priced) {
  if (!pinned) return text;
  return (
    (unit === 'fiat'
      ? (pinned.fiatAmount ?? priced?.total)
      : (pinned.amount ?? priced?.amount)) ?? ''
  );
}
