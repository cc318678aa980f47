import {draftLike} from '../store/trade';
import {goTo} from '../utils/navigation';
import {useAccountGate} from './useAccountGate';
import {useOpenTrade} from './useOpenTrade';

/** The props of a "Try again" button, which fills a form in as this order or deposit was. */
export function useRepeat(kind, item) {
  const {offline, guard} = useAccountGate();
  const openTrade = useOpenTrade();
  const {asset, amount, method} = item;
  return {
    label: 'Try again',
    disabled: offline,
    onPress:
      kind === 'orders'
        ? () => openTrade(draftLike(item))
        : guard(() => goTo('Deposit', {asset, amount, method})),
  };
}
