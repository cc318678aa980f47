import {decodeBase58} from '@exchange/core/addresses/encodings';
import {invalid} from '../platform/errors.js';

export const TX_HASH = {type: 'string', pattern: '^[A-Za-z0-9_-]{1,128}$'};

const HASH_BYTES = 32;

const HEX = {
  description: '64 hex digits',
  read: text => /^(?:0x)?([\da-f]{64})$/.exec(text.toLowerCase())?.[1],
};

const BASE58 = {
  description: `${HASH_BYTES} bytes in Base58`,
  read: text => decodeBase58(text)?.length === HASH_BYTES && text,
};

/** A transaction's hash in its one spelling, so that it cannot pass for two. */
export function readTxHash(text, asset) {
  const {description, read} = asset === 'IOTA' ? BASE58 : HEX;
  const hash = read(text);
  if (hash) return hash;
  throw invalid(
    `Give the whole hash of the ${asset} transaction: ${description}.`,
    'txHash',
  );
}
