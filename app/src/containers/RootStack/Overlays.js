import {memo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Notice, Sheet} from '../../components';
import {Boundary} from '../../components/Boundary';
import {refusalShown, selectRefusal} from '../../store/session';
import {selectIsTradeOpen, tradeClosed} from '../../store/trade';
import {useIsWide} from '../../styles';
import {goTo} from '../../utils/navigation';
import Trade from '../Trade';

function Refusal() {
  const dispatch = useDispatch();
  const reason = useSelector(selectRefusal);
  const close = () => dispatch(refusalShown(null));

  function contactSupport() {
    close();
    goTo('Support', {tab: 'messages'});
  }

  return (
    <Sheet
      visible={reason !== null}
      title="Account on hold"
      onClose={close}
      footer={<Button label="Contact support" onPress={contactSupport} />}>
      <Notice tone="error">{reason}</Notice>
    </Sheet>
  );
}

function TradeSheet() {
  const dispatch = useDispatch();
  const frame = content => (
    <Sheet title="Buy or sell" onClose={() => dispatch(tradeClosed())}>
      {content}
    </Sheet>
  );
  return (
    <Boundary frame={frame}>
      <Trade />
    </Boundary>
  );
}

/** What can appear over any screen of a signed-in user. */
export const Overlays = memo(function Overlays() {
  const isWide = useIsWide();
  const isTrading = useSelector(selectIsTradeOpen);
  return (
    <>
      {isTrading && !isWide && <TradeSheet />}
      <Refusal />
    </>
  );
});
