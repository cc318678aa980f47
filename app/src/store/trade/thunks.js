import {TRADABLE_ASSETS, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {isRefusal, plainError, request} from '../../utils/api';
import {selectTicker} from '../market';
import {fetchPortfolio, selectBalance} from '../portfolio';
import {selectSavedRequest, sendSaved} from '../savedRequests';
import {selectDisplayCurrency} from '../session';
import {
  failed,
  orderArrived,
  payingChanged,
  quoteArrived,
  quoteAsked,
  resultOpened,
  selectTrade,
  tradeOpened,
} from './slice';

export const selectSavedOrder = state => selectSavedRequest(state, 'order');

/** Measured on a clock that the user cannot set. The server has the last word. */
export const msLeft = quote => Math.max(0, quote.runsOutAt - performance.now());

function largestHolding(state) {
  const worth = symbol =>
    Decimal(selectBalance(state, symbol)?.available ?? 0).times(
      selectTicker(state, pairOf(symbol, 'EUR'))?.last ?? 0,
    );
  return TRADABLE_ASSETS.map(({symbol}) => symbol).reduce((largest, symbol) =>
    worth(symbol).gt(worth(largest)) ? symbol : largest,
  );
}

/** Opens the sheet. An order that has had no answer is cleared up first. */
export const openTrade =
  ({side, asset, currency}) =>
  (dispatch, getState) => {
    const state = getState();
    if (selectSavedOrder(state)) return dispatch(recoverOrder());
    return dispatch(
      tradeOpened({
        side,
        asset: asset ?? (side === 'sell' ? largestHolding(state) : 'BTC'),
        currency: currency ?? selectDisplayCurrency(state),
      }),
    );
  };

export const requestQuote =
  (body, lineage = {renewals: 0}) =>
  async (dispatch, getState) => {
    dispatch(quoteAsked(body));
    // The user may have edited the amount, or closed the sheet, in the meantime.
    const isWanted = () => selectTrade(getState()).asking === body;
    try {
      const reply = await request({url: '/quotes', method: 'POST', data: body});
      const runsOutAt = performance.now() + reply.expiresInMs;
      const quote = {...reply, ...lineage, body, runsOutAt};
      if (isWanted()) dispatch(quoteArrived(quote));
    } catch (error) {
      if (isWanted()) dispatch(failed(plainError(error)));
    }
  };

/** Asks for a quote like the one on show. It places nothing. */
export const renewQuote = () => (dispatch, getState) => {
  const {quote} = selectTrade(getState());
  if (!quote) return undefined;
  const lineage = {renewals: quote.renewals + 1, previousPrice: quote.price};
  return dispatch(requestQuote(quote.body, lineage));
};

const showPlaced = order => dispatch => {
  dispatch(resultOpened({orderId: order.id, quoteId: order.quoteId}));
  dispatch(orderArrived(order));
  // Frames normally bring the balances, but a socket can die without a sign.
  return Promise.allSettled([dispatch(fetchPortfolio())]);
};

/** Places the order. An expired quote is replaced instead, to be confirmed anew. */
export const confirmQuote = () => async (dispatch, getState) => {
  const {quote, asking} = selectTrade(getState());
  if (!quote || asking || selectSavedOrder(getState())) return;
  if (msLeft(quote) === 0) return dispatch(renewQuote());
  try {
    const body = {quoteToken: quote.token};
    const order = await dispatch(sendSaved('order', {url: '/orders', body}));
    dispatch(showPlaced(order));
    dispatch(payingChanged(true));
  } catch (error) {
    if (error.code === 'signed_out') return;
    if (error.code === 'quote_expired') return dispatch(renewQuote());
    if (!isRefusal(error)) dispatch(resultOpened({quoteId: quote.id}));
    dispatch(failed(plainError(error)));
  }
};

/** Sends a saved order again, which returns it if it was placed the first time. */
export const recoverOrder = () => async (dispatch, getState) => {
  const {saved} = selectSavedOrder(getState());
  if (selectTrade(getState()).step !== 'result') dispatch(resultOpened({}));
  try {
    dispatch(showPlaced(await dispatch(sendSaved('order', saved))));
  } catch (error) {
    dispatch(failed(plainError(error)));
  }
};

export const refreshOrder = () => async (dispatch, getState) => {
  const id = encodeURIComponent(selectTrade(getState()).orderId);
  try {
    dispatch(orderArrived(await request({url: `/orders/${id}`})));
  } catch (error) {
    dispatch(failed(plainError(error)));
  }
};

/** Opens the sheet on an order's result, from where it can be paid or cancelled. */
export const showOrder = id => dispatch => {
  dispatch(resultOpened({orderId: id}));
  return dispatch(refreshOrder());
};
