import {useDispatch} from 'react-redux';
import {requestQuote} from '../../../store/trade';
import {useWayOut} from '../useWayOut';

/** For a form that leads to a quote: its button, and whatever stands in the way. */
export function useQuoteAction(trade, form) {
  const dispatch = useDispatch();
  const {asking, error} = trade;
  const {body, problem, obstacle, cardAllowance} = form;
  const refusal = obstacle ?? problem ?? error;
  const wayOut = useWayOut(refusal, trade, cardAllowance);
  const canConfirm = Boolean(body) && !problem && !obstacle;
  const confirm = () => canConfirm && dispatch(requestQuote(body));
  const action = wayOut ?? {
    label: error && !(error.status < 500) ? 'Retry' : 'Confirm amount',
    onPress: confirm,
    disabled: !canConfirm,
    loading: asking !== null,
  };
  return {refusal, action, confirm};
}
