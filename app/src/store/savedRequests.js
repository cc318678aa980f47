// A request that moves money is stored before it is sent, and kept until the
// server answers. Sending it again is safe: its key makes the server repeat
// the first result. There is at most one of each kind, which is the subject
// that it changes, such as 'order'.
import {ApiError, isRefusal, request} from '../utils/api';
import {randomId} from '../utils/device/randomId';
import {removeRecord, writeRecord} from '../utils/storage/records';
import {changed} from './api';
import {defineSlice} from './defineSlice';
import {storageRead} from './events';

const RECORD_PREFIX = 'request/';

export const savedRequestsSlice = defineSlice({
  name: 'savedRequests',
  initialState: {},
  reducers: {
    sending(state, {payload: {kind, saved}}) {
      state[kind] = {saved, isSending: true};
    },
    leftUnanswered(state, {payload: kind}) {
      if (state[kind]) state[kind].isSending = false;
    },
    settled(state, {payload: kind}) {
      delete state[kind];
    },
  },
  extraReducers: builder =>
    builder.addCase(storageRead, (state, {payload: records}) => {
      for (const [name, saved] of Object.entries(records)) {
        if (saved && name.startsWith(RECORD_PREFIX)) {
          state[name.slice(RECORD_PREFIX.length)] = {saved, isSending: false};
        }
      }
    }),
});

const {sending, leftUnanswered, settled} = savedRequestsSlice.actions;

/** `{saved: {url, body, key}, isSending}` while a request has no answer. */
export const selectSavedRequest = (state, kind) => state.savedRequests[kind];

const repliesUnderWay = new Map();

export const discardSaved = kind => async dispatch => {
  dispatch(settled(kind));
  await removeRecord(RECORD_PREFIX + kind);
};

async function deliver(dispatch, kind, saved, secrets, isRepeat) {
  dispatch(sending({kind, saved}));
  let reply;
  try {
    await writeRecord(RECORD_PREFIX + kind, saved);
    reply = await request({
      url: saved.url,
      method: 'POST',
      data: {...saved.body, ...secrets},
      headers: {'Idempotency-Key': saved.key},
    });
  } catch (error) {
    // A rate limit turns this call away, but says nothing of an earlier one.
    error.isTurnedAway = error.status === 429 && !isRepeat;
    if (isRefusal(error)) await dispatch(discardSaved(kind));
    else if (error.code !== 'signed_out') dispatch(leftUnanswered(kind));
    throw error;
  }
  // Frames normally tell of it, but a socket can die without a sign.
  dispatch(changed(kind, 'balances'));
  await dispatch(discardSaved(kind));
  return reply;
}

const contentOf = ({url, body}) => JSON.stringify([url, body]);

/**
 * Posts `body` with `secrets`, which are never stored. `about` is stored, and
 * never sent. A double tap sends once.
 */
export const sendSaved =
  (kind, {url, body, about, secrets}) =>
  async (dispatch, getState) => {
    const earlier = selectSavedRequest(getState(), kind)?.saved;
    if (earlier && contentOf(earlier) !== contentOf({url, body})) {
      throw new ApiError({
        code: 'request_unanswered',
        message: 'Your last request has no answer yet. Check that one first.',
      });
    }
    const saved = earlier ?? {url, body, about, key: randomId()};
    if (!repliesUnderWay.has(saved.key)) {
      repliesUnderWay.set(
        saved.key,
        deliver(dispatch, kind, saved, secrets, Boolean(earlier)).finally(() =>
          repliesUnderWay.delete(saved.key),
        ),
      );
    }
    return repliesUnderWay.get(saved.key);
  };
