import {applyRow} from '@exchange/core/tickers';
import {shallowEqual} from 'react-redux';
import {request} from '../utils/api';
import {selectIsSocketLive} from './connection';
import {defineSlice} from './defineSlice';
import {frameReceived} from './events';

const initialState = {
  tickers: {},
  rate: undefined,
  paused: false,
  disabledAssets: [],
  maxOrder: {},
  /** 'connecting', 'live', or 'lost' once the server has been silent too long. */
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
    tickersPolled(state, {payload: tickers}) {
      tickers.forEach(ticker => keepTicker(state, ticker));
      state.feed = 'live';
    },
    ratePolled(state, {payload: {date, rates}}) {
      state.rate = {date, ...rates};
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

const {ratePolled} = marketSlice.actions;
export const {tickersPolled, feedLost, feedRested} = marketSlice.actions;

export const selectTickers = state => state.market.tickers;
export const selectTicker = (state, pair) => state.market.tickers[pair];
export const selectRate = state => state.market.rate;

/** The asset's largest order in euros; undefined until the server has said. */
export const selectMaxOrder = (state, asset) => state.market.maxOrder[asset];

/** False while operations have disabled the asset or paused all trading. */
export const selectIsEnabled = ({market}, asset) =>
  !market.paused && !market.disabledAssets.includes(asset);

/**
 * Whether the pair's price, or without a pair any price, is current. The server
 * says which are stale; the device's clock has no part in it.
 */
export function selectIsLive({market}, pair) {
  if (market.feed !== 'live') return false;
  if (pair) return market.tickers[pair]?.stale === false;
  return Object.values(market.tickers).some(({stale}) => !stale);
}

/** Known to be out of date. While connecting, a price is neither live nor stale. */
export const selectIsStale = (state, pair) =>
  state.market.feed !== 'connecting' && !selectIsLive(state, pair);

const poll = (url, actionOf) => async (dispatch, getState) => {
  const reply = await request({url});
  // A reply that the socket has overtaken is older than what is on screen.
  if (!selectIsSocketLive(getState())) dispatch(actionOf(reply));
};

export const pollTickers = () =>
  poll('/tickers', ({items}) => tickersPolled(items));
export const pollRate = () => poll('/rates', ratePolled);
