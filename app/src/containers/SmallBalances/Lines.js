import {assetOf} from '@exchange/core/assets';
import {formatPrice, formatRate} from '@exchange/core/format';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {
  AssetIcon,
  Icon,
  ListRow,
  Receipt,
  Row,
  Text,
  ValueRow,
} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {totalOf} from '../../utils/amounts';

/** One small balance. With `onToggle` it is a checkbox. */
export function Line({
  item: {asset, amount, price, total},
  currency,
  isChosen,
  onToggle,
}) {
  const print = usePrint();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChosen}
      onPress={onToggle}
      left={<AssetIcon asset={asset} />}
      title={assetOf(asset).name}
      detail={`${print.amount(amount, asset)} at ${formatPrice(price, currency)}`}
      right={
        <Row>
          <Text weight="semibold">{print.amount(total, currency)}</Text>
          {onToggle && (
            <Icon
              name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isChosen ? 'link' : 'muted'}
            />
          )}
        </Row>
      }
    />
  );
}

export const Totals = ({items, currency, label}) => (
  <Receipt label={label} total={totalOf(items, 'total')} asset={currency}>
    <ValueRow
      label={`Fee, already deducted (${formatRate(TRADING_FEE_RATE)})`}
      value={totalOf(items, 'fee')}
      asset={currency}
    />
  </Receipt>
);
