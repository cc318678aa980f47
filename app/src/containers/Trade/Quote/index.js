import {UK_RISK_WARNING} from '@exchange/core/accounts';
import {splitPair} from '@exchange/core/assets';
import {CARD_HOLD_NOTE} from '@exchange/core/cardHold';
import {formatRate} from '@exchange/core/format';
import {
  PAYMENT_PRICE_TOLERANCE,
  PAYMENT_WINDOW_MS,
} from '@exchange/core/limits';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Notice, Row, Text} from '../../../components';
import {selectIsInBackground, selectIsOffline} from '../../../store/connection';
import {selectUser} from '../../../store/session';
import {amountReopened, confirmQuote, requestQuote} from '../../../store/trade';
import {formatUnhidden} from '../../../utils/amounts';
import {PayMethod} from '../PayMethod';
import {StepLayout} from '../StepLayout';
import {useDraft} from '../useDraft';
import {useIsSettled} from '../useIsSettled';
import {useWayOut} from '../useWayOut';
import {Breakdown, Comparison} from './Breakdown';
import {Countdown} from './Countdown';
import {Headline} from './Headline';
import {useQuoteClock} from './useQuoteClock';

const MARKET_ORDER = 'This is a market order. Once filled it cannot be undone.';
const PAYMENT_TERMS = `You keep this price for ${PAYMENT_WINDOW_MS / 60_000} minutes while you pay, unless the market rises by more than ${formatRate(PAYMENT_PRICE_TOLERANCE)}. If it does, or you pay late, your money goes to your cash balance instead.`;

function whatComesNext(payMethod) {
  if (payMethod === 'balance') return undefined;
  return payMethod === 'card'
    ? 'Card details come next'
    : `${METHOD_NAMES[payMethod]} opens next`;
}

export function Quote({trade: sheet, isPlacing, docked}) {
  const {draft, quote, asking, error} = sheet;
  const dispatch = useDispatch();
  const form = useDraft(draft);
  const isOffline = useSelector(selectIsOffline);
  const {country} = useSelector(selectUser);
  const isInBackground = useSelector(selectIsInBackground);
  const mayRenew = !(isPlacing || isOffline || isInBackground || error);
  const {seconds, isRenewing} = useQuoteClock({quote, asking}, mayRenew);
  const wayOut = useWayOut(error, sheet, form.cardAllowance);
  const isSettled = useIsSettled(quote.body.payMethod);

  const {pair, side, payMethod} = quote.body;
  const {asset, currency} = splitPair(pair);
  const trade = {
    pair,
    side,
    payMethod,
    amount: quote.amount,
    price: quote.price,
  };

  function changeMethod(method) {
    if (isPlacing) return;
    form.chooseMethod(method);
    dispatch(requestQuote({...quote.body, payMethod: method}));
  }

  function confirmLabel() {
    if (isRenewing) return 'Updating the quote';
    if (seconds === 0 && !isPlacing) return 'Get a new quote to confirm';
    return `Confirm ${side} · ${formatUnhidden(quote.total, currency)}`;
  }

  const footer = (
    <>
      {isOffline && <Notice tone="error">You are offline</Notice>}
      {!isOffline && error && (
        <Notice tone="error" action={wayOut}>
          {error.message}
        </Notice>
      )}
      {quote.wasRefused && !isOffline && !error && (
        <Notice
          tone="warning"
          title={
            quote.price === quote.previousPrice
              ? 'That quote had run out'
              : 'The price moved'
          }>
          Nothing was placed. Confirm again if this quote suits you.
        </Notice>
      )}
      <Row>
        {docked && (
          <Button
            kind="tinted"
            label="Back"
            disabled={isPlacing}
            onPress={() => dispatch(amountReopened())}
          />
        )}
        <Button
          grow
          label={confirmLabel()}
          onPress={() => dispatch(confirmQuote())}
          loading={isPlacing || isRenewing}
          disabled={isOffline}
          paused={!isSettled}
          takesFocus
        />
      </Row>
    </>
  );

  return (
    <StepLayout footer={footer}>
      <Headline side={side} asset={asset} amount={quote.amount} />
      <Countdown {...{quote, currency, seconds, isRenewing}} />
      <Breakdown {...{quote, trade}} />
      {country === 'GB' && (
        <Text variant="small" weight="semibold">
          {UK_RISK_WARNING}
        </Text>
      )}
      {side === 'buy' && (
        <>
          {!docked && (
            <PayMethod
              form={form}
              value={payMethod}
              detail={whatComesNext(payMethod)}
              onChange={changeMethod}
            />
          )}
          <Comparison {...{quote, trade}} />
        </>
      )}
      {payMethod !== 'balance' && (
        <Text variant="small" color="muted">
          {PAYMENT_TERMS}
          {payMethod === 'card' && ` ${CARD_HOLD_NOTE}`}
        </Text>
      )}
      <Text variant="small" color="muted" align="center" style={styles.last}>
        {MARKET_ORDER}
      </Text>
    </StepLayout>
  );
}

const styles = StyleSheet.create({last: {marginTop: 'auto'}});
