import {useSelector} from 'react-redux';
import {usePrint} from '../hooks/usePrint';
import {selectBalances} from '../store/portfolio';
import {describePurposes, screenOfHolds} from '../utils/holds';
import {goTo} from '../utils/navigation';
import {Notice} from '.';

/** Says why part of a balance cannot be spent: of one asset, or of any. */
export function LockedFunds({asset}) {
  const print = usePrint();
  const balances = Object.values(useSelector(selectBalances)).filter(
    each => (!asset || each.asset === asset) && each.holds?.length,
  );
  if (balances.length === 0) return null;
  const holds = balances.flatMap(each => each.holds);
  const amounts = balances.map(each => print.amount(each.locked, each.asset));
  return (
    <Notice
      icon="lock-outline"
      title={`${amounts.join(', ')} set aside`}
      action={{
        label: 'View',
        onPress: () => goTo(...screenOfHolds(holds, asset)),
      }}>
      {`For ${describePurposes(holds)}. It still counts in your total.`}
    </Notice>
  );
}
