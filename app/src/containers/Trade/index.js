import {View, useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Loading, Sheet} from '../../components';
import {onDemand} from '../../components/onDemand';
import {SheetHeader} from '../../components/Sheet/SheetHeader';
import {
  amountReopened,
  selectSavedOrder,
  selectTrade,
  tradeClosed,
} from '../../store/trade';
import {makeStyles, space} from '../../styles';
import {Form} from './Form';
import {Quote} from './Quote';
import {Result} from './Result';
import {Steps} from './Steps';
import {selectTitle} from './subject';

const ROOM_FOR_STEPS = 660;
const VIEWS = {
  amount: Form,
  quote: Quote,
  review: onDemand(() => import('./Review'), Loading),
  result: Result,
};

const selectIsConfirming = state =>
  ['quote', 'review'].includes(selectTrade(state).step);

const selectIsPlacing = state =>
  selectIsConfirming(state) &&
  Boolean(selectSavedOrder(state)?.isSending || selectTrade(state).isSaving);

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

/** Every way to trade: a sheet, or `docked` in the side column of a wide screen. */
export default function Trade({docked = false}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const title = useSelector(state => selectTitle(state, docked));
  const canGoBack = useSelector(selectIsConfirming);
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
