import {onDemand} from '../onDemand';
import {Measured} from './Measured';

// The chart libraries are large, and a screen is drawn before it has a line to show.
const SizedLineChart = onDemand(() => import('./LineChart'));

/** A line with its scale, which fills the width. LineChart.js lists the props. */
export const LineChart = ({height, ...props}) => (
  <Measured height={height}>
    {width =>
      props.points.length > 0 && (
        <SizedLineChart width={width} height={height} {...props} />
      )
    }
  </Measured>
);
