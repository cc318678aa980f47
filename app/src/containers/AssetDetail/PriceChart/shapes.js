// Bars as SVG paths: a few elements, however many bars there are.
import {sum} from 'd3-array';

const BODY_SHARE = 0.6;
const WIDEST_BODY = 14;
const VOLUME_GAP = 6;

const round = number => Math.round(number * 10) / 10;

export const widthOfBar = ({x, barMs}) => x(barMs) - x(0);
export const centreOf = ({x, barMs}, {time}) => x(time + barMs / 2);

/** Odd, so that a body and its wick both fall on whole pixels. */
function bodyWidthOf(plot) {
  const wanted = Math.min(widthOfBar(plot) * BODY_SHARE, WIDEST_BODY);
  return Math.max(2 * Math.round((wanted - 1) / 2) + 1, 3);
}

const crisp = position => Math.floor(position) + 0.5;
const box = (x, width, top, bottom) =>
  `M${x - width / 2} ${top}h${width}V${bottom}h${-width}z`;

export const isRising = ({open, close}) => Number(close) >= Number(open);

export function candlesPath(plot, bars) {
  const width = bodyWidthOf(plot) - 1;
  return bars
    .map(bar => {
      const x = crisp(centreOf(plot, bar));
      const [high, low, open, close] = [
        bar.high,
        bar.low,
        bar.open,
        bar.close,
      ].map(price => crisp(plot.y(price)));
      const [top, bottom] = [Math.min(open, close), Math.max(open, close)];
      return `M${x} ${high}V${top}M${x} ${bottom}V${low}${box(x, width, top, bottom)}`;
    })
    .join('');
}

export function volumePath(plot, bars, mostVolume) {
  const width = bodyWidthOf(plot);
  const room = plot.height - plot.valueHeight - VOLUME_GAP;
  return bars
    .map(bar => {
      const share = Math.min(sum(bar.volumes) / mostVolume || 0, 1);
      const top = round(plot.height - share * room);
      return box(crisp(centreOf(plot, bar)), width, top, plot.height);
    })
    .join('');
}

/**
 * The line through the closes, and the area under it, both broken wherever the
 * feed was. It goes on from `previous` if that bar is just before the first.
 */
export function linePaths(plot, bars, previous) {
  const closeOf = bar => [centreOf(plot, bar), plot.y(bar.close)];
  const runs = [];
  bars.forEach((bar, index) => {
    const before = bars[index - 1] ?? previous;
    if (before?.time !== bar.time - plot.barMs) {
      runs.push([[plot.x(bar.time), plot.y(bar.open)]]);
    } else if (index === 0) {
      runs.push([closeOf(before)]);
    }
    runs.at(-1).push(closeOf(bar));
  });
  const through = run => `M${run.map(at => at.map(round).join(' ')).join('L')}`;
  return {
    line: runs.map(through).join(''),
    area: runs
      .map(run => `${through(run)}V${plot.height}H${round(run[0][0])}z`)
      .join(''),
  };
}
