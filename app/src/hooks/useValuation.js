import {formatPercent, formatPrice} from '@exchange/core/format';
import {selectValuation} from '../store/valuation';
import {usePrint} from './usePrint';
import {useVisibleSelector} from './useVisibleSelector';

export const UNKNOWN = '—';

/** The live valuation, with ways to write its figures that respect hidden balances. */
export function useValuation() {
  const valuation = useVisibleSelector(selectValuation);
  const {currency} = valuation;
  const print = usePrint();
  const show = (value, options) =>
    value === null ? UNKNOWN : print.amount(value, currency, options);
  const showSigned = value => show(value, {signed: true});
  const showChange = ({amount, percent}) =>
    percent === null
      ? showSigned(amount)
      : `${showSigned(amount)} (${formatPercent(percent)})`;
  const showPrice = price => (price ? formatPrice(price, currency) : UNKNOWN);
  return {...valuation, print, show, showSigned, showChange, showPrice};
}
