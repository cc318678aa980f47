import {extent, least} from 'd3-array';
import {curveStepAfter, line} from 'd3-shape';
import {Path} from 'react-native-svg';
import {space, useTheme} from '../../styles';
import {AtHeight, ChartText, Drawing, TAG_HEIGHT} from './parts';
import {CHARACTER_WIDTH} from './plot';

/** The label goes next to its line or, where the values would cross it there, clear of both. */
function labelHeight(plot, endY, label, values) {
  const width = label.length * CHARACTER_WIDTH * plot.textScale + space.m;
  const from = plot.width - width;
  const behind = values.filter(({time}) => plot.x(time) >= from);
  const [top, bottom] = extent(behind, ({value}) => plot.y(value));
  const half = TAG_HEIGHT / 2;
  const fits = y =>
    y >= -space.xs && y + half <= plot.height && Math.abs(y - endY) > half - 1;
  const isClear = y => y - half >= bottom || y + half <= top;
  const heights = [endY + half, endY - half, bottom + half, top - half].filter(
    fits,
  );
  return least(heights.filter(isClear), y => Math.abs(y - endY)) ?? heights[0];
}

/** A dashed, stepped line beside `values`, with its label at the end. */
export function Steps({plot, points, label, values}) {
  const {colors} = useTheme();
  const last = points.at(-1);
  const path = line(
    ({time}) => plot.x(time),
    ({value}) => plot.y(value),
  ).curve(curveStepAfter);
  const [start, end] = plot.x.domain();
  return (
    <>
      <Drawing plot={plot}>
        <Path
          d={path([
            {...points[0], time: start},
            ...points,
            {...last, time: end},
          ])}
          fill="none"
          stroke={colors.paidIn}
          strokeWidth={1.25}
          strokeDasharray="4 3"
        />
      </Drawing>
      <AtHeight
        y={labelHeight(plot, plot.y(last.value), label, values)}
        style={{right: plot.axisWidth + space.m}}>
        <ChartText weight="semibold" color="onBar">
          {label}
        </ChartText>
      </AtHeight>
    </>
  );
}
