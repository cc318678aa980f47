import {formatPercent} from '@exchange/core/format';
import {selectValuation} from '../store/portfolio';
import {usePrint} from './usePrint';
import {useVisibleSelector} from './useVisibleSelector';

export const UNKNOWN = '—';

/**
 * The live valuation, with ways to write its figures that respect hidden
 * balances: `show` for one in the display currency, `showEur` for one in euros.
 */
export function useValuation() {
  const valuation = useVisibleSelector(selectValuation);
  const print = usePrint();
  const show = (value, options) =>
    value === null ? UNKNOWN : print.amount(value, valuation.currency, options);
  const showEur = (eur, options) => show(valuation.convert(eur), options);
  const showChange = ({amount, percent}) =>
    `${showEur(amount, {signed: true})} (${formatPercent(percent)})`;
  return {...valuation, print, show, showEur, showChange};
}
