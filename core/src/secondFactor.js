import {visibleText} from './text.js';
import {readCode} from './withdrawals.js';

export const RECOVERY_CODE_LENGTH = 12;

const RECOVERY_CODE = new RegExp(
  `^[0-9A-HJKMNP-TV-Z]{${RECOVERY_CODE_LENGTH}}$`,
);

/**
 * Reads what was typed for the second factor, however it is spaced or cased, into
 * `{digits}` from the authenticator, a `{recoveryCode}` or an `{error}`.
 */
export function readSecondFactorCode(text) {
  const {code: digits} = readCode(text);
  if (digits) return {digits};
  // Recovery codes are in Crockford's Base32, which reads these letters as digits.
  const recoveryCode = visibleText(text.normalize('NFKC'))
    .replace(/[\s\p{Dash}]/gu, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return RECOVERY_CODE.test(recoveryCode)
    ? {recoveryCode}
    : {
        error:
          'Enter the 6 digits from your authenticator app, or a recovery code',
      };
}

/** In fours, to be copied by hand. */
export const inGroups = (text, separator) =>
  text.match(/.{1,4}/g).join(separator);
