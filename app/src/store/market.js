import {PAIRS} from '@exchange/core/assets';
import {applyRow} from '@exchange/core/tickers';
import {shallowEqual} from 'react-redux';
import {request} from '../utils/api';
import {selectIsOffline} from './connection';
import {defineSlice} from './defineSlice';
import {frameReceived} from './events';

const initialState = {
  tickers: {},
  rate: undefined,
  paused: false,
  disabledAssets: [],
  maxOrder: {},
  /** 'connecting', 'live', or 'lost' once the socket and a poll have both failed. */
  feed: 'connecting',
};

/** An unchanged ticker keeps its identity, so nothing that shows it renders. */
function keepTicker(state, ticker) {
  if (!shallowEqual(state.tickers[ticker.pair], ticker)) {
    state.tickers[ticker.pair] = ticker;
  }
}

export const marketSlice = defineSlice({
  name: 'market',
  initialState,
  cached: ['tickers', 'rate'],
  shared: Object.keys(initialState),
  reducers: {
    tickersPolled(state, {payload: {items}}) {
      items.forEach(ticker => keepTicker(state, ticker));
      state.feed = 'live';
    },
    ratePolled(state, {payload: {date, rates}}) {
      const rate = {date, ...rates};
      if (!shallowEqual(state.rate, rate)) state.rate = rate;
    },
    assetsPolled(state, {payload: {items}}) {
      // A pause shows here as every asset being disabled.
      state.paused = false;
      state.disabledAssets = items
        .filter(({enabled}) => !enabled)
        .map(({symbol}) => symbol);
      for (const {symbol, maxOrder} of items) state.maxOrder[symbol] = maxOrder;
    },
    feedLost(state) {
      state.feed = 'lost';
    },
    feedRested(state) {
      state.feed = 'connecting';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(frameReceived('tickers'), (state, {payload: {rows, ts}}) => {
        for (const row of rows) {
          const [pair] = row;
          keepTicker(state, applyRow(state.tickers[pair], row, ts));
        }
        state.feed = 'live';
      })
      .addCase(frameReceived('market'), (state, {payload}) => {
        if (!shallowEqual(state.rate, payload.rate)) state.rate = payload.rate;
        state.paused = payload.paused;
        state.disabledAssets = payload.disabledAssets;
        state.maxOrder = payload.maxOrder;
      }),
});

const {assetsPolled, ratePolled, tickersPolled} = marketSlice.actions;
export const {feedLost, feedRested} = marketSlice.actions;

export const selectTickers = state => state.market.tickers;
export const selectTicker = (state, pair) => state.market.tickers[pair];
export const selectRate = state => state.market.rate;

/** The asset's largest order in euros; undefined until the server has said. */
export const selectMaxOrder = (state, asset) => state.market.maxOrder[asset];

/** False while operations have disabled the asset or paused all trading. */
export const selectIsEnabled = ({market}, asset) =>
  !market.paused && !market.disabledAssets.includes(asset);

/** Offline, or online with a server that does not answer. */
export const selectIsCutOff = state =>
  selectIsOffline(state) || state.market.feed === 'lost';

/** The server says which prices are stale; the device's clock has no part in it. */
export const selectIsLive = (state, pair) =>
  state.market.feed === 'live' &&
  !selectIsOffline(state) &&
  selectTicker(state, pair)?.stale === false;

const selectIsConnecting = state =>
  state.market.feed === 'connecting' && !selectIsOffline(state);

/** Known to be out of date. While connecting, a price is neither live nor stale. */
export const selectIsStale = (state, pair) =>
  !selectIsConnecting(state) && !selectIsLive(state, pair);

/** 'connecting', 'live', 'mixed' or 'stale', over those of the pairs that have a price. */
export function selectFreshness(state, pairs) {
  if (selectIsConnecting(state)) return 'connecting';
  const priced = pairs.filter(pair => selectTicker(state, pair));
  const live = priced.filter(pair => selectIsLive(state, pair));
  if (live.length === 0) return 'stale';
  return live.length === priced.length ? 'live' : 'mixed';
}

const timesOf = (state, pairs) =>
  pairs.flatMap(pair => selectTicker(state, pair)?.ts ?? []).sort();

/** The time of the oldest stale price among the pairs, if there is one. */
export const selectStaleSince = (state, pairs) =>
  timesOf(
    state,
    pairs.filter(pair => selectIsStale(state, pair)),
  )[0];

/** The median, so that neither one lively pair nor one dead one speaks for the rest. */
export function selectPricesTime(state) {
  const times = timesOf(state, PAIRS);
  return times[Math.floor(times.length / 2)];
}

const poll = (url, actionOf) => async (dispatch, getState) => {
  const before = selectTickers(getState());
  const reply = await request({url});
  // A reply that a frame has overtaken is older than what is on screen.
  if (selectTickers(getState()) === before) dispatch(actionOf(reply));
};

export const pollTickers = () => poll('/tickers', tickersPolled);

/** What the `market` frame would have told. */
export const pollMarket = () => dispatch =>
  Promise.all([
    dispatch(poll('/rates', ratePolled)),
    dispatch(poll('/assets', assetsPolled)),
  ]);
