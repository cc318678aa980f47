export {openTrade} from './opening';
export {
  checkOrder,
  confirmQuote,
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
  selectIsTradeOpen,
  selectTrade,
  tradeClosed,
  tradeSlice,
} from './slice';
