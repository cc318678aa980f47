import {useDispatch, useSelector} from 'react-redux';
import {
  discardSaved,
  selectSavedRequest,
  sendSaved,
} from '../store/savedRequests';

/**
 * Sends a request that must happen once. `unanswered` is its `{url, body}` after
 * a lost reply or a restart, until `resend` learns the outcome.
 */
export function useSavedRequest(kind) {
  const dispatch = useDispatch();
  const {saved, isSending = false} =
    useSelector(state => selectSavedRequest(state, kind)) ?? {};
  return {
    unanswered: isSending ? undefined : saved,
    sending: isSending,
    send: details => dispatch(sendSaved(kind, details)),
    resend: secrets => dispatch(sendSaved(kind, {...saved, secrets})),
    discard: () => dispatch(discardSaved(kind)),
  };
}
