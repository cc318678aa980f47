import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Grid, TimeAxis, ValueAxis} from '../../../components/Chart/Axes';
import {Levels} from '../../../components/Chart/Levels';
import {AtHeight, ChartText, Dot, Layer} from '../../../components/Chart/parts';
import {useTheme} from '../../../styles';
import {Crosshair} from './Crosshair';
import {Extreme, roomOfExtreme} from './Extreme';
import {Series} from './Series';
import {highestOf, lowestOf} from './bars';
import {centreOf} from './shapes';

const Backdrop = memo(function Backdrop({plot, kind}) {
  return (
    <>
      <Grid plot={plot} />
      {kind === 'candles' && (
        <AtHeight y={plot.height - 8} style={styles.volume}>
          <ChartText>Volume</ChartText>
        </AtHeight>
      )}
    </>
  );
});

/** All that is only looked at. A tick reaches the live bar and the price's tag. */
export function Picture({scene, kind, levels, pointed, currency, isLive}) {
  const {colors} = useTheme();
  const {plot, bars, live, mostVolume} = scene;
  const outline = useMemo(
    () =>
      bars.flatMap(({time, high, low}) =>
        [high, low].map(value => ({time, value})),
      ),
    [bars],
  );
  const xOf = bar => Math.min(Math.max(centreOf(plot, bar), 0), plot.width);
  const extreme = (name, bar, price) =>
    bar && (
      <Extreme
        {...{plot, name, price, currency}}
        x={xOf(bar)}
        closeY={kind === 'line' ? plot.y(bar.close) : undefined}
      />
    );
  const highest = highestOf([scene.highest, live].filter(Boolean));
  const lowest = lowestOf([scene.lowest, live].filter(Boolean));
  const taken = highest
    ? outline.concat(
        roomOfExtreme(plot, xOf(highest), highest.high),
        roomOfExtreme(plot, xOf(lowest), lowest.low),
      )
    : outline;
  return (
    <Layer>
      <Backdrop plot={plot} kind={kind} />
      <TimeAxis
        plot={plot}
        takenX={pointed ? centreOf(plot, pointed) : undefined}
      />
      <ValueAxis plot={plot} taken={levels.map(({tagY}) => tagY)} />
      <Series {...{plot, kind, bars, mostVolume}} testID="past prices" />
      {live && (
        <Series
          {...{plot, kind, mostVolume}}
          bars={[live]}
          previous={bars.at(-1)}
          testID="live price"
        />
      )}
      <Levels plot={plot} levels={levels} points={taken} />
      {highest?.high !== lowest?.low && (
        <>
          {extreme('High', highest, highest.high)}
          {extreme('Low', lowest, lowest.low)}
        </>
      )}
      {live && kind === 'line' && (
        <Dot
          x={centreOf(plot, live)}
          y={plot.y(live.close)}
          color={colors.link}
          hasHalo={isLive}
        />
      )}
      {pointed && <Crosshair plot={plot} bar={pointed} kind={kind} />}
    </Layer>
  );
}

const styles = StyleSheet.create({volume: {right: 6}});
