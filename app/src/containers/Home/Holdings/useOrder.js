import {assetOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {useDispatch, useSelector} from 'react-redux';
import {
  preferencesChanged,
  selectPreferences,
} from '../../../store/preferences';

/** Each figure that coins can be ordered by. The largest comes first. */
const FIGURES = {
  value: ({valueEur}) => valueEur,
  share: ({valueEur}) => valueEur,
  return: ({performance}) => performance.unrealised,
  averageCost: ({performance}) => performance.averageCost,
  amount: amountHeld,
  price: ({ticker}) => ticker?.last ?? null,
  day: ({ticker}) => ticker?.change24hPct ?? null,
};

const nameOf = ({asset}) => assetOf(asset).name.toLowerCase();

/** Whatever has no such figure, or no place given by hand, comes last either way. */
function ordered(coins, {by, isReversed, byHand}) {
  const sign = isReversed ? -1 : 1;
  if (by === 'name')
    return [...coins].sort((a, b) => (nameOf(a) < nameOf(b) ? -sign : sign));
  const figureOf =
    FIGURES[by] ??
    (({asset}) => (byHand.includes(asset) ? -byHand.indexOf(asset) : null));
  const known = coins
    .filter(coin => figureOf(coin) !== null)
    .sort((a, b) => sign * Decimal(figureOf(b)).comparedTo(figureOf(a)));
  return [...known, ...coins.filter(coin => !known.includes(coin))];
}

/** The coins in the order that the user chose on this device, and ways to choose another. */
export function useOrder(unordered) {
  const dispatch = useDispatch();
  const order = useSelector(state => selectPreferences(state).holdingsOrder);
  const change = changes =>
    dispatch(
      preferencesChanged({
        holdingsOrder: {...order, isReversed: false, ...changes},
      }),
    );
  return {
    ...order,
    coins: ordered(unordered, order),
    orderBy: (by, isReversed = false) => change({by, isReversed}),
    arrange: byHand => change({by: 'hand', byHand}),
  };
}
