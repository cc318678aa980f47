import {TRADABLE_ASSETS, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {selectTicker} from '../market';
import {selectBalance} from '../portfolio';
import {discardSaved} from '../savedRequests';
import {selectDisplayCurrency} from '../session';
import {checkOrder, selectSavedOrder} from './placing';
import {answerMissed, selectTrade, tradeOpened} from './slice';
import {selectLoneTarget} from './targets';

/** Before the prices have arrived it is at least a coin that is held. */
function largestHolding(state) {
  const worth = symbol =>
    Decimal(selectBalance(state, symbol)?.available ?? 0).times(
      selectTicker(state, pairOf(symbol, 'EUR'))?.last ?? 1,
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
  if (!selectTrade(getState()).isMissing || about?.side === side) return false;
  await dispatch(discardSaved('order'));
  return true;
};

/** Fills in whatever was not chosen. */
function draftOf(state, {price, ...choices}) {
  const isConversion = choices.mode === 'convert';
  const side = choices.side ?? (isConversion ? 'sell' : 'buy');
  const asset =
    choices.asset ?? (side === 'sell' ? largestHolding(state) : 'BTC');
  const currency = choices.currency ?? selectDisplayCurrency(state);
  const draft = {...choices, side, asset, currency};
  if (isConversion) draft.to ??= asset === 'BTC' ? 'ETH' : 'BTC';
  if (price) draft.targets = selectLoneTarget(state, draft, price);
  return draft;
}

/** Opens the sheet on any part of a draft. A `price` becomes its target. */
export const openTrade = choices => async (dispatch, getState) => {
  const draft = draftOf(getState(), choices);
  const isFree =
    !selectSavedOrder(getState()) ||
    (await dispatch(clearUnanswered(draft.side)));
  if (isFree) dispatch(tradeOpened(draft));
};
