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

const NEW_DRAFT = {
  /** 'now', 'target' (at a price), 'plan' (repeating) or 'convert' (into the coin `to`). */
  mode: 'now',
  payMethod: null,
  /** The text of `below`, `above` or both; null until the form suggests one. */
  targets: null,
  expiresAt: null,
  /** Null until the user changes the one that the form suggests. */
  schedule: null,
  /** The open order or the plan that is being changed. */
  original: null,
};

const initialState = {
  /** null while the sheet is closed, then 'amount', 'quote' or 'review', and 'result'. */
  step: null,
  draft: null,
  /** The body of the quote request that is under way. */
  asking: null,
  /** After the first, it has a count of `renewals` and the `previousPrice`. */
  quote: null,
  /** The order at a price, or the plan, that is under review. */
  terms: null,
  isSaving: false,
  /** The result on show. Both are null while what was confirmed has had no answer. */
  orderId: null,
  planId: null,
  /** The server, asked about it, knew of nothing. */
  isMissing: false,
  isPaying: false,
  error: null,
};

function holdsCoins({pinned, side, unit}) {
  if (!pinned) return unit === 'crypto';
  return pinned.isMax ? side === 'sell' : 'amount' in pinned;
}

/** Only an order for now can be given in either unit, and a plan has no Max. */
function suitsMode({mode, side, unit, pinned}) {
  if (mode === 'now') return true;
  const inCoins = side === 'sell';
  return (
    unit === emptyAmount(side).unit &&
    holdsCoins({pinned, side, unit}) === inCoins &&
    !(mode === 'plan' && pinned?.isMax)
  );
}

export const tradeSlice = defineSlice({
  name: 'trade',
  initialState,
  reducers: {
    tradeOpened: (state, {payload: choices}) => ({
      ...initialState,
      step: 'amount',
      draft: {...NEW_DRAFT, ...emptyAmount(choices.side), ...choices},
    }),
    tradeClosed: () => initialState,
    draftChanged(state, {payload: changes}) {
      const {draft} = state;
      const {side = draft.side, asset = draft.asset} = changes;
      // A number of coins means nothing for another coin, nor a purchase for a sale.
      const startsOver =
        side !== draft.side || (asset !== draft.asset && holdsCoins(draft));
      const movesMarket = ['side', 'asset', 'currency'].some(
        field => field in changes && changes[field] !== draft[field],
      );
      Object.assign(
        draft,
        startsOver && emptyAmount(side),
        movesMarket && {targets: null},
        changes,
      );
      if (draft.mode === 'plan' && side === 'sell') draft.mode = 'now';
      if (!suitsMode(draft)) Object.assign(draft, emptyAmount(side));
      Object.assign(state, {asking: null, error: null});
    },
    amountReopened: ({draft}) => ({...initialState, step: 'amount', draft}),
    quoteAsked(state, {payload: body}) {
      Object.assign(state, {asking: body, error: null});
    },
    quoteArrived(state, {payload: quote}) {
      Object.assign(state, {step: 'quote', asking: null, quote});
    },
    reviewOpened(state, {payload: terms}) {
      Object.assign(state, {step: 'review', terms, error: null});
    },
    savingStarted(state) {
      Object.assign(state, {isSaving: true, error: null});
    },
    failed(state, {payload: error}) {
      if (state.step)
        Object.assign(state, {asking: null, isSaving: false, error});
    },
    /** What was confirmed may or may not have been placed. */
    answerMissed: ({draft}) => ({...initialState, step: 'result', draft}),
    orderMissed(state) {
      Object.assign(state, {isMissing: true, error: null});
    },
    orderShown: (state, {payload: orderId}) => ({
      ...initialState,
      step: 'result',
      orderId,
    }),
    planShown: (state, {payload: planId}) => ({
      ...initialState,
      step: 'result',
      planId,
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
  planShown,
  quoteArrived,
  quoteAsked,
  reviewOpened,
  savingStarted,
  tradeClosed,
  tradeOpened,
} = tradeSlice.actions;

export const selectTrade = state => state.trade;
export const selectIsTradeOpen = state => state.trade.step !== null;

/** Whether the sheet shows something confirmed that has had no answer. */
export const selectIsChecking = ({trade}) =>
  trade.step === 'result' && !trade.orderId && !trade.planId;
