import {defineSlice} from '../defineSlice';

/** The most that the balance and the limits allow, whatever that is at the time. */
export const MAX = {isMax: true};

/**
 * The amount is `text` in `unit`, unless it is `pinned` to `{amount}`,
 * `{fiatAmount}` or MAX. Then it stays exact while the figure on screen
 * follows the price.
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
  /** Of the result on show; null while a confirmed quote has had no answer. */
  orderId: null,
  /** The server, asked about that quote, knew of no order. */
  isMissing: false,
  isPaying: false,
  error: null,
};

function holdsCoins({pinned, side, unit}) {
  if (!pinned) return unit === 'crypto';
  return pinned.isMax ? side === 'sell' : 'amount' in pinned;
}

export const tradeSlice = defineSlice({
  name: 'trade',
  initialState,
  reducers: {
    tradeOpened: (state, {payload: choices}) => ({
      ...initialState,
      step: 'amount',
      draft: {payMethod: null, ...emptyAmount(choices.side), ...choices},
    }),
    tradeClosed: () => initialState,
    draftChanged(state, {payload: changes}) {
      const {draft} = state;
      const {side = draft.side, asset = draft.asset} = changes;
      // A number of coins means nothing for another coin, nor a purchase for a sale.
      const startsOver =
        side !== draft.side || (asset !== draft.asset && holdsCoins(draft));
      Object.assign(draft, startsOver && emptyAmount(side), changes);
      Object.assign(state, {asking: null, error: null});
    },
    amountReopened: ({draft}) => ({...initialState, step: 'amount', draft}),
    quoteAsked(state, {payload: body}) {
      Object.assign(state, {asking: body, error: null});
    },
    quoteArrived(state, {payload: quote}) {
      Object.assign(state, {step: 'quote', asking: null, quote});
    },
    failed(state, {payload: error}) {
      if (state.step) Object.assign(state, {asking: null, error});
    },
    /** A confirmed quote may or may not have become an order. */
    answerMissed: ({draft}) => ({...initialState, step: 'result', draft}),
    orderMissed(state) {
      Object.assign(state, {isMissing: true, error: null});
    },
    orderShown: (state, {payload: orderId}) => ({
      ...initialState,
      step: 'result',
      orderId,
    }),
    payingChanged(state, {payload: isPaying}) {
      state.isPaying = isPaying;
    },
  },
});

export const {
  amountReopened,
  answerMissed,
  draftChanged,
  failed,
  orderMissed,
  orderShown,
  payingChanged,
  quoteArrived,
  quoteAsked,
  tradeClosed,
  tradeOpened,
} = tradeSlice.actions;

export const selectTrade = state => state.trade;
export const selectIsTradeOpen = state => state.trade.step !== null;

/** Whether the sheet shows a confirmed quote that has had no answer. */
export const selectIsChecking = ({trade}) =>
  trade.step === 'result' && trade.orderId === null;
