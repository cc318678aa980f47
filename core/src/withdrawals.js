import {parseAddress, parseMemo} from './addresses.js';
import {assetOf, isFiat} from './assets.js';
import {DAY_MS} from './durations.js';
import {formatAmount} from './format.js';
import {Decimal, roundAmount} from './money.js';
import {visibleText} from './text.js';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = DAY_MS;

export const EMAIL_UNCONFIRMED = {
  code: 'email_unconfirmed',
  message:
    'Confirm your e-mail address before you withdraw. We write there about every withdrawal.',
};

export const NO_PAYOUT_WALLET = {
  code: 'no_payout_wallet',
  message:
    'Cash goes back to a card, or a Skrill or Neteller wallet, that you have paid from. Deposit from a wallet once to link it.',
};

export const withdrawalFee = asset =>
  roundAmount(isFiat(asset) ? 0 : assetOf(asset).withdrawFee, asset);

/** The amount leaves the balance; this much of it reaches the recipient. */
export const netWithdrawal = (amount, asset) =>
  roundAmount(Decimal(amount).minus(withdrawalFee(asset)), asset);

/** What to withdraw so that the recipient gets `net`. */
export const grossWithdrawal = (net, asset) =>
  roundAmount(Decimal(net).plus(withdrawalFee(asset)), asset);

// Nodes refuse an output below these: the dust limits of the dearest kind of
// address, and Cardano's minimum for an output that holds only ada.
const SMALLEST_SENT = {
  BTC: '0.00000546',
  BCH: '0.00000546',
  LTC: '0.0000546',
  DOGE: '0.01',
  ADA: '1',
};

/** Why an amount cannot be withdrawn, as `{code, message}`; undefined if it can. */
export function withdrawalAmountProblem(amount, asset) {
  const fee = withdrawalFee(asset);
  const smallest = SMALLEST_SENT[asset];
  const least = smallest && grossWithdrawal(smallest, asset);
  if (least && Decimal(amount).lt(least)) {
    return {
      code: 'below_minimum',
      message: `Withdraw at least ${formatAmount(least, asset)}: the network sends no less than ${formatAmount(smallest, asset)}, and the fee is ${formatAmount(fee, asset)}`,
    };
  }
  if (Decimal(amount).lte(fee)) {
    return {
      code: 'below_minimum',
      message: `Enter more than the fee of ${formatAmount(fee, asset)}`,
    };
  }
}

/**
 * Reads where coins are to go into `{address, account, memo}`, or into
 * `{problem: {code, message, field}}`.
 */
export function readDestination({asset, address: pasted, memo: typed}) {
  const {error, address, account, memo: embedded} = parseAddress(pasted, asset);
  if (error) return refused('invalid_address', 'address', error);
  const {problem, memo} = readMemo({asset, typed, embedded});
  return problem ? {problem} : {address, account, memo};
}

/** Reads the memo that was `typed` beside an address that may have one `embedded`. */
export function readMemo({asset, typed, embedded}) {
  const isBlank = !visibleText(typed ?? '');
  if (!assetOf(asset).needsMemo) {
    return isBlank
      ? {memo: null}
      : refused('invalid_memo', 'memo', `${asset} is sent without a memo`);
  }
  if (isBlank) {
    return embedded
      ? {memo: embedded}
      : refused('memo_required', 'memo', `A memo is required to send ${asset}`);
  }
  const {error, memo} = parseMemo(typed, asset);
  if (error) return refused('invalid_memo', 'memo', error);
  if (embedded && embedded !== memo) {
    const message = `This address has its own tag, ${embedded}. Use that, or leave this empty`;
    return refused('invalid_memo', 'memo', message);
  }
  return {memo};
}

const refused = (code, field, message) => ({problem: {code, message, field}});

/** Reads the mailed code, however it is spaced, into `{code}` or `{error}`. */
export function readCode(text) {
  const code = visibleText(text.normalize('NFKC')).replace(/[\s.-]/g, '');
  return /^\d+$/.test(code) && code.length === CODE_DIGITS
    ? {code}
    : {error: `Enter the ${CODE_DIGITS} digits from the e-mail`};
}

/** The text that a device's biometric key signs, to approve one withdrawal once. */
export const approvalText = (
  challenge,
  {asset, amount, address, memo, method, wallet},
) =>
  JSON.stringify([
    'withdrawal',
    challenge,
    asset,
    roundAmount(amount, asset),
    address ?? method,
    memo ?? null,
    ...(wallet ? [wallet] : []),
  ]);
