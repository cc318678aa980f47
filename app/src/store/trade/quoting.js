import {plainError, request} from '../../utils/api';
import {failed, quoteArrived, quoteAsked, selectTrade} from './slice';

/** Measured on a clock that the user cannot set. The server has the last word. */
export const msLeft = quote => Math.max(0, quote.runsOutAt - performance.now());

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

/**
 * Asks for a quote like the one on show, and places nothing. `wasRefused` says
 * that the user confirmed the old one in vain.
 */
export const renewQuote =
  ({wasRefused = false} = {}) =>
  (dispatch, getState) => {
    const {quote} = selectTrade(getState());
    if (!quote) return undefined;
    return dispatch(
      requestQuote(quote.body, {
        renewals: quote.renewals + 1,
        previousPrice: quote.price,
        wasRefused,
      }),
    );
  };
