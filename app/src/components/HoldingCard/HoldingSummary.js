import {pairOf} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {fromEur} from '@exchange/core/money';
import {unrealisedProfit} from '@exchange/core/performance';
import {amountHeld} from '@exchange/core/portfolio';
import {View} from 'react-native';
import {AssetCard, ChangePill, Row, Text, Touchable} from '..';
import {Freshness} from '../Freshness';
import {UNKNOWN, useValuation} from '../../hooks/useValuation';
import {makeStyles, space} from '../../styles';
import {goTo} from '../../utils/navigation';

const Fact = ({label, children, style}) => (
  <View style={[{maxWidth: '100%'}, style]}>
    <Text variant="small" color="white">
      {label}
    </Text>
    {children}
  </View>
);

function averageCostText({averageCost}, {convert, currency, gbpRate}) {
  if (convert(averageCost) === null) return UNKNOWN;
  return formatPrice(fromEur(averageCost, currency, gbpRate), currency);
}

/** One coin's value, cost and return, or nothing while none is held. */
export function HoldingSummary({asset, isLink = true}) {
  const styles = useStyles();
  const valuation = useValuation();
  const {coins, print, show, showEur, showChange} = valuation;
  const holding = coins.find(coin => coin.asset === asset);
  if (!holding) return null;

  const profit = unrealisedProfit([holding]);
  const value = show(holding.value);
  const amount = print.amount(amountHeld(holding), asset);
  const card = (
    <AssetCard asset={asset}>
      <Row wrap>
        <Text variant="label" color="white">
          My holding
        </Text>
        <Freshness pairs={[pairOf(asset, 'EUR')]} color="white" />
      </Row>
      <Row justify="space-between" align="baseline" wrap>
        <Text variant="headline" color="white" style={styles.amount}>
          {value}
        </Text>
        <Text weight="semibold" color="white" style={styles.amount}>
          {amount}
        </Text>
      </Row>
      <View style={styles.rule} />
      <Row justify="space-between" wrap>
        <Fact label="Average cost">
          <Text weight="semibold" color="white">
            {averageCostText(holding, valuation)}
          </Text>
        </Fact>
        {profit && (
          <Fact
            label={`Return on ${showEur(profit.from)}`}
            style={styles.profit}>
            <ChangePill
              kind="white"
              percent={profit.percent}
              text={showChange(profit)}
            />
          </Fact>
        )}
      </Row>
    </AssetCard>
  );
  if (!isLink) return card;
  return (
    <Touchable
      label={`My holding, ${value}, ${amount}`}
      onPress={() => goTo('Holding', {asset})}>
      {card}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  amount: {flexShrink: 1, minWidth: 0},
  profit: {alignItems: 'flex-end'},
  rule: {
    height: 1,
    marginVertical: space.m,
    opacity: 0.3,
    backgroundColor: colors.white,
  },
}));
