import {PRICE_RANGES} from '@exchange/core/candles';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useDispatch} from 'react-redux';
import {Row, Segmented} from '../../components';
import {preferencesChanged} from '../../store/preferences';
import {useTheme} from '../../styles';

const RANGES = Object.keys(PRICE_RANGES).map(value => ({value, label: value}));

/** The icon font has no candlesticks. */
const pictureOf = path =>
  function Picture({color}) {
    return (
      <Svg width={20} height={20}>
        <Path
          d={path}
          fill="none"
          stroke={useTheme().colors[color]}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };

const KINDS = [
  {value: 'line', label: 'Line', Picture: pictureOf('M2 14l5-6 4 4 7-8')},
  {
    value: 'candles',
    label: 'Candles',
    Picture: pictureOf('M6 2v4M6 14v4M4 6h4v8H4zM14 4v4M14 13v3M12 8h4v5h-4z'),
  },
];

/** The range, and line or candles, which the device remembers. */
export const ChartChoices = memo(function ChartChoices({range, onRange, kind}) {
  const dispatch = useDispatch();
  return (
    <Row wrap gap={6} style={styles.choices}>
      <Segmented
        compact
        label="Chart range"
        options={RANGES}
        value={range}
        onChange={onRange}
        style={styles.ranges}
      />
      <Segmented
        compact
        label="Kind of chart"
        options={KINDS}
        value={kind}
        onChange={chartKind => dispatch(preferencesChanged({chartKind}))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  choices: {maxWidth: '100%'},
  ranges: {flexGrow: 1, flexShrink: 1},
});
