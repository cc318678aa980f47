import {request} from '../utils/api';
import {api, changed, follows, tagsOf} from './api';
import {passwordChosen, userUpdated} from './session';

export const {useDevicesQuery, useEndSignInMutation, useSecondFactorQuery} =
  api.injectEndpoints({
    // No frame tells of another device's sign-in or code, so no copy is kept.
    endpoints: build => ({
      devices: build.query({
        query: () => '/me/sessions',
        transformResponse: ({items}) => items,
        providesTags: follows('device'),
        keepUnusedDataFor: 0,
      }),
      /** Without an id, it ends all but this device's. */
      endSignIn: build.mutation({
        query: id => ({
          url: id ? `/me/sessions/${id}` : '/me/sessions',
          method: 'DELETE',
        }),
        invalidatesTags: tagsOf('device'),
      }),
      secondFactor: build.query({
        query: () => '/me/second-factor',
        providesTags: follows('secondFactor'),
        keepUnusedDataFor: 0,
      }),
    }),
  });

// These are plain calls: a password, a secret or a code must not pass through the store's actions.

const post = (url, data) => request({url, method: 'POST', data});

export const changePassword = data => async dispatch => {
  await post('/me/password', data);
  dispatch(passwordChosen());
  dispatch(changed('device'));
};

/** Resolves with `{secret, uri}`. */
export const beginSecondFactor = data => post('/me/second-factor', data);

const gettingRecoveryCodes = url => data => async dispatch => {
  const {recoveryCodes} = await post(url, data);
  dispatch(changed('user', 'secondFactor'));
  return recoveryCodes;
};

export const confirmSecondFactor = gettingRecoveryCodes(
  '/me/second-factor/confirm',
);
export const renewRecoveryCodes = gettingRecoveryCodes('/me/recovery-codes');

export const turnOffSecondFactor = data => async dispatch =>
  dispatch(
    userUpdated(
      await request({url: '/me/second-factor', method: 'DELETE', data}),
    ),
  );
