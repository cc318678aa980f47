import {FORMATS} from './addresses/formats.js';
import {TWO_TAGS, readPaymentLink} from './addresses/paymentLinks.js';
import {assetOf} from './assets.js';
import {visibleText} from './text.js';

/** Leaves room for a payment link with a label and a Lightning invoice. */
export const MAX_ADDRESS_TEXT_LENGTH = 2000;
const MAX_MEMO_BYTES = 256;

const LONGEST_ADDRESS = 130;
const LARGEST_TAG = 4294967295;
const CHECKSUM_FREE_ASSETS = ['IOTA', 'EOS'];

/** Whether a typo in an address of this asset would be noticed. */
export const hasChecksum = asset => !CHECKSUM_FREE_ASSETS.includes(asset);

/**
 * Reads a mainnet address, or a payment link to one, as people paste it. Gives
 * `{error}` or `{address, account, memo?, amount?}`: `address` in its canonical
 * spelling, the `account` that it names on the chain (an XRP X-address stands
 * for a classic one), and the memo and amount that the text carried.
 */
export function parseAddress(text, asset) {
  if (text.length > MAX_ADDRESS_TEXT_LENGTH) return notAnAddress(asset);
  const link = readPaymentLink(visibleText(text), asset);
  if (link.error) return link;

  const reading = readAddress(link.address, asset);
  if (reading.error) return reading;
  const tag = link.memo ? parseMemo(link.memo, asset) : {memo: reading.memo};
  if (tag.error) {
    return {
      error: `The tag given with this address is not valid. ${tag.error}`,
    };
  }
  if (reading.memo && reading.memo !== tag.memo) return TWO_TAGS;
  return {
    address: reading.address,
    account: reading.account ?? reading.address,
    ...(tag.memo && {memo: tag.memo}),
    ...(link.amount && {amount: link.amount}),
  };
}

function readAddress(text, asset) {
  if (text === '') return {error: 'Enter an address'};
  if (/\s/.test(text)) return {error: 'An address has no spaces in it'};
  // Only ASCII: a few other letters turn into ASCII ones when their case changes.
  if (text.length > LONGEST_ADDRESS || /[^!-~]/.test(text)) {
    return notAnAddress(asset);
  }
  for (const format of FORMATS[asset]) {
    const reading = format(text);
    if (reading) return reading;
  }
  return notAnAddress(asset);
}

const notAnAddress = asset => ({
  error: `This is not a valid ${assetOf(asset).name} address. Copy it again from the receiving wallet`,
});

/** Reads a memo that is not blank, for an asset that has them, into `{memo}` or `{error}`. */
export function parseMemo(text, asset) {
  const memo = visibleText(text);
  if (asset === 'XRP') {
    return /^\d+$/.test(memo) && Number(memo) <= LARGEST_TAG
      ? {memo: String(Number(memo))}
      : {error: `A tag is a whole number from 0 to ${LARGEST_TAG}`};
  }
  if (/[\p{Cc}\p{Cs}]/u.test(memo)) {
    return {error: 'A memo is one line of plain text'};
  }
  return utf8Length(memo) > MAX_MEMO_BYTES
    ? {
        error: `This memo is too long: the network takes ${MAX_MEMO_BYTES} bytes`,
      }
    : {memo};
}

const utf8Length = text =>
  encodeURIComponent(text).replace(/%[0-9A-F]{2}/g, '_').length;
