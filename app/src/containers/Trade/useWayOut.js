import {useDispatch, useSelector} from 'react-redux';
import {selectBalance} from '../../store/portfolio';
import {amountReopened, renewQuote, tradeClosed} from '../../store/trade';
import {KINDS} from '../../utils/historyKinds';
import {screenOfHolds} from '../../utils/holds';
import {goTo} from '../../utils/navigation';

/** `leave(route, params)` gives a handler that closes the sheet for a screen. */
export function useLeave() {
  const dispatch = useDispatch();
  return (route, params) => () => {
    dispatch(tradeClosed());
    goTo(route, params);
  };
}

/** Where a refusal leads, as `{label, onPress}`; undefined if the step's own controls do. */
export function useWayOut(refusal, {step, draft}, cardAllowance) {
  const {side, asset, currency, original} = draft;
  const paidIn = side === 'buy' ? currency : asset;
  const holds = useSelector(state => selectBalance(state, paidIn)?.holds);
  const dispatch = useDispatch();
  const leave = useLeave();
  if (!refusal) return undefined;

  const unpaid = cardAllowance?.heldBy.find(({isPaid}) => !isPaid);
  const viewOrders = {
    label: 'View orders',
    onPress: leave('History', {tab: 'orders'}),
  };
  const elsewhere = {
    card_limit: unpaid && {
      label: `View unpaid ${KINDS[unpaid.kind].name.toLowerCase()}`,
      onPress: leave('HistoryDetail', {kind: unpaid.kind, id: unpaid.id}),
    },
    small_balance: {
      label: 'Convert this small balance',
      onPress: leave('SmallBalances', {currency}),
    },
    insufficient_balance: holds?.length > 0 &&
      !original && {
        label: 'See what is set aside',
        kind: 'tinted',
        onPress: leave(...screenOfHolds(holds, paidIn)),
      },
    too_many_pending: viewOrders,
    order_limit: viewOrders,
    plan_limit: viewOrders,
    not_cancellable: viewOrders,
    account_frozen: {
      label: 'Contact support',
      onPress: leave('Support', {tab: 'messages'}),
    },
    not_verified: {label: 'Verify identity', onPress: leave('Verification')},
  }[refusal.code];
  if (elsewhere || step === 'amount') return elsewhere || undefined;

  if ([400, 422].includes(refusal.status))
    return {label: 'Change order', onPress: () => dispatch(amountReopened())};
  if (step === 'quote')
    return {label: 'Try again', onPress: () => dispatch(renewQuote())};
}
