import {memo} from 'react';
import {View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {placeIn} from './geometry';

/** The room that chart-kit keeps around a plot without labels. */
const MARGIN = {top: 16, right: 18, bottom: 12, left: 10};
const THEME = {background: 'transparent', plotBackground: 'transparent'};
const UNSEEN_PIXELS = 0.5;
const noLabel = () => '';

/** The line and its area, filling `width` by `height` exactly. */
function Plot({points, bounds, width, height, color, interaction}) {
  return (
    <View
      aria-hidden
      style={{position: 'absolute', top: -MARGIN.top, left: -MARGIN.left}}>
      <LineChart
        data={points.map(({time, value}) => ({time, value: Number(value)}))}
        xKey="time"
        series={[{yKey: 'value', color, strokeWidth: 2}]}
        width={width + MARGIN.left + MARGIN.right}
        height={height + MARGIN.top + MARGIN.bottom}
        yDomain={bounds}
        theme={THEME}
        area
        areaFill={{fromOpacity: 0.22, toOpacity: 0}}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        interaction={interaction}
      />
    </View>
  );
}

/** Most ticks move the line by less than can be seen, and drawing it is costly. */
function looksTheSame(drawn, next) {
  const isUnmoved = (_, at) => {
    const [was, is] = [drawn, next].map(plot => placeIn(plot, plot.points[at]));
    return Math.hypot(is.x - was.x, is.y - was.y) < UNSEEN_PIXELS;
  };
  return (
    drawn.color === next.color &&
    drawn.points.length === next.points.length &&
    next.points.every(isUnmoved)
  );
}

export default memo(Plot, looksTheSame);
