import {put, takeEvery} from 'redux-saga/effects';
import {api} from '../store/api';
import {frameReceived} from '../store/events';

function* refetch(tags) {
  yield put(api.util.invalidateTags(tags));
}

/** Keeps deposits and the card allowance current, whichever device paid. */
export function* paymentsSaga() {
  yield takeEvery(frameReceived('order').match, refetch, ['CardAllowance']);
  yield takeEvery(frameReceived('deposit').match, refetch, [
    'CardAllowance',
    'FiatDeposits',
  ]);
}
