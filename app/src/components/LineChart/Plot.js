import {memo} from 'react';
import {View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';

/** The room that chart-kit keeps around a plot without labels. */
const MARGIN = {top: 16, right: 18, bottom: 12, left: 10};
const THEME = {background: 'transparent', plotBackground: 'transparent'};
const noLabel = () => '';

/** The line and its area, filling `width` by `height` exactly. */
export const Plot = memo(function Plot({
  points,
  bounds,
  width,
  height,
  color,
  interaction,
}) {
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
});
