import {splitPair} from '@exchange/core/assets';
import {formatPrice, formatRate} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {
  METHOD_NAMES,
  PAYMENT_FEE_RATE,
  TRADING_FEE_RATE,
  priceTrade,
} from '@exchange/core/pricing';
import {Receipt, Text, ValueRow} from '../../../components';
import {formatUnhidden} from '../../../utils/amounts';

/** Every line of the quote. */
export function Breakdown({quote, trade}) {
  const {asset, currency} = splitPair(trade.pair);
  const {value, tradingFee, paymentFee} = priceTrade(trade);
  const cash = sum => formatUnhidden(sum, currency);
  return (
    <Receipt
      label={trade.side === 'buy' ? 'Total' : 'You receive'}
      total={cash(quote.total)}>
      <ValueRow
        label={`Price per ${asset}`}
        value={formatPrice(quote.price, currency)}
      />
      <ValueRow label="Order value" value={cash(value)} />
      <ValueRow
        label={`Trading fee (${formatRate(TRADING_FEE_RATE)})`}
        value={cash(tradingFee)}
      />
      {trade.payMethod !== 'balance' && (
        <ValueRow
          label={`${METHOD_NAMES[trade.payMethod]} fee (${formatRate(PAYMENT_FEE_RATE)})`}
          value={cash(paymentFee)}
        />
      )}
    </Receipt>
  );
}

/** What a purchase costs beside the alternatives: paying from cash, and selling back. */
export function Comparison({quote, trade}) {
  const {currency} = splitPair(trade.pair);
  const inCash = side =>
    priceTrade({...trade, side, payMethod: 'balance'}).total;
  const saving = Decimal(quote.total).minus(inCash('buy'));
  return (
    <Text variant="small" color="muted">
      {saving.gt(0) &&
        `Paying from your balance would save ${formatUnhidden(saving, currency)}. `}
      {`Selling straight back would return ${formatUnhidden(inCash('sell'), currency)}.`}
    </Text>
  );
}
