import {assetOf, splitPair} from '@exchange/core/assets';
import {View, useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Sheet} from '../../components';
import {SheetHeader} from '../../components/Sheet/SheetHeader';
import {selectEntry} from '../../store/history';
import {
  amountReopened,
  selectSavedOrder,
  selectTrade,
  tradeClosed,
} from '../../store/trade';
import {makeStyles, space} from '../../styles';
import {Amount} from './Amount';
import {methodPhrase} from './PayMethod';
import {Quote} from './Quote';
import {Result} from './Result';
import {Steps} from './Steps';

const ROOM_FOR_STEPS = 660;
const VIEWS = {amount: Amount, quote: Quote, result: Result};

/** The docked quote has no room for the payment card, so its title names the method. */
function selectTitle(state, docked) {
  const {draft, quote, orderId} = selectTrade(state);
  const order = orderId && selectEntry(state, 'orders', orderId);
  const subject = order ? {...splitPair(order.pair), side: order.side} : draft;
  if (!subject) return 'Your order';
  const title = `${subject.side === 'buy' ? 'Buy' : 'Sell'} ${assetOf(subject.asset).name}`;
  const method = quote?.body.payMethod ?? 'balance';
  return docked && method !== 'balance'
    ? `${title} ${methodPhrase(method)}`
    : title;
}

const selectIsPlacing = state =>
  selectTrade(state).step === 'quote' &&
  Boolean(selectSavedOrder(state)?.isSending);

/** It reads the store itself, so that typing does not draw the whole sheet again. */
function CurrentStep({docked}) {
  const trade = useSelector(selectTrade);
  const isPlacing = useSelector(selectIsPlacing);
  const hasRoom = useWindowDimensions().height >= ROOM_FOR_STEPS;
  const Step = VIEWS[trade.step];
  if (!Step) return null;
  return (
    <>
      {hasRoom && <Steps step={trade.step} />}
      <Step {...{trade, docked, isPlacing}} />
    </>
  );
}

/** Buying and selling: a sheet, or `docked` in the side column of a wide screen. */
export default function Trade({docked = false}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const title = useSelector(state => selectTitle(state, docked));
  const canGoBack = useSelector(state => selectTrade(state).step === 'quote');
  const frame = {
    title,
    locked: useSelector(selectIsPlacing),
    onClose: () => dispatch(tradeClosed()),
  };

  if (docked) {
    return (
      <View role="region" aria-label={title} style={styles.panel}>
        <SheetHeader alignLeft {...frame} />
        <CurrentStep docked />
      </View>
    );
  }
  return (
    <Sheet
      scroll={false}
      onBack={canGoBack ? () => dispatch(amountReopened()) : undefined}
      {...frame}>
      <CurrentStep />
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
}));
