import {Decimal} from '@exchange/core/money';
import {useSelector} from 'react-redux';
import {usePrint} from '../hooks/usePrint';
import {selectBalances} from '../store/portfolio';
import {goTo} from '../utils/navigation';
import {Notice} from '.';

/** Says why part of a balance cannot be spent: of one asset, or of any. */
export function LockedFunds({asset}) {
  const print = usePrint();
  const amounts = Object.values(useSelector(selectBalances))
    .filter(each => !asset || each.asset === asset)
    .filter(({locked}) => Decimal(locked).gt(0))
    .map(each => print.amount(each.locked, each.asset));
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
