import {formatAmount} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {useSelector} from 'react-redux';
import {useMask} from '../hooks/useMask';
import {selectBalances} from '../store/portfolio';
import {goTo} from '../utils/navigation';
import {Notice} from '.';

/** Says why part of a balance cannot be spent: of one asset, or of any. */
export function LockedFunds({asset}) {
  const mask = useMask();
  const amounts = Object.values(useSelector(selectBalances))
    .filter(each => !asset || each.asset === asset)
    .filter(({locked}) => Decimal(locked).gt(0))
    .map(each => mask(formatAmount(each.locked, each.asset)));
  if (amounts.length === 0) return null;
  return (
    <Notice
      icon="lock-outline"
      title={`${amounts.join(', ')} locked`}
      action={{
        label: 'View',
        onPress: () => goTo('History', {tab: 'withdrawals', asset}),
      }}>
      Set aside for a withdrawal. It counts in your total until it is sent.
    </Notice>
  );
}
