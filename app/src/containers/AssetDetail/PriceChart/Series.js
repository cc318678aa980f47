import {memo, useId} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {Drawing} from '../../../components/Chart/parts';
import {useTheme} from '../../../styles';
import {candlesPath, isRising, linePaths, volumePath} from './shapes';

/** Bars as candles over their volume, or as a line that goes on from `previous`. */
export const Series = memo(function Series({kind, testID, ...props}) {
  const Kind = kind === 'candles' ? Candles : PriceLine;
  return (
    <Drawing plot={props.plot} testID={testID}>
      <Kind {...props} />
    </Drawing>
  );
});

/** Rising candles are hollow, so that colour is not the only cue. */
function Candles({plot, bars, mostVolume}) {
  const {colors} = useTheme();
  const falling = bars.filter(bar => !isRising(bar));
  return (
    <>
      <Path d={volumePath(plot, bars, mostVolume)} fill={colors.volume} />
      <Path
        d={candlesPath(plot, bars.filter(isRising))}
        stroke={colors.gain}
        fill={colors.card}
      />
      <Path
        d={candlesPath(plot, falling)}
        stroke={colors.loss}
        fill={colors.loss}
      />
    </>
  );
}

function PriceLine({plot, bars, previous}) {
  const {colors} = useTheme();
  const fade = `fade${useId().replace(/\W/g, '')}`;
  const {line, area} = linePaths(plot, bars, previous);
  return (
    <>
      <Defs>
        <LinearGradient
          id={fade}
          gradientUnits="userSpaceOnUse"
          {...{x1: 0, x2: 0, y1: 0, y2: plot.height}}>
          <Stop offset={0} stopColor={colors.link} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.link} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${fade})`} />
      <Path
        d={line}
        fill="none"
        stroke={colors.link}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
