import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';

const HEIGHT = 28;
const STROKE = 1.5;

function coordinatesOf(prices, width) {
  const values = prices.map(Number);
  const low = Math.min(...values);
  const span = Math.max(...values) - low;
  return values.map((value, index) => {
    const x = STROKE + (index / (values.length - 1)) * (width - 2 * STROKE);
    const share = span === 0 ? 0.5 : (value - low) / span;
    const y = HEIGHT - STROKE - share * (HEIGHT - 2 * STROKE);
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
}

/** The shape of a day's `prices`. It keeps its room while they are missing. */
export const Sparkline = memo(function Sparkline({prices, color, width = 52}) {
  return (
    <View aria-hidden style={{width, height: HEIGHT}}>
      {prices?.length > 1 && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={coordinatesOf(prices, width).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});
