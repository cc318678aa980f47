import {spanStartOf} from '@exchange/core/candles';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {radius, size} from '../../../styles';
import {BADGE_SIZE, SideBadge} from './SideBadge';
import {barsBetween, highestOf, lowestOf} from './bars';
import {centreOf, widthOfBar} from './shapes';
import {describeTrades, timeOf} from './words';

const LEAST_GAP = 36;
const CLEARANCE = BADGE_SIZE / 2 + 8;

/** Each group holds the trades of one side from its first trade's bar until `reachMs` later. */
function groupTrades(trades, barMs, reachMs) {
  const groups = [];
  const latest = {};
  for (const trade of trades) {
    const {side} = trade;
    if (!latest[side] || trade.time >= latest[side].time + reachMs) {
      latest[side] = {side, time: spanStartOf(trade.time, barMs), trades: []};
      groups.push(latest[side]);
    }
    latest[side].trades.push(trade);
  }
  return groups;
}

/** Buys go under the bars at their place, and sales over them. */
function heightOf({side, time}, bars, plot, kind) {
  const reachMs = (plot.barMs * BADGE_SIZE) / widthOfBar(plot) / 2;
  const middleMs = time + plot.barMs / 2;
  const near = barsBetween(
    bars,
    plot.barMs,
    middleMs - reachMs,
    middleMs + reachMs,
  );
  const drawn =
    kind === 'line' ? near.map(({close}) => ({high: close, low: close})) : near;
  if (drawn.length === 0) return side === 'buy' ? plot.valueHeight : 0;
  return side === 'buy'
    ? plot.y(lowestOf(drawn).low) + CLEARANCE
    : plot.y(highestOf(drawn).high) - CLEARANCE;
}

/** The user's trades, oldest first. `onOpen` gets those of the marker that is tapped. */
export function Markers({plot, bars, kind, trades, asset, onOpen}) {
  const {barMs} = plot;
  // Rounded, so that panning cannot regroup them.
  const reachMs = Math.ceil(LEAST_GAP / widthOfBar(plot).toFixed(3)) * barMs;
  const groups = useMemo(
    () => groupTrades(trades, barMs, reachMs),
    [trades, barMs, reachMs],
  );
  const edge = BADGE_SIZE / 2;
  return groups
    .map(group => ({group, x: centreOf(plot, group)}))
    .filter(({x}) => x >= 0 && x <= plot.width)
    .map(({group, x}) => {
      const y = heightOf(group, bars, plot, kind);
      return (
        <Placed
          key={group.trades[0].id}
          x={Math.round(Math.max(x, edge))}
          y={Math.round(Math.max(edge, Math.min(y, plot.height - edge)))}
          {...{group, barMs, asset, onOpen}}
        />
      );
    });
}

const Placed = memo(function Placed({x, y, ...marker}) {
  return (
    <View style={[styles.place, {left: x, top: y}]}>
      <Marker {...marker} />
    </View>
  );
});

const Marker = memo(function Marker({group, barMs, asset, onOpen}) {
  const {side, time, trades} = group;
  const words = describeTrades(trades, asset, usePrint());
  return (
    <Touchable
      label={`${words}, ${trades.length > 1 ? 'from ' : ''}${timeOf(time, barMs)}`}
      onPress={() => onOpen(trades)}
      style={styles.target}>
      <SideBadge side={side} count={trades.length} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  place: {position: 'absolute', margin: -size.target / 2},
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
