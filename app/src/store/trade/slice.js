import {splitPair} from '@exchange/core/assets';
import {defineSlice} from '../defineSlice';
import {frameReceived} from '../events';

/**
 * The amount is `text` in `unit`, unless it is `pinned` to `{amount}` or
 * `{fiatAmount}`. Max and the unit switch pin it, so that it stays exact while
 * the figure on screen follows the price.
 */
const emptyAmount = side => ({
  unit: side === 'buy' ? 'fiat' : 'crypto',
  text: '',
  pinned: null,
});

const initialState = {
  /** null while the sheet is closed, then 'amount', 'quote' or 'result'. */
  step: null,
  draft: null,
  /** The body of the quote request that is under way. */
  asking: null,
  /** After the first, it has a count of `renewals` and the `previousPrice`. */
  quote: null,
  orderId: null,
  order: null,
  isPaying: false,
  error: null,
};

export const isPending = ({status}) =>
  status === 'created' || status === 'awaiting_payment';

function keepOrder(state, order) {
  // Replies and frames can cross; a finished order never becomes pending again.
  if (state.order && !isPending(state.order)) return;
  state.order = {...order, payment: order.payment ?? state.order?.payment};
  state.error = null;
  if (!isPending(order)) state.isPaying = false;
}

const draftOf = choices => ({
  payMethod: null,
  ...emptyAmount(choices.side),
  ...choices,
});

export const tradeSlice = defineSlice({
  name: 'trade',
  initialState,
  reducers: {
    tradeOpened: (state, {payload: choices}) => ({
      ...initialState,
      step: 'amount',
      draft: draftOf(choices),
    }),
    tradeClosed: () => initialState,
    draftChanged(state, {payload: changes}) {
      const {draft} = state;
      const {side = draft.side, asset = draft.asset} = changes;
      const holdsCoins = draft.pinned
        ? 'amount' in draft.pinned
        : draft.unit === 'crypto';
      // A number of coins means nothing for another coin, nor a purchase for a sale.
      const startsOver =
        side !== draft.side || (asset !== draft.asset && holdsCoins);
      Object.assign(draft, startsOver && emptyAmount(side), changes);
      Object.assign(state, {asking: null, error: null});
    },
    /** Back to the amount: the one typed, or else that of the order on show. */
    amountReopened({draft, order}) {
      const again = order && {
        ...splitPair(order.pair),
        side: order.side,
        text: order.side === 'buy' ? order.total : order.amount,
        payMethod: order.payMethod,
      };
      return {...initialState, step: 'amount', draft: draft ?? draftOf(again)};
    },
    quoteAsked(state, {payload: body}) {
      Object.assign(state, {asking: body, error: null});
    },
    quoteArrived(state, {payload: quote}) {
      Object.assign(state, {step: 'quote', asking: null, quote});
    },
    failed(state, {payload: error}) {
      if (state.step) Object.assign(state, {asking: null, error});
    },
    /** Carries the ids that are known, of the order and of its quote. */
    resultOpened(state, {payload: {orderId = null, quoteId}}) {
      const isOwn = Boolean(quoteId) && quoteId === state.quote?.id;
      return {
        ...initialState,
        step: 'result',
        orderId,
        draft: isOwn ? state.draft : null,
      };
    },
    orderArrived(state, {payload: order}) {
      if (order.id === state.orderId) keepOrder(state, order);
    },
    payingChanged(state, {payload: isPaying}) {
      state.isPaying = isPaying && state.order?.status === 'awaiting_payment';
    },
  },
  extraReducers: builder =>
    builder.addCase(frameReceived('order'), (state, {payload: {order}}) => {
      if (order.id === state.orderId) keepOrder(state, order);
    }),
});

export const {
  amountReopened,
  draftChanged,
  failed,
  orderArrived,
  payingChanged,
  quoteArrived,
  quoteAsked,
  resultOpened,
  tradeClosed,
  tradeOpened,
} = tradeSlice.actions;

export const selectTrade = state => state.trade;
export const selectIsTradeOpen = state => state.trade.step !== null;
