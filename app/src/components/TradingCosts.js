import {pairOf} from '@exchange/core/assets';
import {formatPrice, formatRate} from '@exchange/core/format';
import {
  PAYMENT_FEE_RATE,
  TRADING_FEE_RATE,
  priceTrade,
} from '@exchange/core/pricing';
import {StyleSheet} from 'react-native';
import {Card, Divider, IconDisc, Row, Stack, Text} from '.';
import {useVisibleSelector} from '../hooks/useVisibleSelector';
import {selectTicker} from '../store/market';
import {radius, space, useTextScale} from '../styles';
import {formatUnhidden} from '../utils/amounts';
import {Freshness} from './Freshness';

const SAMPLE_SUM = '250';
const CARD_WIDTH = 230;

const WAYS_TO_PAY = [
  {
    payMethod: 'balance',
    icon: 'wallet-outline',
    title: 'From your cash',
    rates: [TRADING_FEE_RATE],
    detail: 'On every buy, sell or conversion',
  },
  {
    payMethod: 'card',
    icon: 'credit-card-outline',
    title: 'By card or e-wallet',
    rates: [TRADING_FEE_RATE, PAYMENT_FEE_RATE],
    detail: 'On a buy by card, Skrill or Neteller',
  },
];

/** The fee of each way to pay, with a buy of bitcoin priced as an order would be. */
export function TradingCosts({currency, note}) {
  const pair = pairOf('BTC', currency);
  const price = useVisibleSelector(state => selectTicker(state, pair)?.last);
  const flexBasis = CARD_WIDTH * useTextScale();
  return (
    <Stack>
      <Row gap={space.m} align="stretch" wrap>
        {WAYS_TO_PAY.map(({payMethod, icon, title, rates, detail}) => (
          <Card key={payMethod} style={[styles.card, {flexBasis}]}>
            <Row>
              <IconDisc name={icon} size={32} />
              <Text weight="semibold" style={styles.shrinks}>
                {title}
              </Text>
            </Row>
            <Text variant="total">{rates.map(formatRate).join(' + ')}</Text>
            <Text variant="label" weight="regular" color="muted">
              {detail}
            </Text>
            <Divider style={styles.divider} />
            <Sample {...{pair, currency, price, payMethod}} />
          </Card>
        ))}
      </Row>
      <Row wrap>
        <Text
          variant="label"
          weight="regular"
          color="muted"
          style={styles.shrinks}>
          {price && `At ${formatPrice(price, currency)} for one bitcoin. `}
          {note}
        </Text>
        <Freshness pairs={[pair]} />
      </Row>
    </Stack>
  );
}

function Sample({currency, ...terms}) {
  const trade =
    terms.price && priceTrade({...terms, side: 'buy', fiatAmount: SAMPLE_SUM});
  return [
    [`${formatUnhidden(SAMPLE_SUM, currency)} buys`, trade?.amount, 'BTC'],
    ['Fees within that', trade?.fee, currency],
  ].map(([label, value, asset]) => (
    <Row key={label} justify="space-between" wrap style={styles.line}>
      <Text variant="label" weight="regular" color="muted">
        {label}
      </Text>
      <Text variant="label">{value ? formatUnhidden(value, asset) : '–'}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, gap: 6, borderRadius: radius.card},
  shrinks: {flexShrink: 1},
  divider: {marginVertical: space.xs},
  line: {rowGap: 0},
});
