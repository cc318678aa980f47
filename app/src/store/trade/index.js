export {
  amountReopened,
  draftChanged,
  isPending,
  orderArrived,
  payingChanged,
  selectIsTradeOpen,
  selectTrade,
  tradeClosed,
  tradeSlice,
} from './slice';
export {
  confirmQuote,
  msLeft,
  openTrade,
  recoverOrder,
  refreshOrder,
  renewQuote,
  requestQuote,
  selectSavedOrder,
  showOrder,
} from './thunks';
