import {splitPair} from '@exchange/core/assets';
import {formatPercent, formatPrice, formatVolume} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {percentChange} from '@exchange/core/tickers';
import {memo} from 'react';
import {View} from 'react-native';
import {ChangePill, Row, Text} from '../../components';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {useStatisticsQuery} from '../../store/charts';
import {selectTicker} from '../../store/market';
import {makeVariants, space, useTextScale} from '../../styles';

const REFRESH = {pollingInterval: 5 * 60_000, refetchOnMountOrArgChange: 60};
const LEAST_CELL_WIDTH = 100;

/** The year's figures are read now and then, so the day's keep them up to date. */
function figuresOf(ticker, year, {asset, currency}) {
  if (!ticker) return {};
  const {last, high24h, low24h} = ticker;
  const price = value => ({text: formatPrice(value, currency)});
  const change = percent => ({text: formatPercent(percent), percent});
  return {
    '24h high': price(high24h),
    '24h low': price(low24h),
    '24h volume': {text: formatVolume(ticker.volume24h, asset)},
    '24h change': change(ticker.change24hPct),
    '1Y high': year?.high1y && price(Decimal.max(year.high1y, high24h)),
    '1Y low': year?.low1y && price(Decimal.min(year.low1y, low24h)),
    '1Y change': year?.open1y && change(percentChange(year.open1y, last)),
  };
}

const cellOf = makeVariants(minWidth => ({
  width: '31%',
  flexGrow: 1,
  minWidth,
}));

/** The figures that `names` lists, in a grid or, if `packed`, close together. */
export const Statistics = memo(function Statistics({pair, names, packed}) {
  const sides = splitPair(pair);
  const ticker = useVisibleSelector(state => selectTicker(state, pair));
  const {data} = useStatisticsQuery(sides.currency, REFRESH);
  const figures = figuresOf(ticker, data?.[pair], sides);
  const cell = cellOf(LEAST_CELL_WIDTH * useTextScale());
  return (
    <Row wrap gap={space.s} style={packed && PACKED}>
      {names.map(name => (
        <Statistic
          key={name}
          name={name}
          style={packed ? null : cell}
          {...figures[name]}
        />
      ))}
    </Row>
  );
});

const PACKED = {columnGap: space.xl, flexShrink: 1};

const Statistic = memo(function Statistic({name, text = '–', percent, style}) {
  return (
    <View accessible style={style} testID={name}>
      <Text variant="small" color="muted">
        {name}
      </Text>
      {percent === undefined ? (
        <Text weight="semibold">{text}</Text>
      ) : (
        <ChangePill kind="figure" percent={percent} text={text} />
      )}
    </View>
  );
});
