import {longRequest, request} from '../utils/api';
import {defineSlice} from './defineSlice';
import {frameReceived} from './events';
import {fetchUser} from './session';

// Nothing here is cached: personal details stay off the device's disk.
export const verificationSlice = defineSlice({
  name: 'verification',
  initialState: {submission: null},
  reducers: {
    submissionReceived(state, {payload: submission}) {
      state.submission = submission;
    },
  },
  extraReducers: builder =>
    builder.addCase(frameReceived('kyc'), (state, {payload}) => {
      state.submission = payload.submission;
    }),
});

const {submissionReceived} = verificationSlice.actions;

export const selectSubmission = state => state.verification.submission;

/** A failure is left to the next refresh: the last known status stays on screen. */
export const refreshVerification = () => dispatch =>
  Promise.allSettled([
    dispatch(fetchUser()),
    request({url: '/kyc'}).then(submission =>
      dispatch(submissionReceived(submission)),
    ),
  ]);

export const submitVerification =
  ({document, documentBack, selfie, ...details}) =>
  async dispatch => {
    const data = new FormData();
    for (const [name, text] of Object.entries(details)) data.append(name, text);
    for (const [name, photo] of Object.entries({
      document,
      documentBack,
      selfie,
    })) {
      if (photo) data.append(name, photo.upload);
    }
    try {
      await longRequest({
        url: '/kyc',
        method: 'POST',
        data,
        stalledMessage:
          'The upload stopped. Check your connection and try again.',
      });
    } finally {
      // Also after a failure, since a lost reply may hide an accepted submission.
      await dispatch(refreshVerification());
    }
  };
