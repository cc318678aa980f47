import {useSelector} from 'react-redux';
import {usePrint} from '../hooks/usePrint';
import {selectHolds} from '../store/portfolio';
import {describeHolds, screenOfHolds} from '../utils/holds';
import {goTo} from '../utils/navigation';
import {Notice} from '.';

/** Says why funds cannot be spent: those of one asset, those held for one `reason`, or all. */
export function LockedFunds({asset, reason}) {
  const print = usePrint();
  const holds = useSelector(selectHolds).filter(
    hold =>
      hold.asset === (asset ?? hold.asset) &&
      hold.reason === (reason ?? hold.reason),
  );
  if (holds.length === 0) return null;
  return (
    <Notice
      icon="lock-outline"
      action={{
        label: 'View',
        onPress: () => goTo(...screenOfHolds(holds, asset)),
      }}>
      {describeHolds(holds, print)}
    </Notice>
  );
}
