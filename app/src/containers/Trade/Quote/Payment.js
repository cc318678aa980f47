import {CARD_HOLD_NOTE} from '@exchange/core/cardHold';
import {formatRate} from '@exchange/core/format';
import {
  PAYMENT_PRICE_TOLERANCE,
  PAYMENT_WINDOW_MS,
} from '@exchange/core/limits';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {useDispatch} from 'react-redux';
import {Text} from '../../../components';
import {requestQuote} from '../../../store/trade';
import {PayMethod} from '../PayMethod';
import {useDraft} from '../useDraft';
import {Comparison} from './Breakdown';

const paymentTerms = () =>
  `You keep this price for ${PAYMENT_WINDOW_MS / 60_000} minutes while you pay, unless the market rises by more than ${formatRate(PAYMENT_PRICE_TOLERANCE)}. If it does, or you pay late, your money goes to your cash balance instead.`;

function whatComesNext(payMethod) {
  if (payMethod === 'balance') return undefined;
  return payMethod === 'card'
    ? 'Card details come next'
    : `${METHOD_NAMES[payMethod]} opens next`;
}

/** How a quoted purchase is paid. Another method gets a new quote. */
export function Payment({draft, quote, isPlacing, docked}) {
  const dispatch = useDispatch();
  const form = useDraft(draft);
  const {payMethod} = quote;

  function changeMethod(method) {
    if (isPlacing) return;
    form.chooseMethod(method);
    dispatch(requestQuote({...quote.body, payMethod: method}));
  }

  return (
    <>
      {!docked && (
        <PayMethod
          form={form}
          value={payMethod}
          detail={whatComesNext(payMethod)}
          onChange={changeMethod}
        />
      )}
      <Comparison quote={quote} />
      {payMethod !== 'balance' && (
        <Text variant="small" color="muted">
          {paymentTerms()}
          {payMethod === 'card' && ` ${CARD_HOLD_NOTE}`}
        </Text>
      )}
    </>
  );
}
