// The draft's targets as lines on a chart, which can be dragged.
import {pairOf} from '@exchange/core/assets';
import {parsePrice} from '@exchange/core/parseAmount';
import {createSelector} from '@reduxjs/toolkit';
import {roundTarget, targetNameFor, targetText} from '../../utils/targets';
import {selectTicker} from '../market';
import {draftChanged, selectTrade} from './slice';

/** A lone target keeps this name when it is dragged across the market. */
export const LONE_TARGET = 'only';

const isLone = targets => Object.keys(targets).length === 1;
const pairIn = ({asset, currency}) => pairOf(asset, currency);

function selectTexts(state, pair) {
  const {step, draft} = selectTrade(state);
  const isShown =
    step === 'amount' && draft.mode === 'target' && pairIn(draft) === pair;
  return isShown ? draft.targets : null;
}

/** `[{name, price}]` while the sheet is drafting an order at a price in this pair. */
export const selectDraftTargets = createSelector([selectTexts], targets =>
  Object.entries(targets ?? {})
    .map(([name, text]) => ({
      name: isLone(targets) ? LONE_TARGET : name,
      price: parsePrice(text).value,
    }))
    .filter(({price}) => price),
);

/** The targets of a draft with just this price, on whichever side of the market it is. */
export function selectLoneTarget(state, draft, price) {
  const market = selectTicker(state, pairIn(draft))?.last ?? price;
  return {[targetNameFor(price, market)]: targetText(roundTarget(price))};
}

export const targetMoved =
  ({name, price}) =>
  (dispatch, getState) => {
    const {draft} = selectTrade(getState());
    if (!draft?.targets) return;
    const targets =
      name === LONE_TARGET
        ? selectLoneTarget(getState(), draft, price)
        : {...draft.targets, [name]: targetText(roundTarget(price))};
    dispatch(draftChanged({targets}));
  };
