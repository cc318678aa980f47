import {splitPair} from '@exchange/core/assets';
import {formatPrice, formatRate, formatReference} from '@exchange/core/format';
import {feeRate} from '@exchange/core/pricing';
import {format, isToday} from 'date-fns';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {Notice, Outcome, Receipt, ValueRow} from '../../../components';
import {PaymentSheet} from '../../../components/PaymentSheet';
import {payingChanged, refreshOrder} from '../../../store/trade';
import {cashName, methodPhrase} from '../PayMethod';
import {StepLayout} from '../StepLayout';
import {NowHeld} from './NowHeld';
import {OrderActions} from './OrderActions';
import {Unknown} from './Unknown';

const WAITING = {
  mood: 'waiting',
  title: 'Awaiting payment',
  reason:
    'If you have paid, the order fills as soon as we get the confirmation. You can close this and we will tell you.',
};

const OUTCOMES = {
  created: WAITING,
  awaiting_payment: WAITING,
  filled: {mood: 'good', title: 'Order filled'},
  failed: {mood: 'bad', title: 'Order failed'},
  cancelled: {
    mood: 'over',
    title: 'Order cancelled',
    reason:
      'Should a payment still arrive, it goes to your cash balance in full.',
  },
};

function stamp({id, filledAt, createdAt}) {
  const moment = new Date(filledAt ?? createdAt);
  const day = isToday(moment) ? 'Today' : format(moment, 'd MMM yyyy');
  return `${day} at ${format(moment, 'HH:mm')} · order ${formatReference(id)}`;
}

function totalLabel({status, side, payMethod}, currency) {
  if (status !== 'filled') return 'Order total';
  if (side === 'sell') return `Added to your ${cashName(currency)}`;
  return `Paid ${methodPhrase(payMethod, currency)}`;
}

export function Result({trade: {order, orderId, isPaying, error}, docked}) {
  const dispatch = useDispatch();
  const endPayment = useCallback(() => {
    dispatch(payingChanged(false));
    dispatch(refreshOrder());
  }, [dispatch]);

  if (!order) return <Unknown {...{orderId, error}} />;

  const {status, side, payMethod, amount, avgPrice, fee, total, failReason} =
    order;
  const {asset, currency} = splitPair(order.pair);
  const isFilled = status === 'filled';
  const outcome = OUTCOMES[status];

  return (
    <StepLayout footer={<OrderActions order={order} />}>
      <Outcome
        {...outcome}
        reason={outcome.reason ?? failReason}
        detail={stamp(order)}
      />
      {error && <Notice tone="error">{error.message}</Notice>}
      <Receipt
        label={totalLabel(order, currency)}
        total={total}
        asset={currency}>
        <ValueRow
          label={isFilled ? 'Filled amount' : 'Amount'}
          value={amount}
          asset={asset}
        />
        {avgPrice && (
          <ValueRow
            label={isFilled ? 'Average price' : 'Price'}
            value={formatPrice(avgPrice, currency)}
          />
        )}
        <ValueRow
          label={`Fees (${formatRate(feeRate(side, payMethod))})`}
          value={fee}
          asset={currency}
        />
      </Receipt>
      {isFilled && !docked && <NowHeld {...{asset, currency}} />}
      {isPaying && (
        <PaymentSheet
          payment={order.payment}
          method={payMethod}
          onClose={endPayment}
        />
      )}
    </StepLayout>
  );
}
