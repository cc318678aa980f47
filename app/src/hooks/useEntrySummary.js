import {Decimal} from '@exchange/core/money';
import {useMask} from './useMask';
import {formatShortAmount} from '../utils/amounts';
import {KINDS} from '../utils/historyKinds';

/** An entry in words. Its `figure` has a sign only once the money has moved. */
export function useEntrySummary(kind, item) {
  const mask = useMask();
  const {action, asset, quantity, notes, change, unit, isSettled} =
    KINDS[kind].summarise(item);
  const [digits] = quantity
    ? formatShortAmount(quantity, asset).split(' ')
    : [];
  const figure = isSettled
    ? formatShortAmount(change, unit, {signed: true})
    : formatShortAmount(Decimal(change).abs(), unit);
  return {
    title: [action, digits && mask(digits), asset].filter(Boolean).join(' '),
    figure: mask(figure),
    asset,
    notes,
    isSettled,
  };
}
