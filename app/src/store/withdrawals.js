import {approvalText} from '@exchange/core/withdrawals';
import {request} from '../utils/api';
import {
  biometryName,
  createBiometricKey,
  hasBiometricKey,
  signWithBiometricKey,
} from '../utils/device/biometrics';
import {api, changed, follows, tagsOf} from './api';

const pathOf = id => `/withdrawals/${encodeURIComponent(id)}`;
const itemsOf = ({items}) => items;

const withdrawalsApi = api.injectEndpoints({
  endpoints: build => ({
    withdrawalStatus: build.query({
      query: pathOf,
      providesTags: follows('withdrawal'),
    }),
    payoutWallets: build.query({
      query: () => '/payout-wallets',
      transformResponse: itemsOf,
      // A paid deposit is what links a wallet.
      providesTags: follows('deposit'),
      keepUnusedDataFor: 0,
    }),
    withdrawalLimits: build.query({
      query: asset => ({url: '/withdrawal-limits', params: {asset}}),
      providesTags: follows('deposit', 'order', 'withdrawal'),
      // A hold ends unannounced, so no copy is kept.
      keepUnusedDataFor: 0,
    }),
    cancelWithdrawal: build.mutation({
      query: id => ({url: `${pathOf(id)}/cancel`, method: 'POST'}),
      invalidatesTags: tagsOf('withdrawal', 'balances'),
    }),
    savedAddresses: build.query({
      query: () => '/saved-addresses',
      transformResponse: itemsOf,
      providesTags: follows('savedAddress'),
      keepUnusedDataFor: 0,
    }),
    saveAddress: build.mutation({
      query: data => ({url: '/saved-addresses', method: 'POST', data}),
      invalidatesTags: tagsOf('savedAddress'),
    }),
    removeAddress: build.mutation({
      query: id => ({url: `/saved-addresses/${id}`, method: 'DELETE'}),
      invalidatesTags: tagsOf('savedAddress'),
    }),
  }),
});

export const {
  useCancelWithdrawalMutation,
  usePayoutWalletsQuery,
  useRemoveAddressMutation,
  useSaveAddressMutation,
  useSavedAddressesQuery,
  useWithdrawalLimitsQuery,
  useWithdrawalStatusQuery,
} = withdrawalsApi;

/** Keeps a reply, so that its screen opens without asking again. */
export const withdrawalLearned = withdrawal =>
  withdrawalsApi.util.upsertQueryEntries([
    {endpointName: 'withdrawalStatus', arg: withdrawal.id, value: withdrawal},
  ]);

// These are plain calls: a password or a code must not pass through the store's actions.

export const confirmWithdrawal = (id, code) => async dispatch => {
  try {
    const url = `${pathOf(id)}/confirm`;
    dispatch(
      withdrawalLearned(await request({url, method: 'POST', data: {code}})),
    );
  } finally {
    // The last wrong code ends the withdrawal too.
    dispatch(changed('withdrawal', 'balances'));
  }
};

/** The phone's sensor, if it has one, and whether this sign-in can approve with it. */
export async function biometricState() {
  const sensor = await biometryName();
  const isEnrolled =
    Boolean(sensor) &&
    (await hasBiometricKey()) &&
    (await request({url: '/biometric-key'})).enrolled;
  return {sensor, isEnrolled};
}

export async function enrolBiometricKey(approval) {
  const data = {publicKey: await createBiometricKey(), ...approval};
  await request({url: '/biometric-key', method: 'PUT', data});
}

/** The `{challenge, signature}` that approves a withdrawal; undefined if the user cancels. */
export async function approveWithBiometrics(withdrawal, prompt) {
  const {challenge} = await request({
    url: '/biometric-key/challenge',
    method: 'POST',
  });
  const text = approvalText(challenge, withdrawal);
  const signature = await signWithBiometricKey(text, prompt);
  return signature ? {challenge, signature} : undefined;
}
