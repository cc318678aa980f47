// The rules that rest on `limits`, as `GET /withdrawal-limits` gives them for one asset.
import {isFiat} from './assets.js';
import {formatWait} from './durations.js';
import {formatAmount} from './format.js';
import {INSUFFICIENT_BALANCE} from './limits.js';
import {Decimal, roundAmount} from './money.js';

const LINK_A_WALLET =
  'For more, make a small deposit from a Skrill or Neteller wallet, and withdraw to that.';

const waitOf = ({hold, asOf}) =>
  formatWait(Date.parse(hold.endsAt) - Date.parse(asOf));

/** For an asset that the hold does not keep back. */
export const describeKept = limits =>
  `Your account must keep a value of ${formatAmount(limits.hold.heldEur, 'EUR')} for another ${waitOf(limits)}. Your ${limits.asset} can leave now.`;

/** "€50.00 can leave now…": how much, and when the rest is free. */
export function describeHold(limits, free = limits.hold.free) {
  const {asset} = limits;
  const now = Decimal(free).isZero()
    ? `No ${asset} can leave yet`
    : `${formatAmount(free, asset)} can leave now`;
  return `${now}, because you paid by card recently. All of it is free in ${waitOf(limits)}.`;
}

/** For as long as there is a `pausedUntil`. */
export const describePause = ({pausedUntil, asOf}) =>
  `To protect your money after a security change, nothing can be withdrawn for another ${formatWait(Date.parse(pausedUntil) - Date.parse(asOf))}.`;

/** Each bound on a withdrawal, as `{most, code, message}`. */
function boundsOf({method, available}, limits) {
  const bounds = available ? [{most: available, ...INSUFFICIENT_BALANCE}] : [];
  if (!limits) return bounds;
  const {asset, hold, refundable, largestPayout} = limits;
  if (limits.pausedUntil)
    return [{most: '0', code: 'funds_on_hold', message: describePause(limits)}];
  const isRefund = method === 'card';
  if (isRefund) {
    bounds.push({
      most: refundable,
      code: Decimal(refundable).isZero() ? 'no_payout_wallet' : 'above_maximum',
      message: `${formatAmount(refundable, asset)} can go back to your card, which is what it paid. ${LINK_A_WALLET}`,
    });
  } else if (isFiat(asset) && largestPayout) {
    bounds.push({
      most: largestPayout,
      code: 'above_maximum',
      message: `One withdrawal to an e-wallet is at most ${formatAmount(largestPayout, asset)}. You can make several.`,
    });
  }
  if (hold) {
    // A refund lowers the hold by as much as it takes.
    const most = Decimal(hold.free).plus(isRefund ? hold.refundable : 0);
    const message = describeHold(limits, most);
    bounds.push({most, code: 'funds_on_hold', message});
  }
  return bounds;
}

/** Why `{amount, method, available}` cannot leave, as `{code, message}`; undefined if it can. */
export function withdrawalLimitProblem(request, limits) {
  const passed = boundsOf(request, limits).find(({most}) =>
    Decimal(request.amount).gt(most),
  );
  return passed && {code: passed.code, message: passed.message};
}

/** The most of `{asset, method, available}` that can leave in one withdrawal. */
export const largestWithdrawal = (request, limits) =>
  roundAmount(
    Decimal.min(...boundsOf(request, limits).map(({most}) => most)),
    request.asset,
  );
