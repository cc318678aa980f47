// URL and URLSearchParams are avoided: React Native has only part of them.
import {assetOf, decimalsOf} from '../assets.js';
import {DECIMAL_PATTERN, Decimal, fitsDecimals} from '../money.js';
import {TOKEN_CONTRACTS} from './formats.js';

const ON_ETHEREUM = ['ETH', 'XD', 'GRN'];

// Beside each network's own scheme, wallets write its ticker or its name.
const ASSETS_BY_SCHEME = new Map(
  [
    [['BTC'], 'bitcoin', 'btc'],
    [['BCH'], 'bitcoincash'],
    [ON_ETHEREUM, 'ethereum', 'eth'],
    [['XRP'], 'ripple', 'xrpl', 'xrp'],
    [['TRX'], 'tron', 'trx'],
    [['IOTA'], 'iota'],
    [['DOGE'], 'dogecoin', 'doge'],
    [['ECA'], 'electra'],
    [['LTC'], 'litecoin', 'ltc'],
    [['ADA'], 'web+cardano', 'cardano'],
    [['EOS'], 'eos'],
  ].flatMap(([assets, ...schemes]) => schemes.map(scheme => [scheme, assets])),
);

const MEMO_PARAMETERS = {
  XRP: ['dt', 'tag', 'destinationtag', 'destination_tag'],
  EOS: ['memo'],
};

const LINK = /^(?:([a-z][a-z\d+-]{1,15}):(?:\/\/)?)?([^?]*)(?:\?(.*))?$/is;
const ETHEREUM_TARGET =
  /^(?:pay-)?([^@/]*)(?:@(0x[\da-f]+|\d+))?(?:\/(.*))?$/is;
const ETHEREUM_NUMBER = /^\d+(\.\d+)?(e\d{1,2})?$/i;
const UNREADABLE = {
  error: 'We cannot read this payment link. Paste the address by itself',
};
const ANOTHER_NETWORK = {
  error: 'This link is for another network than Ethereum',
};
export const TWO_TAGS = {error: 'This address comes with two different tags'};

/**
 * Takes a payment link (BIP-21 and its kin, EIP-681 or EIP-3770), with or without
 * its scheme, apart into `{address, amount?, memo?}` or `{error}`.
 */
export function readPaymentLink(text, asset) {
  const [, scheme, target, query = ''] = LINK.exec(text);
  const assets = scheme ? ASSETS_BY_SCHEME.get(scheme.toLowerCase()) : [asset];
  if (!assets) {
    // "matic:0x…" names an account on some other chain.
    const isElsewhere = ON_ETHEREUM.includes(asset) && /^0x/.test(target);
    return isElsewhere ? ANOTHER_NETWORK : {address: text};
  }
  if (!assets.includes(asset)) {
    return {error: `This link is for ${assetOf(assets[0]).name}, not ${asset}`};
  }
  const parameters = parametersOf(query);
  if (!parameters) return UNREADABLE;
  if (target && ON_ETHEREUM.includes(asset)) {
    return readEthereumLink(target, parameters, asset);
  }
  const [account, tag] = asset === 'XRP' ? target.split(/:(.*)/s) : [target];
  const named = MEMO_PARAMETERS[asset]?.map(name => parameters.get(name)) ?? [];
  const [memo, otherMemo] = new Set([tag, ...named].filter(Boolean));
  if (otherMemo) return TWO_TAGS;
  // "+" and "%" stand for other characters in some wallets' links and not in others'.
  if (/[+%]/.test(memo)) return UNREADABLE;
  // Bitcoin Cash's scheme is part of its address, and shares its letter case.
  const address =
    asset === 'BCH' && scheme && !/^[13]/.test(account)
      ? `${scheme}:${account}`
      : account || parameters.get('bc') || '';
  return withAmount({address, memo}, parameters.get('amount'), asset);
}

/** Undefined for a link that repeats a parameter, or requires one of us. */
function parametersOf(query) {
  const entries = query
    .split('&')
    .filter(Boolean)
    .map(pair => pair.split(/=(.*)/s))
    .map(([name, value]) => [name.toLowerCase(), value]);
  const parameters = new Map(entries);
  const isPlain =
    parameters.size === entries.length &&
    !entries.some(([name]) => name.startsWith('req-'));
  return isPlain ? parameters : undefined;
}

function readEthereumLink(target, parameters, asset) {
  const [, account, chain = parameters.get('chainid') ?? '1', call] =
    ETHEREUM_TARGET.exec(target) ?? [];
  if (!account) return UNREADABLE;
  if (Number(chain) !== 1) return ANOTHER_NETWORK;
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
