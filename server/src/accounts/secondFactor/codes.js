import {createHmac, randomBytes} from 'node:crypto';
import {RECOVERY_CODE_LENGTH} from '@exchange/core/secondFactor';
import {Secret, TOTP} from 'otpauth';
import {isSameToken} from '../../platform/isSameToken.js';

const RECOVERY_CODES = 10;
const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newSecret = () => new Secret({size: 20}).base32;
export const newSeed = () => randomBytes(32).toString('base64url');

/** What the QR code holds. The defaults, which every app reads, are SHA-1, 6 digits and 30 s. */
export const uriOf = ({secret, issuer, label}) =>
  new TOTP({secret, issuer, label}).toString();

/** The step that these digits belong to, if it is the one at `nowMs` or next to it. */
export function stepOf(secret, digits, nowMs) {
  const totp = new TOTP({secret});
  const drift = totp.validate({token: digits, timestamp: nowMs, window: 1});
  return drift === null ? undefined : totp.counter({timestamp: nowMs}) + drift;
}

/** Derived rather than stored, so that a request whose reply was lost can get the same ones. */
export const recoveryCodesOf = seed =>
  Array.from({length: RECOVERY_CODES}, (_, place) =>
    Array.from(
      createHmac('sha256', seed)
        .update(String(place))
        .digest()
        .subarray(0, RECOVERY_CODE_LENGTH),
      byte => CROCKFORD[byte % CROCKFORD.length],
    ).join(''),
  );

/** Its place among them, or -1. */
export const placeOf = (seed, recoveryCode) =>
  recoveryCodesOf(seed).findIndex(each => isSameToken(recoveryCode, each));
