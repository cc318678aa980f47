export {
  amountReopened,
  draftChanged,
  isPending,
  payingChanged,
  selectIsTradeOpen,
  selectTrade,
  tradeClosed,
  tradeSlice,
} from './slice';
export {
  cancelOrder,
  confirmQuote,
  msLeft,
  openTrade,
  recoverOrder,
  refreshOrder,
  requestQuote,
  selectSavedOrder,
  showOrder,
} from './thunks';
