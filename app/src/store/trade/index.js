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
  renewQuote,
  requestQuote,
  selectSavedOrder,
  showOrder,
} from './thunks';
