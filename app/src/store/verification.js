import {longRequest} from '../utils/api';
import {api, changed, follows} from './api';
import {refetchUser} from './session';

// It is not stored: personal details stay off the device's disk.
const {endpoints, useSubmissionQuery} = api.injectEndpoints({
  endpoints: build => ({
    submission: build.query({
      query: () => '/kyc',
      providesTags: follows('kyc'),
      keepUnusedDataFor: 0,
    }),
  }),
});

export {useSubmissionQuery};

const selectQuery = endpoints.submission.select();

export const selectSubmission = state => selectQuery(state).data;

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
        fingerprint: [details, document?.uri, documentBack?.uri, selfie?.uri],
        stalledMessage:
          'The upload stopped. Check your connection and try again.',
      });
    } finally {
      // Also after a failure, since a lost reply may hide an accepted submission.
      dispatch(changed('kyc'));
      await dispatch(refetchUser());
    }
  };
