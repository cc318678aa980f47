import {plainError, request} from '../../utils/api';
import {changed} from '../api';
import {entryArrived} from '../history';
import {discardSaved, selectSavedRequest, sendSaved} from '../savedRequests';
import {changePlan, planArrived} from '../upcoming';
import {msLeft, renewQuote} from './quoting';
import {
  answerMissed,
  failed,
  orderMissed,
  orderShown,
  payingChanged,
  planShown,
  savingStarted,
  selectIsChecking,
  selectTrade,
} from './slice';

export const selectSavedOrder = state => selectSavedRequest(state, 'order');

const showOrder = order => dispatch => {
  dispatch(entryArrived('orders', order));
  dispatch(orderShown(order.id));
};

const showPlan = plan => dispatch => {
  dispatch(planArrived(plan));
  dispatch(planShown(plan.id));
  dispatch(changed('plan'));
};

/** For each address that places something: where that is listed, and how it is shown. */
const PLACED = {
  '/orders': {list: '/orders', show: showOrder},
  '/target-orders': {list: '/orders', show: showOrder},
  '/plans': {list: '/plans', show: showPlan},
};

const send = request => async (dispatch, getState) => {
  try {
    const {show} = PLACED[request.url];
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

/** A change of plan can be sent twice with no harm, so it is not stored. */
const savePlan = changes => async dispatch => {
  const {data, error} = await dispatch(changePlan(changes));
  dispatch(error ? failed(error) : showPlan(data));
};

/** Places or changes the order at a price, or the plan, that is under review. */
export const confirmReview = () => (dispatch, getState) => {
  const {draft, terms, isSaving} = selectTrade(getState());
  if (!terms || isSaving || selectSavedOrder(getState())) return undefined;
  const {mode, side, original, schedule} = draft;
  dispatch(savingStarted());
  if (mode === 'plan' && original) {
    const {fiatAmount, every, startAt} = terms;
    return dispatch(
      savePlan({
        id: original.id,
        fiatAmount,
        ...(schedule && {every, startAt}),
      }),
    );
  }
  const url = mode === 'plan' ? '/plans' : '/target-orders';
  return dispatch(send({url, body: terms, about: {side}}));
};

/** Only for a tap that says so: it places the order if the first try did not. */
export const resendOrder = () => (dispatch, getState) =>
  dispatch(send(selectSavedOrder(getState()).saved));

/**
 * Asks what became of the unanswered request, and places nothing. With `isLast`
 * its time has run out, so an order that is missing now will never come.
 */
export const checkOrder =
  ({isLast = false} = {}) =>
  async (dispatch, getState) => {
    const unanswered = selectSavedOrder(getState());
    if (!unanswered || unanswered.isSending) return;
    const {url, key, about} = unanswered.saved;
    const {list, show} = PLACED[url];
    const isStillOpen = () => selectSavedOrder(getState()) === unanswered;
    const tell = news => selectIsChecking(getState()) && dispatch(news);
    // An earlier version stored only the token. That has expired, so it can place nothing.
    if (!about) {
      await dispatch(sendSaved('order', unanswered.saved)).then(
        order => dispatch(show(order)),
        error => tell(failed(plainError(error))),
      );
      return;
    }
    try {
      const params = about.quoteId ? {quoteId: about.quoteId} : {key};
      const {items} = await request({url: list, params});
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
