// URL and URLSearchParams are avoided: React Native has only part of them.
import {assetOf, decimalsOf} from '../assets.js';
import {DECIMAL_PATTERN, Decimal, fitsDecimals} from '../money.js';
import {TOKEN_CONTRACTS} from './formats.js';

const ASSETS_BY_SCHEME = new Map([
  ['bitcoin', ['BTC']],
  ['bitcoincash', ['BCH']],
  ['ethereum', ['ETH', 'XD', 'GRN']],
  ['ripple', ['XRP']],
  ['xrpl', ['XRP']],
  ['tron', ['TRX']],
  ['dogecoin', ['DOGE']],
  ['electra', ['ECA']],
  ['litecoin', ['LTC']],
  ['web+cardano', ['ADA']],
]);

const LINK = /^([a-z][a-z+]*):(?:\/\/)?([^?]*)(?:\?(.*))?$/is;
const ETHEREUM_TARGET = /^(?:pay-)?([^@/]*)(?:@(\d+))?(?:\/(.*))?$/s;
const ETHEREUM_NUMBER = /^\d+(\.\d+)?(e\d{1,2})?$/i;
const UNREADABLE = {
  error: 'We cannot read this payment link. Paste the address by itself',
};

/**
 * Takes a payment link (BIP-21 and its kin, or EIP-681) apart into `{address,
 * amount?, memo?}` or `{error}`. Undefined if the text is no such link.
 */
export function readPaymentLink(text, asset) {
  const [, scheme, target, query = ''] = LINK.exec(text) ?? [];
  const assets = ASSETS_BY_SCHEME.get(scheme?.toLowerCase());
  if (!assets) return undefined;
  if (!assets.includes(asset)) {
    return {error: `This link is for ${assetOf(assets[0]).name}, not ${asset}`};
  }
  const parameters = parametersOf(query);
  if (!parameters) return UNREADABLE;
  if (assets.includes('ETH')) {
    return readEthereumLink(target, parameters, asset);
  }
  // Bitcoin Cash's scheme is part of its address, and shares its letter case.
  const address =
    asset === 'BCH' && !/^[13]/.test(target)
      ? `${scheme}:${target}`
      : target || parameters.get('bc') || '';
  const memo = asset === 'XRP' ? parameters.get('dt') : undefined;
  return withAmount({address, memo}, parameters.get('amount'), asset);
}

/** Undefined for a link that repeats a parameter, or requires one of us. */
function parametersOf(query) {
  const entries = query
    .split('&')
    .filter(Boolean)
    .map(pair => pair.split('='))
    .map(([name, value]) => [name.toLowerCase(), value]);
  const parameters = new Map(entries);
  const isPlain =
    parameters.size === entries.length &&
    !entries.some(([name]) => name.startsWith('req-'));
  return isPlain ? parameters : undefined;
}

function readEthereumLink(target, parameters, asset) {
  const [, account, chain = '1', call] = ETHEREUM_TARGET.exec(target) ?? [];
  if (!account) return UNREADABLE;
  if (chain !== '1') {
    return {error: 'This link is for another network than Ethereum'};
  }
  const isTransfer = call === 'transfer';
  if (call && !isTransfer) return UNREADABLE;
  const isForAsset = isTransfer
    ? account.toLowerCase() === TOKEN_CONTRACTS[asset]
    : asset === 'ETH' || !(parameters.has('value') || parameters.has('amount'));
  if (!isForAsset) {
    return {error: `This link asks for another asset than ${asset}`};
  }
  const address = isTransfer ? (parameters.get('address') ?? '') : account;
  const units = parameters.get(isTransfer ? 'uint256' : 'value');
  if (!units) return withAmount({address}, parameters.get('amount'), asset);
  if (!ETHEREUM_NUMBER.test(units)) return UNREADABLE;
  const amount = Decimal(units).shiftedBy(-decimalsOf(asset)).toFixed();
  return withAmount({address}, amount, asset);
}

function withAmount(link, written, asset) {
  if (!written) return link;
  const amount = written.replace(/^\./, '0.');
  if (!amount.match(DECIMAL_PATTERN) || !fitsDecimals(amount, asset)) {
    return UNREADABLE;
  }
  const value = Decimal(amount);
  return value.isZero() ? link : {...link, amount: value.toFixed()};
}
