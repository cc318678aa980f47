import {splitPair} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {unrealisedProfit} from '@exchange/core/performance';
import {View} from 'react-native';
import {UNKNOWN, useValuation} from '../hooks/useValuation';
import {totalOf} from '../utils/amounts';
import {Section, Text, ValueRow} from '.';
import {Freshness} from './Freshness';

function colorOf(profit = 0) {
  if (Decimal(profit).abs().lt('0.005')) return undefined;
  return Decimal(profit).isNegative() ? 'loss' : 'gain';
}

/** Cost, profit and fees of one asset, or without one of the whole account. */
export function Performance({asset}) {
  const {balances, currency, pairs, showEur, showChange} = useValuation();
  const counted = balances.filter(each => !asset || each.asset === asset);
  const priced = pairs.filter(
    pair => !asset || splitPair(pair).asset === asset,
  );
  const unrealised = unrealisedProfit(counted);
  const realised = totalOf(counted, 'realisedProfit');
  return (
    <Section title="Performance" aside={<Freshness pairs={priced} />}>
      <View>
        <ValueRow
          label="Cost of coins held"
          value={showEur(unrealised?.from ?? null)}
        />
        <ValueRow
          label="Unrealised profit"
          value={unrealised ? showChange(unrealised) : UNKNOWN}
          color={colorOf(unrealised?.amount)}
        />
        <ValueRow
          label="Realised profit"
          value={showEur(realised, {signed: true})}
          color={colorOf(realised)}
        />
        <ValueRow
          label="Fees paid"
          value={showEur(totalOf(counted, 'feesPaid'))}
        />
      </View>
      <Text variant="small" color="muted">
        Cost is the average that you paid, fees included. Profit is realised
        when you sell.
        {currency !== 'EUR' &&
          ' These figures are kept in euros and shown at today’s rate.'}
      </Text>
    </Section>
  );
}
