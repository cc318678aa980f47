import {splitPair} from '@exchange/core/assets';
import {isConversion} from '@exchange/core/conversions';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Notice, Text} from '../../../components';
import {selectIsInBackground, selectIsOffline} from '../../../store/connection';
import {confirmQuote} from '../../../store/trade';
import {formatUnhidden} from '../../../utils/amounts';
import {ConfirmLayout, RiskBanner} from '../ConfirmLayout';
import {Breakdown, ConversionBreakdown} from './Breakdown';
import {Countdown} from './Countdown';
import {Headline} from './Headline';
import {Payment} from './Payment';
import {SaleGain} from './SaleGain';
import {useQuoteClock} from './useQuoteClock';

const MARKET_ORDER = 'This is a market order. Once filled it cannot be undone.';

export function Quote({trade, isPlacing, docked}) {
  const {draft, quote, asking, error} = trade;
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const isInBackground = useSelector(selectIsInBackground);
  const mayRenew = !(isPlacing || isOffline || isInBackground || error);
  const {seconds, isRenewing} = useQuoteClock({quote, asking}, mayRenew);
  const {side, amount, total} = quote;
  const {asset, currency} = splitPair(quote.pair);
  const converts = isConversion(quote.pair);

  function confirmLabel() {
    if (isRenewing) return 'Updating the quote';
    if (seconds === 0 && !isPlacing) return 'Get a new quote to confirm';
    if (converts) return 'Confirm conversion';
    return `Confirm ${side} · ${formatUnhidden(total, currency)}`;
  }

  const notice = quote.wasRefused && (
    <Notice
      tone="warning"
      title={
        quote.price === quote.previousPrice
          ? 'That quote had run out'
          : 'The price moved'
      }>
      Nothing was placed. Confirm again if this quote suits you.
    </Notice>
  );

  return (
    <ConfirmLayout
      {...{trade, isPlacing, docked, notice}}
      label={confirmLabel()}
      loading={isRenewing}
      onConfirm={() => dispatch(confirmQuote())}>
      {converts ? (
        <Headline label="You get" asset={currency} amount={total} />
      ) : (
        <Headline
          label={side === 'buy' ? 'You get' : 'You sell'}
          {...{asset, amount}}
        />
      )}
      <Countdown {...{quote, currency, seconds, isRenewing}} />
      {converts ? (
        <ConversionBreakdown quote={quote} cash={draft.currency} />
      ) : (
        <Breakdown quote={quote} />
      )}
      {side === 'sell' && <SaleGain quote={quote} />}
      <RiskBanner />
      {side === 'buy' && <Payment {...{draft, quote, isPlacing, docked}} />}
      <Text variant="small" color="muted" align="center" style={styles.last}>
        {MARKET_ORDER}
      </Text>
    </ConfirmLayout>
  );
}

const styles = StyleSheet.create({last: {marginTop: 'auto'}});
