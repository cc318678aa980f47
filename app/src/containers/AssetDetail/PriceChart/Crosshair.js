import {View} from 'react-native';
import {Line} from 'react-native-svg';
import {Dot, Drawing, Pill} from '../../../components/Chart/parts';
import {makeStyles, useTheme} from '../../../styles';
import {centreOf, widthOfBar} from './shapes';
import {shortTimeOf} from './words';

const ROOM_FOR_TIME = 120;
const HALF_A_TIME = 44;

/** Lights up one bar, and names its time on the axis. */
export function Crosshair({plot, bar, kind}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const x = centreOf(plot, bar);
  const upright = {x1: x, x2: x, y2: plot.height};
  return (
    <>
      <Drawing plot={plot}>
        {kind === 'candles' && (
          <Line
            {...upright}
            stroke={colors.link}
            strokeOpacity={0.12}
            strokeWidth={widthOfBar(plot)}
          />
        )}
        <Line {...upright} stroke={colors.muted} strokeDasharray="3 3" />
      </Drawing>
      {kind === 'line' && (
        <Dot x={x} y={plot.y(bar.close)} color={colors.link} hasHalo />
      )}
      <View
        style={[
          styles.time,
          {left: Math.max(x, HALF_A_TIME * plot.textScale)},
        ]}>
        <Pill fill="text" color="page">
          {shortTimeOf(bar.time, plot.barMs)}
        </Pill>
      </View>
    </>
  );
}

const useStyles = makeStyles(() => ({
  time: {
    position: 'absolute',
    bottom: 0,
    width: ROOM_FOR_TIME,
    marginLeft: -ROOM_FOR_TIME / 2,
    alignItems: 'center',
  },
}));
