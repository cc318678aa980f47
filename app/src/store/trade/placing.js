import {plainError, request} from '../../utils/api';
import {changed} from '../api';
import {entryArrived} from '../history';
import {discardSaved, selectSavedRequest, sendSaved} from '../savedRequests';
import {msLeft, renewQuote} from './quoting';
import {
  answerMissed,
  failed,
  orderMissed,
  orderShown,
  payingChanged,
  selectIsChecking,
  selectTrade,
} from './slice';

export const selectSavedOrder = state => selectSavedRequest(state, 'order');

const show = order => dispatch => {
  dispatch(entryArrived('orders', order));
  dispatch(orderShown(order.id));
};

const send = request => async (dispatch, getState) => {
  try {
    dispatch(show(await dispatch(sendSaved('order', request))));
    dispatch(payingChanged(true));
  } catch (error) {
    if (error.code === 'signed_out') return;
    const isOnQuote = selectTrade(getState()).step === 'quote';
    if (isOnQuote && error.code === 'quote_expired') {
      await dispatch(renewQuote({wasRefused: true}));
      return;
    }
    if (selectSavedOrder(getState())) dispatch(answerMissed());
    dispatch(failed(plainError(error)));
  }
};

/** Places the order. A quote that no longer holds is replaced, to be confirmed anew. */
export const confirmQuote = () => (dispatch, getState) => {
  const {quote, asking} = selectTrade(getState());
  if (!quote || asking || selectSavedOrder(getState())) return undefined;
  if (msLeft(quote) === 0) return dispatch(renewQuote({wasRefused: true}));
  return dispatch(
    send({
      url: '/orders',
      body: {quoteToken: quote.token},
      about: {quoteId: quote.id, side: quote.body.side},
    }),
  );
};

/** Only for a tap that says so: it places the order if the first try did not. */
export const resendOrder = () => (dispatch, getState) =>
  dispatch(send(selectSavedOrder(getState()).saved));

/**
 * Asks what became of the unanswered quote, and places nothing. With `isLast`
 * the quote has run out, so an order that is missing now will never come.
 */
export const checkOrder =
  ({isLast = false} = {}) =>
  async (dispatch, getState) => {
    const unanswered = selectSavedOrder(getState());
    const quoteId = unanswered?.saved.about?.quoteId;
    if (!quoteId || unanswered.isSending) return;
    const isStillOpen = () => selectSavedOrder(getState()) === unanswered;
    const tell = news => selectIsChecking(getState()) && dispatch(news);
    try {
      const {items} = await request({url: '/orders', params: {quoteId}});
      if (!isStillOpen()) return;
      const [order] = items;
      if (order) {
        dispatch(changed('order', 'balances'));
        dispatch(show(order));
      } else {
        tell(orderMissed());
      }
      if (order || isLast) await dispatch(discardSaved('order'));
    } catch (error) {
      if (isStillOpen()) tell(failed(plainError(error)));
    }
  };
