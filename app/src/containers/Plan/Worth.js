import {splitPair} from '@exchange/core/assets';
import {formatPercent, formatPrice} from '@exchange/core/format';
import {Decimal, roundFiat} from '@exchange/core/money';
import {percentChange} from '@exchange/core/tickers';
import {View} from 'react-native';
import {AssetCard, ChangePill, Figure, Row, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {usePrint} from '../../hooks/usePrint';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectTicker} from '../../store/market';
import {makeStyles, space} from '../../styles';

const Fact = ({label, value}) => (
  <View accessible>
    <Text variant="small" color="white">
      {label}
    </Text>
    <Text weight="semibold" color="white">
      {value}
    </Text>
  </View>
);

/** What the coins that a plan has bought are worth, beside what they cost. */
export function Worth({plan: {pair, amount, invested, averagePrice}}) {
  const styles = useStyles();
  const print = usePrint();
  const {asset, currency} = splitPair(pair);
  const price = useVisibleSelector(state => selectTicker(state, pair)?.last);
  const worth = price && roundFiat(Decimal(amount).times(price));
  const percent = worth && percentChange(invested, worth);
  return (
    <AssetCard asset={asset}>
      <Row justify="space-between">
        <Text variant="label" color="white">
          Worth now
        </Text>
        <Freshness pairs={[pair]} color="white" />
      </Row>
      <Row wrap justify="space-between" style={styles.headline}>
        <Figure
          variant="total"
          color="white"
          text={worth ? print.amount(worth, currency) : '—'}
          style={styles.worth}
        />
        {worth && (
          <ChangePill
            kind="white"
            percent={percent}
            text={`${print.amount(Decimal(worth).minus(invested), currency, {signed: true})} (${formatPercent(percent)})`}
          />
        )}
      </Row>
      <View style={styles.rule} />
      <Row wrap justify="space-between">
        <Fact label="Invested" value={print.amount(invested, currency)} />
        <Fact label="Bought" value={print.amount(amount, asset)} />
        <Fact
          label="Average price"
          value={formatPrice(averagePrice, currency)}
        />
      </Row>
    </AssetCard>
  );
}

const useStyles = makeStyles(({colors}) => ({
  headline: {rowGap: 0},
  worth: {flexGrow: 1, flexBasis: 160},
  rule: {
    height: 1,
    marginVertical: space.m,
    backgroundColor: colors.white,
    opacity: 0.25,
  },
}));
