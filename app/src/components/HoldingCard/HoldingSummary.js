import {pairOf} from '@exchange/core/assets';
import {returnOn} from '@exchange/core/performance';
import {View} from 'react-native';
import {AssetCard, ChangePill, Row, Text, Touchable} from '..';
import {Freshness} from '../Freshness';
import {useValuation} from '../../hooks/useValuation';
import {makeStyles, space} from '../../styles';
import {goTo} from '../../utils/navigation';
import {figuresOf} from './figures';

const Fact = ({label, children, style}) => (
  <View style={[{maxWidth: '100%'}, style]}>
    <Text variant="small" color="white">
      {label}
    </Text>
    {children}
  </View>
);

/** One coin's value, cost and return, or nothing while none is held. */
export function HoldingSummary({asset, isLink = true}) {
  const styles = useStyles();
  const valuation = useValuation();
  const {coins, show, showChange, showPrice} = valuation;
  const holding = coins.find(coin => coin.asset === asset);
  if (!holding) return null;

  const {performance} = holding;
  const profit = returnOn([performance]);
  const {value, amount, direction, isEstimate} = figuresOf(holding, valuation);
  const card = (
    <AssetCard asset={asset}>
      <Row wrap>
        <Text variant="label" color="white">
          Your position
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
        <Fact label={isEstimate ? 'Estimated cost' : 'Average cost'}>
          <Text weight="semibold" color="white">
            {showPrice(performance.averageCost)}
          </Text>
        </Fact>
        {profit && (
          <Fact label={`Return on ${show(profit.cost)}`} style={styles.profit}>
            <ChangePill
              kind="white"
              percent={direction}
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
      label={`Your position, ${value}, ${amount}`}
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
