export {draftChanging, draftChangingPlan, draftLike} from './drafts';
export {openTrade} from './opening';
export {
  checkOrder,
  confirmQuote,
  confirmReview,
  resendOrder,
  selectSavedOrder,
} from './placing';
export {msLeft, renewQuote, requestQuote} from './quoting';
export {
  MAX,
  amountReopened,
  answerMissed,
  draftChanged,
  orderShown,
  payingChanged,
  reviewOpened,
  selectIsTradeOpen,
  selectTrade,
  tradeClosed,
  tradeSlice,
} from './slice';
export {LONE_TARGET, selectDraftTargets, targetMoved} from './targets';
