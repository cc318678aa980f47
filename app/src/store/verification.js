import {request} from '../utils/api';
import {defineSlice} from './defineSlice';
import {frameReceived} from './events';
import {fetchUser} from './session';

// Nothing here is cached: personal details stay off the device's disk.
export const verificationSlice = defineSlice({
  name: 'verification',
  initialState: {submission: null, draft: null},
  reducers: {
    submissionReceived(state, {payload: submission}) {
      state.submission = submission;
    },
    /** Carries the form's values, so that leaving the screen loses nothing. */
    draftChanged(state, {payload: draft}) {
      state.draft = draft;
    },
  },
  extraReducers: builder =>
    builder.addCase(frameReceived('kyc'), (state, {payload}) => {
      state.submission = payload.submission;
    }),
});

const {submissionReceived} = verificationSlice.actions;
export const {draftChanged} = verificationSlice.actions;

export const selectSubmission = state => state.verification.submission;
export const selectDraft = state => state.verification.draft;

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
      await request({url: '/kyc', method: 'POST', data});
      dispatch(draftChanged(null));
    } finally {
      // Also after a failure, since a lost reply may hide an accepted submission.
      await dispatch(refreshVerification());
    }
  };
