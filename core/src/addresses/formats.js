// A format reads text into `{address}`, its one canonical spelling; into
// `{error}` when it knows why the text must be refused; or into undefined.
import {isMainnetByronAddress} from './byron.js';
import {
  decodeBase58Check,
  decodeBech32,
  decodeCashAddress,
  decodeRipple,
  decodeSegwit,
  encodeRipple,
  hasOneCase,
  withEthereumCase,
} from './encodings.js';

export const TOKEN_CONTRACTS = {
  XD: '0x24dcc881e7dd730546834452f21872d5cb4b5293',
};

const HASH_BYTES = 20;
const NOBODY_OWNS_IT = {
  error: 'Nobody owns this address, so coins sent to it are lost',
};

const unlessBlank = (hash, reading) =>
  hash.every(byte => byte === 0) ? NOBODY_OWNS_IT : reading;

const refusing = (matches, error) => text =>
  matches(text) ? {error} : undefined;

const startingLike = pattern => text => pattern.test(text);

const base58Versions =
  (...versions) =>
  text => {
    const payload = decodeBase58Check(text);
    if (payload?.length === 1 + HASH_BYTES && versions.includes(payload[0])) {
      return unlessBlank(payload.slice(1), {address: text});
    }
  };

// Anyone can spend from a witness version that has no meaning yet.
const PROGRAM_BYTES_BY_VERSION = [[20, 32], [32]];

const segwit = prefix => text => {
  const {version, program} = decodeSegwit(text, prefix) ?? {};
  if (PROGRAM_BYTES_BY_VERSION[version]?.includes(program.length)) {
    return unlessBlank(program, {address: text.toLowerCase()});
  }
};

// Key and script hashes, then the same two from wallets that know of tokens.
const CASH_ADDRESS_VERSIONS = [0, 8, 16, 24];

function cashAddress(text) {
  if (!hasOneCase(text)) return undefined;
  const body = text.toLowerCase().replace(/^bitcoincash:/, '');
  const payload = decodeCashAddress(body, 'bitcoincash');
  if (
    payload?.length === 1 + HASH_BYTES &&
    CASH_ADDRESS_VERSIONS.includes(payload[0])
  ) {
    return unlessBlank(payload.slice(1), {address: `bitcoincash:${body}`});
  }
}

function ethereum(text) {
  const [, digits] = /^0x([0-9a-fA-F]{40})$/.exec(text) ?? [];
  if (!digits) return undefined;
  const checksummed = withEthereumCase(digits);
  if (!hasOneCase(digits) && digits !== checksummed) return undefined;
  if (/^0+$/.test(digits)) return NOBODY_OWNS_IT;
  if (Object.values(TOKEN_CONTRACTS).includes(text.toLowerCase())) {
    return {error: 'This is a token’s contract, not a wallet’s address'};
  }
  return {address: `0x${checksummed}`};
}

function classicRipple(text) {
  const payload = decodeRipple(text);
  if (payload?.length === 1 + HASH_BYTES && payload[0] === 0) {
    return unlessBlank(payload.slice(1), {address: text});
  }
}

/** 05 44, the account, a flag, then a little-endian tag and 4 reserved bytes. */
function rippleXAddress(text) {
  const payload = decodeRipple(text);
  if (payload?.length !== 31 || payload[0] !== 5 || payload[1] !== 0x44) {
    return undefined;
  }
  const accountId = payload.slice(2, 22);
  const flag = payload[22];
  const tag = payload.slice(23).reduceRight((sum, byte) => sum * 256 + byte, 0);
  if (flag > 1 || tag > (flag ? 0xffffffff : 0)) return undefined;
  return unlessBlank(accountId, {
    address: text,
    account: encodeRipple(Uint8Array.from([0, ...accountId])),
    ...(flag === 1 && {memo: String(tag)}),
  });
}

function iota(text) {
  if (!/^0x[0-9a-fA-F]{64}$/.test(text)) return undefined;
  return /^0x0+$/.test(text) ? NOBODY_OWNS_IT : {address: text.toLowerCase()};
}

// Base addresses, then enterprise ones. The retired pointer types are left out.
const CARDANO_BYTES_BY_TYPE = {0: 57, 1: 57, 2: 57, 3: 57, 6: 29, 7: 29};
const CARDANO_MAINNET = 1;

function shelley(text) {
  const bytes = decodeBech32(text, 'addr');
  if (
    bytes?.length &&
    (bytes[0] & 15) === CARDANO_MAINNET &&
    bytes.length === CARDANO_BYTES_BY_TYPE[bytes[0] >> 4]
  ) {
    return {address: text.toLowerCase()};
  }
}

const byron = text =>
  isMainnetByronAddress(text) ? {address: text} : undefined;

const eosAccount = text =>
  /^[a-z1-5.]{0,11}[a-z1-5]$/.test(text) ? {address: text} : undefined;

export const FORMATS = {
  BTC: [base58Versions(0, 5), segwit('bc')],
  BCH: [
    cashAddress,
    refusing(
      base58Versions(0, 5),
      'This could be a Bitcoin address. Use the CashAddr form, which starts with q, p or bitcoincash:',
    ),
  ],
  ETH: [ethereum],
  XRP: [classicRipple, rippleXAddress],
  TRX: [base58Versions(0x41)],
  IOTA: [
    iota,
    refusing(
      startingLike(/^iota1/i),
      'IOTA has retired this form. Use the one that starts with 0x',
    ),
  ],
  DOGE: [base58Versions(30, 22)],
  ECA: [base58Versions(33, 40)],
  XD: [ethereum],
  LTC: [
    base58Versions(48, 50),
    segwit('ltc'),
    refusing(
      base58Versions(5),
      'This could be a Bitcoin address. Use the Litecoin form, which starts with M',
    ),
    refusing(
      startingLike(/^ltcmweb1/i),
      'We cannot send to MWEB. Use an address that starts with L, M or ltc1',
    ),
  ],
  GRN: [ethereum],
  ADA: [
    shelley,
    byron,
    refusing(
      startingLike(/^stake1/i),
      'A stake address cannot receive a payment. Use one that starts with addr1',
    ),
  ],
  EOS: [
    eosAccount,
    refusing(
      startingLike(/^(EOS\w{50}|PUB_)/),
      'This is a public key. Enter the account name',
    ),
    refusing(
      Boolean,
      'An EOS account name has up to 12 small letters, digits 1 to 5 and dots',
    ),
  ],
};
