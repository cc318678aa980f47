import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';

/** The room that chart-kit keeps around a plot without labels. */
const MARGIN = {top: 16, right: 18, bottom: 12, left: 10};
const THEME = {background: 'transparent', plotBackground: 'transparent'};
const UNSEEN_PIXELS = 0.5;
const noLabel = () => '';

/** chart-kit's line and the area under it, filling the plot exactly. */
export const AreaLine = memo(function AreaLine({plot, points, color}) {
  const [min, max] = plot.y.domain();
  return (
    <View style={styles.outset}>
      <LineChart
        data={points.map(({time, value}) => ({time, value: Number(value)}))}
        xKey="time"
        series={[{yKey: 'value', color, strokeWidth: 2}]}
        width={plot.width + MARGIN.left + MARGIN.right}
        height={plot.height + MARGIN.top + MARGIN.bottom}
        yDomain={{min, max}}
        theme={THEME}
        area
        areaFill={{fromOpacity: 0.22, toOpacity: 0}}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={noLabel}
        formatYLabel={noLabel}
      />
    </View>
  );
}, looksTheSame);

/** Most ticks move the line by less than can be seen, and drawing it is costly. */
function looksTheSame(drawn, next) {
  function isUnmoved({time, value}, at) {
    const was = drawn.points[at];
    const across = next.plot.x(time) - drawn.plot.x(was.time);
    const down = next.plot.y(value) - drawn.plot.y(was.value);
    return Math.hypot(across, down) < UNSEEN_PIXELS;
  }
  return (
    drawn.color === next.color &&
    drawn.points.length === next.points.length &&
    next.points.every(isUnmoved)
  );
}

const styles = StyleSheet.create({
  outset: {position: 'absolute', top: -MARGIN.top, left: -MARGIN.left},
});
