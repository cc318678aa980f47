// A user's own gain: the change in value that paying in and out does not explain.
// Nothing is rounded before the end, so money that only moves makes no gain at all.
import {inEachCurrency} from './cost.js';
import {Decimal, roundFiat, sum} from './money.js';
import {worthOf} from './portfolio.js';
import {percentChange} from './tickers.js';

export const GAIN_RANGES = ['1D', '1W', '1M', '1Y', 'ALL'];

export const NO_TOTALS = inEachCurrency(() => ({
  paidIn: '0',
  paidOut: '0',
  fees: '0',
}));

const FLOWS = {
  deposit: {paidIn: 1},
  withdrawal: {paidOut: 1},
  return: {paidOut: -1},
};

const flowOf = ({kind, isPaidFromOutside}) =>
  FLOWS[isPaidFromOutside ? 'deposit' : kind];

/** Whether a movement paid something in or out while its price or rate was unknown. */
export const isUnvalued = movement =>
  Boolean(flowOf(movement)) && !(movement.value?.EUR && movement.value.GBP);

const added = (total, part, sign) =>
  part && sign ? Decimal(part).times(sign).plus(total).toFixed() : total;

/** An account's running totals after a movement of coins or cash. */
export function applyFlow(totals, movement) {
  const flow = flowOf(movement);
  return inEachCurrency(currency => {
    const {paidIn, paidOut, fees} = totals[currency];
    const value = movement.value?.[currency];
    return {
      paidIn: added(paidIn, value, flow?.paidIn),
      paidOut: added(paidOut, value, flow?.paidOut),
      fees: added(fees, movement.fee?.[currency], 1),
    };
  });
}

/** What `held`, a list of `{asset, amount}`, is worth. Whatever has no price is left out. */
export function exactValue({held, eurPriceOf, gbpRate, currency}) {
  const values = held.map(
    each => worthOf(each, eurPriceOf, gbpRate)[currency] ?? null,
  );
  return {
    value: sum(values.filter(Boolean)).toFixed(),
    incomplete: values.includes(null),
  };
}

/** The gain since a range began, and its percentage of the starting value and all paid in. */
export function gainOf(value, {startValue, paidIn, paidOut}) {
  const stake = Decimal(startValue).plus(paidIn);
  const outcome = Decimal(value).plus(paidOut);
  return {
    gain: roundFiat(outcome.minus(stake)),
    gainPct: percentChange(stake, outcome),
  };
}
