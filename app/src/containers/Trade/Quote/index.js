import {UK_RISK_WARNING} from '@exchange/core/accounts';
import {splitPair} from '@exchange/core/assets';
import {formatFiat, formatRate} from '@exchange/core/format';
import {
  PAYMENT_PRICE_TOLERANCE,
  PAYMENT_WINDOW_MS,
} from '@exchange/core/limits';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Notice, Row, Text} from '../../../components';
import {selectIsOffline} from '../../../store/connection';
import {selectUser} from '../../../store/session';
import {amountReopened, confirmQuote, requestQuote} from '../../../store/trade';
import {PayMethod} from '../PayMethod';
import {StepLayout} from '../StepLayout';
import {useDraft} from '../useDraft';
import {useIsSettled} from '../useIsSettled';
import {Breakdown, Comparison} from './Breakdown';
import {Countdown, PriceMove, useSecondsLeft} from './Countdown';
import {Headline} from './Headline';

const MARKET_ORDER = 'This is a market order. Once filled it cannot be undone.';
const PAYMENT_TERMS = `You keep this price for ${PAYMENT_WINDOW_MS / 60_000} minutes while you pay, unless the market rises by more than ${formatRate(PAYMENT_PRICE_TOLERANCE)}. If it does, or you pay late, your money goes to your cash balance instead.`;

function whatComesNext(payMethod) {
  if (payMethod === 'balance') return undefined;
  return payMethod === 'card'
    ? 'Card details come next'
    : `${METHOD_NAMES[payMethod]} opens next`;
}

export function Quote({
  trade: {draft, quote, replaced, asking, error},
  isPlacing,
  docked,
}) {
  const dispatch = useDispatch();
  const form = useDraft(draft);
  const isOffline = useSelector(selectIsOffline);
  const {country} = useSelector(selectUser);
  const seconds = useSecondsLeft(quote);
  const isSettled = useIsSettled(quote.id);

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

  const footer = (
    <>
      {(isOffline || error) && (
        <Notice tone="error">
          {isOffline ? 'You are offline' : error.message}
        </Notice>
      )}
      <Text
        variant="small"
        color="muted"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {MARKET_ORDER}
      </Text>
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
          label={
            seconds > 0 || isPlacing
              ? `Confirm ${side} · ${formatFiat(quote.total, currency)}`
              : 'Get a new quote to confirm'
          }
          onPress={() => dispatch(confirmQuote())}
          loading={isPlacing || asking !== null}
          disabled={isOffline}
          paused={!isSettled}
          takesFocus
        />
      </Row>
    </>
  );

  return (
    <StepLayout footer={footer}>
      {replaced && seconds > 0 && (
        <PriceMove from={replaced.price} to={quote.price} currency={currency} />
      )}
      <Headline side={side} asset={asset} amount={quote.amount} />
      <Countdown seconds={seconds} />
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
        </Text>
      )}
    </StepLayout>
  );
}
