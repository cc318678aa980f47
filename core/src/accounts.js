import {COUNTRY_CODES} from './countries.js';
import {isEmail, normaliseEmail} from './email.js';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const KYC_STATUSES = ['none', 'pending', 'verified', 'rejected'];
export const NOTIFICATION_TYPES = [
  'order',
  'deposit',
  'withdrawal',
  'alert',
  'kyc',
  'support',
];
/** With `email` off, alerts, orders and plans send no letters. */
export const NOTIFICATION_SWITCHES = [...NOTIFICATION_TYPES, 'email'];

export const UK_RISK_WARNING =
  'Don’t invest unless you’re prepared to lose all the money you invest. This is a high-risk investment and you should not expect to be protected if something goes wrong.';

// Each of these gives a message for the user, or undefined when all is well.

export function emailProblem(text) {
  if (!isEmail(normaliseEmail(text))) {
    return 'Enter an e-mail address, such as name@example.com';
  }
}

export function passwordProblem(password) {
  const {length} = [...password];
  if (length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  }
  if (length > MAX_PASSWORD_LENGTH) {
    return `Use at most ${MAX_PASSWORD_LENGTH} characters`;
  }
}

export function countryProblem(code) {
  if (!COUNTRY_CODES.includes(code)) return 'Choose a European country';
}

export const ACCOUNT_FROZEN = {
  code: 'account_frozen',
  message: 'Your account is frozen. Contact support to find out why.',
};

export const NOT_VERIFIED = {
  code: 'not_verified',
  message: 'Verify your identity to trade',
};

/** Why a user may not trade, deposit or withdraw, as `{code, message}`. */
export function tradingProblem({frozen, kycStatus}) {
  if (frozen) return ACCOUNT_FROZEN;
  if (kycStatus !== 'verified') return NOT_VERIFIED;
}
