import {approvalText} from '@exchange/core/withdrawals';
import {request} from '../utils/api';
import {
  biometryName,
  createBiometricKey,
  hasBiometricKey,
  signWithBiometricKey,
} from '../utils/device/biometrics';
import {api, follows} from './api';

const withdrawalsApi = api.injectEndpoints({
  endpoints: build => ({
    withdrawalStatus: build.query({
      query: id => `/withdrawals/${encodeURIComponent(id)}`,
      providesTags: follows('withdrawal'),
    }),
    payoutWallets: build.query({
      query: () => '/payout-wallets',
      transformResponse: ({items}) => items,
      // A paid deposit is what links a wallet.
      providesTags: follows('deposit'),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {usePayoutWalletsQuery, useWithdrawalStatusQuery} = withdrawalsApi;

/** Keeps a reply, so that its screen opens without asking again. */
export const withdrawalMade = withdrawal =>
  withdrawalsApi.util.upsertQueryEntries([
    {endpointName: 'withdrawalStatus', arg: withdrawal.id, value: withdrawal},
  ]);

// These are plain calls: a password must not pass through the store's actions.

/** The phone's sensor, if it has one, and whether this sign-in can approve with it. */
export async function biometricState() {
  const sensor = await biometryName();
  const isEnrolled =
    Boolean(sensor) &&
    (await hasBiometricKey()) &&
    (await request({url: '/biometric-key'})).enrolled;
  return {sensor, isEnrolled};
}

export async function enrolBiometricKey(password) {
  const data = {publicKey: await createBiometricKey(), password};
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
