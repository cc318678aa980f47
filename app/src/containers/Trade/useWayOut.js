import {useDispatch} from 'react-redux';
import {amountReopened, renewQuote, tradeClosed} from '../../store/trade';
import {KINDS} from '../../utils/historyKinds';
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
export function useWayOut(refusal, {step, draft: {currency}}, cardAllowance) {
  const dispatch = useDispatch();
  const leave = useLeave();
  if (!refusal) return undefined;

  const unpaid = cardAllowance?.heldBy.find(({isPaid}) => !isPaid);
  const elsewhere = {
    card_limit: unpaid && {
      label: `View unpaid ${KINDS[unpaid.kind].name.toLowerCase()}`,
      onPress: leave('HistoryDetail', {kind: unpaid.kind, id: unpaid.id}),
    },
    small_balance: {
      label: 'Convert this small balance',
      onPress: leave('SmallBalances', {currency}),
    },
    too_many_pending: {
      label: 'View orders',
      onPress: leave('History', {tab: 'orders'}),
    },
    account_frozen: {
      label: 'Contact support',
      onPress: leave('Support', {tab: 'messages'}),
    },
    not_verified: {label: 'Verify identity', onPress: leave('Verification')},
  }[refusal.code];
  if (elsewhere || step === 'amount') return elsewhere;

  return refusal.status === 422
    ? {label: 'Change order', onPress: () => dispatch(amountReopened())}
    : {label: 'Try again', onPress: () => dispatch(renewQuote())};
}
