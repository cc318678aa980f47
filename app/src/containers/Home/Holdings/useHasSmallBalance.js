import {isFiat, pairOf} from '@exchange/core/assets';
import {isSmallBalance} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {selectIsEnabled, selectTicker} from '../../../store/market';
import {selectBalances} from '../../../store/portfolio';
import {selectDisplayCurrency} from '../../../store/session';
import {useVisibleSelector} from '../../../hooks/useVisibleSelector';

const selectHasSmallBalance = state =>
  Object.values(selectBalances(state)).some(({asset, available: amount}) => {
    if (isFiat(asset) || Decimal(amount).isZero()) return false;
    const pair = pairOf(asset, selectDisplayCurrency(state));
    const price = selectTicker(state, pair)?.last;
    return (
      price &&
      selectIsEnabled(state, asset) &&
      isSmallBalance({pair, amount, price})
    );
  });

/** Whether the server would find anything to convert. */
export const useHasSmallBalance = () =>
  useVisibleSelector(selectHasSmallBalance);
