import {useSelector} from 'react-redux';
import {Notice} from '../../components';
import {entriesOf} from '../../components/ActivityRows';
import {useHistoryInfiniteQuery} from '../../store/history';
import {selectBalance} from '../../store/portfolio';

const lacksCost = ({item}) => item.status === 'completed' && !item.cost;

/** Says that a holding's cost is a guess, and leads to the latest deposit that makes it one. */
export function EstimateNotice({asset, onCost}) {
  const isEstimate = useSelector(
    state => selectBalance(state, asset)?.costIsEstimate,
  );
  const deposits = useHistoryInfiniteQuery({kind: 'deposits', asset});
  if (!isEstimate) return null;
  const deposit = entriesOf('deposits', deposits).find(lacksCost)?.item;
  return (
    <Notice
      title="Your cost is an estimate"
      action={deposit && {label: 'Add cost', onPress: () => onCost(deposit)}}>
      Deposited coins count at their price on arrival until you add what you
      paid for them.
    </Notice>
  );
}
