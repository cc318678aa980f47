import {pairOf} from '@exchange/core/assets';
import {
  conversionProblem,
  conversionRate,
  priceConversion,
} from '@exchange/core/conversions';
import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {Decimal, roundDown} from '@exchange/core/money';
import {inCurrency} from '@exchange/core/portfolio';
import {readDraft, shownText, smallBalanceProblem} from '../estimate';
import {useFacts} from '../useDraft';

/** The whole balance, or what both coins' largest orders allow if that is less. */
function mostOf(asset, from, to) {
  if (!from.price || !Decimal(from.available ?? 0).gt(0)) return undefined;
  const largest = Decimal.min(
    from.limits.maxOrderEur ?? Infinity,
    to.limits.maxOrderEur ?? Infinity,
  );
  const most = Decimal.min(from.available, largest.div(from.price));
  return {amount: roundDown(most, asset)};
}

function problemOf(priced, {asset, from, to}) {
  const {available, price} = from;
  if (priced && available && Decimal(priced.amount).gt(available))
    return INSUFFICIENT_BALANCE;
  const tooSmall =
    price && Decimal(available ?? 0).gt(0)
      ? smallBalanceProblem({
          pair: pairOf(asset, 'EUR'),
          side: 'sell',
          amount: available,
          price,
        })
      : undefined;
  const limitOf = symbol => (symbol === asset ? from : to).limits.maxOrderEur;
  const problem = priced ? conversionProblem(priced, limitOf) : undefined;
  // A conversion's minimum is before the fee, so it can take a holding that no sale would.
  return priced && !problem ? undefined : (tooSmall ?? problem);
}

/** A conversion's draft at this moment's euro prices, which are those that the server uses. */
export function useConversionDraft(draft) {
  const {asset, currency} = draft;
  const from = useFacts({side: 'sell', asset, currency: 'EUR'});
  const to = useFacts({side: 'sell', asset: draft.to, currency: 'EUR'});
  const {wanted, error} = readDraft(draft, () => mostOf(asset, from, to));
  const hasPrices = Boolean(from.price && to.price);
  const body = wanted && {from: asset, to: draft.to, amount: wanted.amount};
  const priced =
    body && hasPrices
      ? priceConversion({...body, fromPrice: from.price, toPrice: to.price})
      : undefined;

  return {
    ...draft,
    priced,
    body: priced && body,
    text: shownText(draft, {wanted}),
    rate: hasPrices ? conversionRate(from.price, to.price) : undefined,
    available: from.available,
    problem: error
      ? {code: 'unreadable', message: error}
      : problemOf(priced, {asset, from, to}),
    obstacle: from.obstacle ?? to.obstacle,
    inCash: euros => inCurrency(euros, currency, from.limits.gbpRate),
    change: from.change,
  };
}
