import {HEARTBEAT_MS} from '@exchange/core/tickers';
import {call, delay, put, putResolve, race, take} from 'redux-saga/effects';
import {socketClosed} from '../store/connection';
import {frameReceived} from '../store/events';
import {feedLost, pollMarket, pollTickers} from '../store/market';
import {ApiError} from '../utils/api';
import {attempt} from './effects';

const FIRST_FRAME_WITHIN_MS = 1_000;
const NEXT_FRAME_WITHIN_MS = HEARTBEAT_MS + 1_000;
const POLL_EVERY_MS = 4_000;
const ANSWER_WITHIN_MS = 2_500;

const isPriceFrame = frameReceived('tickers').match;

function* ask() {
  try {
    yield putResolve(pollTickers());
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code !== 'signed_out') yield put(feedLost());
  }
}

/** A slow reply is still waited for, but the prices are not called live meanwhile. */
function* noticeSlowness() {
  yield delay(ANSWER_WITHIN_MS);
  yield put(feedLost());
  yield new Promise(() => {});
}

function* poll() {
  while (true) {
    yield race([call(ask), call(noticeSlowness)]);
    yield race([attempt(pollMarket()), delay(POLL_EVERY_MS)]);
    yield delay(POLL_EVERY_MS);
  }
}

/** Polls from the moment that the socket closes or misses a heartbeat, until it speaks. */
export function* followPrices() {
  let patienceMs = FIRST_FRAME_WITHIN_MS;
  while (true) {
    const [frame] = yield race([
      take(isPriceFrame),
      take(socketClosed.match),
      delay(patienceMs),
    ]);
    if (!frame) yield race([take(isPriceFrame), call(poll)]);
    patienceMs = NEXT_FRAME_WITHIN_MS;
  }
}
