import {isFiat, splitPair} from '@exchange/core/assets';
import {formatRate} from '@exchange/core/format';
import {feeRate} from '@exchange/core/pricing';
import {ValueRow} from '../../../components';
import {EntryReceipt} from '../../../components/EntryReceipt';
import {formatUnitPrice} from '../../../utils/amounts';
import {cashName, methodPhrase} from '../PayMethod';

function totalLabel({status, side, payMethod}, currency) {
  if (status !== 'filled') return 'Order total';
  if (!isFiat(currency)) return 'You received';
  if (side === 'sell') return `Added to your ${cashName(currency)}`;
  return `Paid ${methodPhrase(payMethod, currency)}`;
}

export function OrderReceipt({order}) {
  const {side, payMethod, amount, avgPrice, fee, total} = order;
  const {asset, currency} = splitPair(order.pair);
  // Its figures are only estimates, and its outcome says what it waits for.
  if (order.status === 'open') return null;
  const isFilled = order.status === 'filled';
  const charges = (
    <>
      {avgPrice && (
        <ValueRow
          label={isFilled ? 'Average price' : 'Price'}
          value={formatUnitPrice(avgPrice, currency)}
        />
      )}
      <ValueRow
        label={`Fees (${formatRate(feeRate(side, payMethod))})`}
        value={fee}
        asset={currency}
      />
    </>
  );
  return (
    <EntryReceipt
      kind="orders"
      item={order}
      charges={charges}
      total={{
        label: totalLabel(order, currency),
        value: total,
        asset: currency,
      }}>
      <ValueRow
        label={isFilled ? 'Filled amount' : 'Amount'}
        value={amount}
        asset={asset}
      />
    </EntryReceipt>
  );
}
