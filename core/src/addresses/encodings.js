// Each decoder gives undefined for text that is malformed or fails its checksum.
import {sha256} from '@noble/hashes/sha2.js';
import {keccak_256 as keccak256} from '@noble/hashes/sha3.js';
import {base58, base58xrp, bech32, bech32m, hex} from '@scure/base';

const CHECKSUM_BYTES = 4;
const LONGEST_BECH32 = 108;
const BECH32_ALPHABET = 'qpzry9x8gf2tvdw0s3jn54khce6mua7l';
const CASH_ADDRESS_CHECKSUM_WORDS = 8;
const CASH_ADDRESS_GENERATORS = [
  0x98f2bc8e61n,
  0x79b76d99e2n,
  0xf33e5fb3c4n,
  0xae2eabe2a8n,
  0x1e4f43e470n,
];

const charCodesOf = text => Array.from(text, letter => letter.charCodeAt(0));
const checksumOf = bytes => sha256(sha256(bytes)).slice(0, CHECKSUM_BYTES);

export const hasOneCase = text =>
  text === text.toLowerCase() || text === text.toUpperCase();

export function decodeBase58(text, alphabet = base58) {
  try {
    return alphabet.decode(text);
  } catch {
    return undefined;
  }
}

export function decodeBase58Check(text, alphabet) {
  const bytes = decodeBase58(text, alphabet);
  if (!bytes || bytes.length <= CHECKSUM_BYTES) return undefined;
  const payload = bytes.slice(0, -CHECKSUM_BYTES);
  const checksum = hex.encode(bytes.slice(-CHECKSUM_BYTES));
  return checksum === hex.encode(checksumOf(payload)) ? payload : undefined;
}

export const decodeRipple = text => decodeBase58Check(text, base58xrp);

export const encodeRipple = payload =>
  base58xrp.encode(Uint8Array.from([...payload, ...checksumOf(payload)]));

export function decodeBech32(text, expectedPrefix) {
  const decoded = bech32.decodeUnsafe(text, LONGEST_BECH32);
  if (decoded?.prefix !== expectedPrefix) return undefined;
  return bech32.fromWordsUnsafe(decoded.words);
}

/** BIP-350: witness version 0 has a Bech32 checksum, and later ones Bech32m. */
export function decodeSegwit(text, expectedPrefix) {
  const asBech32 = bech32.decodeUnsafe(text);
  const decoded = asBech32 ?? bech32m.decodeUnsafe(text);
  if (decoded?.prefix !== expectedPrefix) return undefined;
  const [version, ...words] = decoded.words;
  const program = bech32.fromWordsUnsafe(words);
  if (!program || (version === 0) !== Boolean(asBech32)) return undefined;
  return {version, program};
}

/** The checksum covers `prefix` whether or not the address is written with it. */
export function decodeCashAddress(lowerCaseBody, prefix) {
  const words = Array.from(lowerCaseBody, letter =>
    BECH32_ALPHABET.indexOf(letter),
  );
  if (words.includes(-1)) return undefined;
  const prefixWords = charCodesOf(prefix).map(code => code & 31);
  let remainder = 1n;
  for (const word of [...prefixWords, 0, ...words]) {
    const top = Number(remainder >> 35n);
    remainder = ((remainder & 0x07ffffffffn) << 5n) ^ BigInt(word);
    CASH_ADDRESS_GENERATORS.forEach((generator, bit) => {
      if (top & (1 << bit)) remainder ^= generator;
    });
  }
  if (remainder !== 1n) return undefined;
  return bech32.fromWordsUnsafe(words.slice(0, -CASH_ADDRESS_CHECKSUM_WORDS));
}

/** EIP-55: the letter case of 40 hex digits is their checksum. */
export function withEthereumCase(digits) {
  const lower = digits.toLowerCase();
  const hash = hex.encode(keccak256(Uint8Array.from(charCodesOf(lower))));
  return Array.from(lower, (digit, index) =>
    hash[index] >= '8' ? digit.toUpperCase() : digit,
  ).join('');
}
