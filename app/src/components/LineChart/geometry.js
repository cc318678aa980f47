// Positions are plain numbers. Whatever is printed comes from decimal strings.
import {Decimal} from '@exchange/core/money';
import {
  eachDayOfInterval,
  eachHourOfInterval,
  eachMonthOfInterval,
  format,
} from 'date-fns';

// A step is at most twice the rough one, which leaves at least half as many lines.
const MOST_GRID_LINES = 6;
const HEADROOM = 0.06;

/** Bounds that keep the line off the edges, and put a flat one in the middle. */
export function valueBounds(points) {
  const values = points.map(({value}) => Number(value));
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = (high - low) * HEADROOM || Math.abs(high) * HEADROOM || 1;
  return {min: low - margin, max: high + margin};
}

/** Where a point falls in a plot of `points`, from its top left corner. */
export function placeIn({points, bounds, width, height}, {time, value}) {
  const start = points[0].time;
  return {
    x: ((time - start) / (points.at(-1).time - start || 1)) * width,
    y: ((bounds.max - value) / (bounds.max - bounds.min)) * height,
  };
}

/** Round values between the bounds, as decimal strings. */
export function gridValues({min, max}) {
  const roughStep = Decimal(String(max - min)).div(MOST_GRID_LINES);
  const step = [1, 2, 2.5, 5, 10]
    .map(digit => Decimal(digit).shiftedBy(roughStep.e))
    .find(candidate => candidate.gte(roughStep));
  const first = Decimal(String(Math.max(min, 0)))
    .div(step)
    .integerValue(Decimal.ROUND_CEIL);
  return Array.from({length: MOST_GRID_LINES}, (_, index) =>
    first.plus(index).times(step).toFixed(),
  ).filter(value => Number(value) <= max);
}

const TIME_AXES = {
  '1D': {
    moments: span =>
      eachHourOfInterval(span).filter(d => d.getHours() % 6 === 0),
    label: 'HH:mm',
    detail: 'EEE d MMM, HH:mm',
  },
  '1W': {moments: eachDayOfInterval, label: 'EEE', detail: 'EEE d MMM, HH:mm'},
  '1M': {
    moments: span => eachDayOfInterval(span).filter(d => d.getDay() === 1),
    label: 'd MMM',
    detail: 'EEE d MMM, HH:mm',
  },
  '1Y': {
    moments: span =>
      eachMonthOfInterval(span).filter(d => d.getMonth() % 2 === 0),
    label: 'MMM',
    detail: 'd MMM yyyy',
  },
};

/** Round moments of the device's own day, as `{time, text}`. */
export function timeLabels(range, start, end) {
  const {moments, label} = TIME_AXES[range];
  return moments({start, end}).map(date => ({
    time: date.getTime(),
    text: format(date, label),
  }));
}

export const describeTime = (range, time) =>
  format(time, TIME_AXES[range].detail);

export const nearestPoint = (points, time) =>
  points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time)
      ? point
      : nearest,
  );
