import {splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {SIDES} from '@exchange/core/pricing';
import {memo} from 'react';
import {View} from 'react-native';
import {Row, Text} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {makeStyles, radius, space, useTextScale} from '../../../styles';
import {SideBadge} from './SideBadge';
import {countOf, figuresOf, timeOf} from './words';

const ROOM_FOR_ONE_LINE = 780;
const ROOM_FOR_FOUR = 320;
const ROOM_FOR_FOUR_TINY = 420;
const TINY_PRICE = 0.0001;

const Words = memo(function Words(props) {
  return <Text variant="small" numberOfLines={1} {...props} />;
});

/**
 * One bar's figures and the user's `trades` in it. The `last` price sets its
 * layout, since a height that changed with the bar would move the chart.
 */
export function Readout({bar, barMs, pair, last, trades, width}) {
  const styles = useStyles();
  const room = width / useTextScale();
  const {Volume, ...prices} = figuresOf(bar, pair);
  const isLine = room >= ROOM_FOR_ONE_LINE;
  const isPaired =
    room < (last < TINY_PRICE ? ROOM_FOR_FOUR_TINY : ROOM_FOR_FOUR);
  const layout = (isLine && 'inline') || (isPaired ? 'half' : 'quarter');
  const figures = Object.entries(
    layout === 'quarter' ? prices : {...prices, Volume},
  ).map(([name, text]) => <Fact key={name} {...{name, text, layout}} />);
  const hasTrades = trades.length > 0;
  return (
    <View style={styles.readout} testID="readout">
      <Row gap={isLine ? space.l : space.xs} style={styles.heading}>
        <Words weight="semibold" style={styles.time}>
          {timeOf(bar.time, barMs)}
        </Words>
        {isLine && figures}
        {layout === 'quarter' && !hasTrades && (
          <Words color="muted" style={styles.rest}>
            {`· volume ${Volume}`}
          </Words>
        )}
        {hasTrades && <Trades trades={trades} pair={pair} />}
      </Row>
      {!isLine && (
        <Row gap={0} wrap>
          {figures}
        </Row>
      )}
    </View>
  );
}

const Fact = memo(function Fact({name, text, layout}) {
  const styles = useStyles();
  return (
    <View style={styles[layout]}>
      <Words color="muted" modest={layout === 'half'}>
        {name}
      </Words>
      <Words weight="semibold" modest={layout === 'half'}>
        {text}
      </Words>
    </View>
  );
});

const Trades = memo(function Trades({trades, pair}) {
  const styles = useStyles();
  const print = usePrint();
  const {asset} = splitPair(pair);
  const [{amount, price, currency}] = trades;
  const sides = SIDES.map(side =>
    trades.filter(trade => trade.side === side),
  ).filter(({length}) => length > 0);
  return (
    <Row gap={space.xs} justify="flex-end" style={styles.rest}>
      {sides.map(([{side}]) => (
        <SideBadge key={side} side={side} />
      ))}
      <Words color="muted" style={styles.shrinking}>
        {trades.length === 1
          ? `${print.amount(amount, asset)} at ${formatPrice(price, currency)}`
          : sides.map(countOf).join(', ')}
      </Words>
    </Row>
  );
});

const useStyles = makeStyles(({colors}) => ({
  readout: {
    gap: space.xxs,
    paddingVertical: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  heading: {minHeight: 22},
  time: {flexShrink: 1},
  rest: {flex: 1},
  shrinking: {flexShrink: 1},
  inline: {flexDirection: 'row', gap: space.xs},
  quarter: {width: '25%'},
  half: {minWidth: '50%', flexDirection: 'row', gap: space.xs},
}));
