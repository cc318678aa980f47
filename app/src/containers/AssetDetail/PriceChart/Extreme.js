import {formatPrice} from '@exchange/core/format';
import {range} from 'd3-array';
import {memo} from 'react';
import {View} from 'react-native';
import {AtHeight, ChartText} from '../../../components/Chart/parts';
import {makeStyles, radius} from '../../../styles';

const LEAD = 14;
const WIDEST = 140;
const POINT_EVERY = 4;

const isLeftOf = (plot, x) => x > plot.width / 2;

/** Points along the words of an extreme at `x`, for other labels to keep clear of. */
export const roomOfExtreme = (plot, x, value) =>
  range(0, WIDEST * plot.textScale, POINT_EVERY).map(distance => ({
    time: plot.x.invert(isLeftOf(plot, x) ? x - distance : x + distance),
    value,
  }));

/**
 * Marks the highest or lowest price in sight. The line runs through closes, so
 * there a stem reaches from the line, at `closeY`, to a price that did not last.
 */
export const Extreme = memo(function Extreme({
  plot,
  name,
  price,
  currency,
  x,
  closeY,
}) {
  const styles = useStyles();
  const y = plot.y(price);
  const isOnLeft = isLeftOf(plot, x);
  const side = isOnLeft
    ? {right: plot.width + plot.axisWidth - x + LEAD + 2}
    : {left: x + LEAD + 2};
  const stem = closeY !== undefined && {
    left: x - 0.5,
    top: Math.min(y, closeY),
    height: Math.abs(y - closeY),
  };
  return (
    <>
      {stem && <View style={[styles.stem, stem]} />}
      <View style={[styles.lead, {top: y, left: isOnLeft ? x - LEAD : x}]} />
      <AtHeight y={y + (name === 'High' ? -4 : 4)} style={side}>
        <ChartText
          style={
            styles.words
          }>{`${name} ${formatPrice(price, currency)}`}</ChartText>
      </AtHeight>
    </>
  );
});

const useStyles = makeStyles(({colors}) => ({
  words: {borderRadius: radius.tag, backgroundColor: colors.veil},
  stem: {position: 'absolute', width: 1, backgroundColor: colors.link},
  lead: {
    position: 'absolute',
    width: LEAD,
    height: 1,
    backgroundColor: colors.outline,
  },
}));
