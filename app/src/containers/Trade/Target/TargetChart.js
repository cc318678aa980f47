import {useDispatch} from 'react-redux';
import {LineChart} from '../../../components/Chart';
import {usePriceLine} from '../../../hooks/usePriceLine';
import {LONE_TARGET, targetMoved} from '../../../store/trade';

const HEIGHT = 150;
const NO_POINTS = [];

/** The past month, with the target as a line that can be dragged. */
export function TargetChart({pair, currency, price}) {
  const dispatch = useDispatch();
  const points = usePriceLine(pair, '1M') ?? NO_POINTS;
  const target = {
    id: 'target',
    kind: 'target',
    label: 'Target',
    price,
    onMove: moved => dispatch(targetMoved({name: LONE_TARGET, price: moved})),
  };
  return (
    <LineChart
      isLive
      label="The price over the past month"
      height={HEIGHT}
      levels={price ? [target] : []}
      {...{points, currency}}
    />
  );
}
