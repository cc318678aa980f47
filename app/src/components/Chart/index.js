import {onDemand} from '../onDemand';
import {Frame, useWidth} from './Frame';

// The chart libraries are large, and a screen is drawn before it has a line to show.
const SizedLineChart = onDemand(() => import('./LineChart'));

/** A line with its scale, which fills the width. LineChart.js lists the other props. */
export function LineChart({label, height, ...props}) {
  const [width, onLayout] = useWidth();
  return (
    <Frame {...{label, height, onLayout}}>
      {width > 0 && props.points.length > 0 && (
        <SizedLineChart width={width} height={height} {...props} />
      )}
    </Frame>
  );
}
