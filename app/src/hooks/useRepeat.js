import {splitPair} from '@exchange/core/assets';
import {goTo} from '../utils/navigation';
import {useAccountGate} from './useAccountGate';
import {useOpenTrade} from './useOpenTrade';

function draftOf({pair, side, amount, fiatAmount, payMethod, depositId}) {
  return {
    ...splitPair(pair),
    side,
    unit: fiatAmount ? 'fiat' : 'crypto',
    pinned: fiatAmount ? {fiatAmount} : {amount},
    // Money that arrived as cash is offered before the card is charged again.
    payMethod: depositId ? 'balance' : payMethod,
  };
}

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
        ? () => openTrade(draftOf(item))
        : guard(() => goTo('Deposit', {asset, amount, method})),
  };
}
