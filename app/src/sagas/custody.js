import {put, takeEvery} from 'redux-saga/effects';
import {api} from '../store/api';
import {frameReceived} from '../store/events';

const TAG_BY_FRAME = {
  deposit: 'IncomingTransfers',
  withdrawal: 'WithdrawalStatus',
  ticket: 'Tickets',
};

/** Shows what staff do with transfers, withdrawals and tickets as it happens. */
export function* custodySaga() {
  for (const [frame, tag] of Object.entries(TAG_BY_FRAME)) {
    yield takeEvery(frameReceived(frame).match, function* refetch() {
      yield put(api.util.invalidateTags([tag]));
    });
  }
}
