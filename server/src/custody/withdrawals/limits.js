import {isFiat, pairOf} from '@exchange/core/assets';
import {CARD_HOLD_MS, weighHold} from '@exchange/core/cardHold';
import {MAX_PAYOUT_EUR} from '@exchange/core/limits';
import {
  Decimal,
  fromEur,
  roundAmount,
  roundDown,
  roundFiat,
  sum,
} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {withdrawalLimitProblem} from '@exchange/core/withdrawalLimits';
import {cardMoneyOf} from '../../payments/cardMoney.js';
import {refundableOf} from '../../payments/refunds/plans.js';
import {unprocessable} from '../../platform/errors.js';

/** How much may leave an account. The checks bind only while the caller holds the user's lock. */
export function createLimits({clock, accounts, ledger, market}) {
  const availableIn = (balances, asset) =>
    balances.find(each => each.asset === asset)?.available ?? '0';

  /** What stays once the pending withdrawals have gone. Funds that an order holds stay. */
  async function keptOf(source, userId, balances) {
    const leaving = (await ledger.holdsOf(source, userId)).filter(
      ({reason}) => reason === 'withdrawal',
    );
    return balances.map(({asset, ...balance}) => ({
      asset,
      amount: amountHeld(balance).minus(
        sum(leaving.map(hold => (hold.asset === asset ? hold.amount : 0))),
      ),
    }));
  }

  /** The hold on card money, as it bears on one asset; null if there is none. */
  async function holdOn(source, userId, asset) {
    const since = new Date(clock.now() - CARD_HOLD_MS);
    const held = await cardMoneyOf(source, userId, since);
    if (held.length === 0) return null;
    const balances = await ledger.balancesOf(source, userId);
    const {isCovered, free, heldEur} = weighHold({
      asset,
      held,
      kept: await keptOf(source, userId, balances),
      eurPriceOf: coin => market.lastPrice(pairOf(coin, 'EUR')),
      gbpRate: market.rate()?.GBP,
    });
    const lastPaidAt = Math.max(...held.map(each => each.lastPaidAt));
    const refundable = held.find(each => each.asset === asset)?.refundable;
    return {
      isCovered,
      heldEur,
      free: roundAmount(Decimal.min(free, availableIn(balances, asset)), asset),
      refundable: roundAmount(refundable ?? 0, asset),
      endsAt: new Date(lastPaidAt + CARD_HOLD_MS).toISOString(),
    };
  }

  function largestPayout(currency) {
    const rate = market.rate()?.GBP;
    if (currency !== 'EUR' && !rate) return null;
    return roundFiat(
      roundDown(fromEur(MAX_PAYOUT_EUR, currency, rate), currency),
    );
  }

  async function limitsOf(source, userId, asset) {
    const isCash = isFiat(asset);
    const refundable = isCash ? await refundableOf(source, userId, asset) : 0;
    return {
      asset,
      hold: await holdOn(source, userId, asset),
      refundable: roundAmount(refundable, asset),
      largestPayout: isCash ? largestPayout(asset) : null,
      pausedUntil: await accounts.withdrawalsHeldUntil(source, userId),
      asOf: new Date(clock.now()).toISOString(),
    };
  }

  async function assertMayLeave(tx, {userId, asset, amount, method}) {
    const available = availableIn(await ledger.balancesOf(tx, userId), asset);
    const problem = withdrawalLimitProblem(
      {amount, method, available},
      await limitsOf(tx, userId, asset),
    );
    if (problem) throw unprocessable(problem, 'amount');
  }

  /** Prices may have fallen, or a card have paid, since the request. */
  async function assertStillCovered(tx, {userId, asset}) {
    const hold = await holdOn(tx, userId, asset);
    if (!hold || hold.isCovered) return;
    throw unprocessable({
      code: 'funds_on_hold',
      message: `The account would keep less than the €${hold.heldEur} that it recently paid by card. That hold ends at ${hold.endsAt}.`,
    });
  }

  /** For a withdrawal that was requested before the security change. */
  async function assertNotPaused(tx, {userId}) {
    const until = await accounts.withdrawalsHeldUntil(tx, userId);
    if (!until) return;
    throw unprocessable({
      code: 'funds_on_hold',
      message: `After a security change, this account’s withdrawals are held until ${until}.`,
    });
  }

  return {
    holdOn,
    limitsOf,
    assertMayLeave,
    assertStillCovered,
    assertNotPaused,
  };
}
