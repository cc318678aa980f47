import {Decimal} from '@exchange/core/money';
import {KINDS} from '../utils/historyKinds';
import {outcomeOf} from '../utils/outcomes';
import {usePrint} from './usePrint';

/** An entry in words. Its `figure` has a sign only once the money has moved. */
export function useEntrySummary(kind, item) {
  const print = usePrint();
  const {action, asset, quantity, notes, change, unit} =
    KINDS[kind].summarise(item);
  const [digits] = quantity ? print.amount(quantity, asset).split(' ') : [];
  const outcome = outcomeOf(kind, item);
  const figure =
    outcome.mood === 'good'
      ? print.amount(change, unit, {signed: true})
      : print.amount(Decimal(change).abs(), unit);
  return {
    title: [action, digits, asset].filter(Boolean).join(' '),
    figure,
    asset,
    notes,
    outcome,
  };
}
