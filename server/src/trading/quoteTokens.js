import {createHmac, createSecretKey} from 'node:crypto';
import {invalid} from '../platform/errors.js';
import {isSameToken} from '../platform/isSameToken.js';

/** A quote is not stored: it travels with a signature, which any server can check. */
export function createQuoteTokens(keyBytes) {
  const key = createSecretKey(keyBytes);
  const seal = payload =>
    `${payload}.${createHmac('sha256', key).update(payload).digest('base64url')}`;

  const sign = quote =>
    seal(Buffer.from(JSON.stringify(quote)).toString('base64url'));

  function read(token) {
    const [payload] = token.split('.');
    if (!isSameToken(token, seal(payload))) {
      throw invalid('This quote is not valid. Get a new one.', 'quoteToken');
    }
    return JSON.parse(Buffer.from(payload, 'base64url'));
  }

  return {sign, read};
}
