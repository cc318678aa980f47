import {formatPrice} from '@exchange/core/format';
import {memo} from 'react';
import {View} from 'react-native';
import {AtHeight, ChartText} from '../../../components/Chart/parts';
import {makeStyles, radius} from '../../../styles';

const LEAD = 14;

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
  const isOnLeft = x > plot.width / 2;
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
