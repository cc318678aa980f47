import {splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {Decimal, roundFiat} from '@exchange/core/money';
import {useSelector} from 'react-redux';
import {ChangePill, Text, ValueRow} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {selectBalance} from '../../../store/portfolio';

function useAverageCost(pair) {
  const {asset, currency} = splitPair(pair);
  return useSelector(
    state => selectBalance(state, asset)?.costs?.[currency]?.averageCost,
  );
}

/** What a priced sale would gain or lose against what its coins cost. A `label` makes it a row. */
export function Profit({pair, sale, label}) {
  const print = usePrint();
  const averageCost = useAverageCost(pair);
  if (!averageCost) return null;
  const cost = roundFiat(Decimal(sale.amount).times(averageCost));
  const profit = Decimal(sale.total).minus(cost);
  const sum = print.amount(profit, splitPair(pair).currency, {signed: true});
  const pill = (
    <ChangePill
      percent={profit.comparedTo(0)}
      text={`${sum} ${profit.isNegative() ? 'loss' : 'profit'}`}
    />
  );
  return label ? <ValueRow label={label} value={pill} /> : pill;
}

export function CostNote({pair}) {
  const {asset, currency} = splitPair(pair);
  const averageCost = useAverageCost(pair);
  return (
    <Text variant="small" color="muted">
      {averageCost
        ? `After fees, against your average cost of ${formatPrice(averageCost, currency)} per ${asset}.`
        : 'After fees.'}
    </Text>
  );
}
