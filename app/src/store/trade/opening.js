import {TRADABLE_ASSETS, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {selectTicker} from '../market';
import {selectBalance} from '../portfolio';
import {discardSaved} from '../savedRequests';
import {selectDisplayCurrency} from '../session';
import {checkOrder, selectSavedOrder} from './placing';
import {answerMissed, selectTrade, tradeOpened} from './slice';

function largestHolding(state) {
  const worth = symbol =>
    Decimal(selectBalance(state, symbol)?.available ?? 0).times(
      selectTicker(state, pairOf(symbol, 'EUR'))?.last ?? 0,
    );
  return TRADABLE_ASSETS.map(({symbol}) => symbol).reduce((largest, symbol) =>
    worth(symbol).gt(worth(largest)) ? symbol : largest,
  );
}

/**
 * Whether the way is free for a trade on this side. One like the unanswered
 * order waits while that could still arrive, lest the user pay twice.
 */
const clearUnanswered = side => async (dispatch, getState) => {
  const {about} = selectSavedOrder(getState()).saved;
  dispatch(answerMissed());
  await dispatch(checkOrder());
  if (!selectTrade(getState()).isMissing || about.side === side) return false;
  await dispatch(discardSaved('order'));
  return true;
};

/** Opens the sheet on a draft, of which only the `side` must be given. */
export const openTrade = choices => async (dispatch, getState) => {
  const state = getState();
  const {side} = choices;
  if (selectSavedOrder(state) && !(await dispatch(clearUnanswered(side))))
    return;
  dispatch(
    tradeOpened({
      ...choices,
      asset: choices.asset ?? (side === 'sell' ? largestHolding(state) : 'BTC'),
      currency: choices.currency ?? selectDisplayCurrency(state),
    }),
  );
};
