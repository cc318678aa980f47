import {splitPair} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {breakEvenPrice, returnOn} from '@exchange/core/performance';
import {View} from 'react-native';
import {UNKNOWN, useValuation} from '../hooks/useValuation';
import {totalOf} from '../utils/amounts';
import {Section, Text, ValueRow} from '.';
import {Freshness} from './Freshness';

function colorOf(profit) {
  if (Decimal(profit ?? 0).isZero()) return undefined;
  return Decimal(profit).isNegative() ? 'loss' : 'gain';
}

const knownTotalOf = (items, field) =>
  items.some(item => item[field] === null) ? null : totalOf(items, field);

/** Cost, profit and fees of one asset, or without one of the whole account. */
export function Performance({asset, style}) {
  const {everHeld, coins, pairs, show, showSigned, showChange, showPrice} =
    useValuation();
  const isCounted = each => !asset || each.asset === asset;
  const figuresOf = some =>
    some.filter(isCounted).map(({performance}) => performance);
  const [held, ever] = [coins, everHeld].map(figuresOf);
  const unrealised = returnOn(held);
  const realised = knownTotalOf(ever, 'realised');
  const averageCost = asset && held[0]?.averageCost;
  const priced = pairs.filter(pair => isCounted(splitPair(pair)));
  return (
    <Section
      title="Performance"
      aside={<Freshness pairs={priced} />}
      style={style}>
      <View>
        {held.length > 0 && (
          <>
            <ValueRow
              label="Cost of coins held"
              value={show(knownTotalOf(held, 'cost'))}
            />
            <ValueRow
              label="Unrealised profit"
              value={unrealised ? showChange(unrealised) : UNKNOWN}
              color={colorOf(unrealised?.amount)}
            />
          </>
        )}
        <ValueRow
          label="Realised profit"
          value={showSigned(realised)}
          color={colorOf(realised)}
        />
        <ValueRow label="Fees paid" value={show(knownTotalOf(ever, 'fees'))} />
        {averageCost && (
          <ValueRow
            label="Break-even price"
            value={showPrice(breakEvenPrice(averageCost))}
          />
        )}
      </View>
      <Text variant="small" color="muted">
        Cost is the average that you paid, fees included. Profit is realised
        when you sell.
        {averageCost &&
          ' A sale at the break-even price returns that cost after its fee.'}
      </Text>
    </Section>
  );
}
