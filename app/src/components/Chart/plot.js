// Positions are plain numbers. Whatever is printed or traded is a decimal string.
import {formatRounded} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {tickStep, ticks} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {MODEST_TEXT_SCALE, space} from '../../styles';

export const CHARACTER_WIDTH = 6.2;
const ROOM_FOR_A_TICK = 36;
const TIME_AXIS_HEIGHT = 24;
const TAG_DIGITS = 4;
const DRAGGED_DIGITS = 5;
const FLAT_SPREAD = 0.01;

export const widthOfText = (text, textScale) =>
  Math.ceil(text.length * CHARACTER_WIDTH * textScale);

/** Bounds that leave `headroom` around the values, and put flat ones in the middle. */
export function boundsAround([low, high], headroom) {
  const margin = (high - low) * headroom || high * FLAT_SPREAD || 1;
  return [low - margin, high + margin];
}

/** Cash has no decimals or at least two. */
const placesOf = ({e: exponent}) => (exponent < 0 ? Math.max(2, -exponent) : 0);

/** A dragged price, with no more digits than a hand can mean. */
export function roundPrice(value) {
  const price = Decimal(String(value)).precision(
    DRAGGED_DIGITS,
    Decimal.ROUND_HALF_UP,
  );
  return (price.gte(10) ? price.decimalPlaces(2) : price).toFixed();
}

function valueAxisOf([min, max], height, currency) {
  const count = Math.max(2, height / ROOM_FOR_A_TICK / Math.SQRT2);
  const places = placesOf(Decimal(String(tickStep(min, max, count))));
  const lastDigit = Decimal(String(max)).shiftedBy(1 - TAG_DIGITS);
  const tagPlaces = Math.max(places, placesOf(lastDigit));
  return {
    marks: ticks(min, max, count)
      .filter(value => value >= 0)
      .map(value => ({
        value,
        text: formatRounded(String(value), currency, places),
      })),
    tagOf: value => formatRounded(value, currency, tagPlaces),
  };
}

/**
 * The room inside a chart's axes. `x` places a time and `y` a value in `bounds`,
 * which fill all but the lowest `footHeight`. `marks` are the round values, and
 * `tagOf` writes any other value to fit beside them.
 */
export function plotOf({
  width,
  height,
  times,
  bounds,
  currency,
  textScale,
  hasTimeAxis = true,
  hasValueAxis = true,
  hasTags = true,
  footHeight = 0,
}) {
  const scale = Math.min(textScale, MODEST_TEXT_SCALE);
  const innerHeight = height - (hasTimeAxis ? TIME_AXIS_HEIGHT * scale : 0);
  const valueHeight = innerHeight - footHeight;
  const {marks, tagOf} = valueAxisOf(bounds, valueHeight, currency);
  const texts = marks.map(({text}) => text);
  if (hasTags) texts.push(tagOf(String(bounds[1])));
  const axisWidth = hasValueAxis
    ? Math.max(0, ...texts.map(text => widthOfText(text, scale))) + space.gutter
    : space.m;
  const innerWidth = width - axisWidth;
  return {
    width: innerWidth,
    height: innerHeight,
    valueHeight,
    axisWidth,
    textScale: scale,
    x: scaleLinear(times, [0, innerWidth]),
    y: scaleLinear(bounds, [valueHeight, 0]),
    marks: marks.map(mark => (hasValueAxis ? mark : {...mark, text: ''})),
    tagOf,
  };
}
