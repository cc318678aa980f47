import {restyle} from '@exchange/core/figuresInText';
import {useSelector} from 'react-redux';
import {selectHidesBalances} from '../store/preferences';
import {conceal, formatHidden, formatUnhidden, shorten} from '../utils/amounts';

const printer = (amount, sentence) => ({
  amount,
  sentence,
  // An alert names prices, which are nobody's balance.
  notification: ({type, body}) =>
    type === 'alert' ? restyle(body) : sentence(restyle(body)),
});

const SHOWING = printer(formatUnhidden, shorten);
const HIDING = printer(formatHidden, conceal);

/**
 * How the user's money is written: with at most 8 decimals, or as dots while
 * they hide their balances. `amount(value, asset, {signed})` writes one sum;
 * `sentence(text)` and `notification(item)` treat those in a finished text.
 */
export const usePrint = () =>
  useSelector(selectHidesBalances) ? HIDING : SHOWING;
