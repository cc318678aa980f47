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
import {formatUnhidden, formatUnitPrice} from '../../../utils/amounts';

/** Every line of the quote. */
export function Breakdown({quote}) {
  const {asset, currency} = splitPair(quote.pair);
  const {side, payMethod, value, tradingFee, paymentFee} = quote;
  const cash = sum => formatUnhidden(sum, currency);
  return (
    <Receipt
      label={side === 'buy' ? 'Total' : 'You receive'}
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
      {payMethod !== 'balance' && (
        <ValueRow
          label={`${METHOD_NAMES[payMethod]} fee (${formatRate(PAYMENT_FEE_RATE)})`}
          value={cash(paymentFee)}
        />
      )}
    </Receipt>
  );
}

/** Its fee is taken in the second coin, and is also given in the currency `cash`. */
export function ConversionBreakdown({quote, cash}) {
  const {asset: from, currency: to} = splitPair(quote.pair);
  const feeInCash = {EUR: quote.feeEur, GBP: quote.feeGbp}[cash];
  const fee = formatUnhidden(quote.fee, to);
  return (
    <Receipt unhidden label="You receive" total={quote.total} asset={to}>
      <ValueRow
        unhidden
        label="You convert"
        value={quote.amount}
        asset={from}
      />
      <ValueRow
        label={`Price per ${from}`}
        value={formatUnitPrice(quote.price, to)}
      />
      <ValueRow
        label={`One fee (${formatRate(TRADING_FEE_RATE)})`}
        value={feeInCash ? `${fee} (${formatUnhidden(feeInCash, cash)})` : fee}
      />
    </Receipt>
  );
}

/** What a purchase costs beside the alternatives: paying from cash, and selling back. */
export function Comparison({quote}) {
  const {pair, amount, price} = quote;
  const {currency} = splitPair(pair);
  const inCash = side =>
    priceTrade({pair, amount, price, side, payMethod: 'balance'}).total;
  const saving = Decimal(quote.total).minus(inCash('buy'));
  return (
    <Text variant="small" color="muted">
      {saving.gt(0) &&
        `Paying from your balance would save ${formatUnhidden(saving, currency)}. `}
      {`Selling straight back would return ${formatUnhidden(inCash('sell'), currency)}.`}
    </Text>
  );
}
