import {KYC_STATUSES, NOTIFICATION_SWITCHES} from '@exchange/core/accounts';
import {CRYPTO_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {
  BOOLEAN,
  INSTANT,
  STRING,
  UUID,
  choice,
  listOf,
  nullable,
  object,
} from '../platform/schemas.js';

export const COIN = choice(CRYPTO_SYMBOLS);

export const PREFERENCES = {
  displayCurrency: choice(CURRENCIES),
  favourites: listOf(COIN),
  notifications: object(
    {},
    Object.fromEntries(NOTIFICATION_SWITCHES.map(type => [type, BOOLEAN])),
  ),
};

export const USER = object({
  id: UUID,
  email: STRING,
  emailConfirmed: BOOLEAN,
  hasSecondFactor: BOOLEAN,
  country: STRING,
  ...PREFERENCES,
  kycStatus: choice(KYC_STATUSES),
  kycRejectReason: nullable(STRING),
  frozen: BOOLEAN,
  createdAt: INSTANT,
});

/** A browser's refresh token is in a cookie instead. */
export const SIGN_IN = object(
  {user: USER, accessToken: STRING},
  {refreshToken: STRING},
);
