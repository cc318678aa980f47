import {CURRENCIES, isFiat, pairOf} from '@exchange/core/assets';
import {Decimal, fromEur, roundDown, toEur} from '@exchange/core/money';
import {priceTrade} from '@exchange/core/pricing';
import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {conflict} from '../platform/errors.js';

// A sale is rounded down, so it aims a cent higher.
const CENT = '0.01';

const owedOf = ({amount, recovered}) => Decimal(amount).minus(recovered);

/** Makes good a chargeback from what its frozen customer has available: cash first, then coins. */
export function createRecovery({
  db,
  ledger,
  market,
  payments,
  custody,
  trading,
}) {
  const {chargebacks} = payments;

  const availableOf = async (tx, userId) =>
    (await ledger.balancesOf(tx, userId)).filter(({available}) =>
      Decimal(available).gt(0),
    );

  function convert(value, from, to) {
    const rate = market.rate()?.GBP;
    if (from === to) return Decimal(value);
    return rate ? fromEur(toEur(value, from, rate), to, rate) : Decimal(0);
  }

  async function takeCash(tx, chargeback, asset) {
    const {userId, currency} = chargeback;
    const balances = await availableOf(tx, userId);
    const available = balances.find(each => each.asset === asset)?.available;
    const owed = convert(owedOf(chargeback), currency, asset);
    const amount = roundDown(Decimal.min(owed, available ?? 0), asset);
    const worth = roundDown(convert(amount, asset, currency), currency);
    if (Decimal(worth).isZero()) return chargeback;
    const reference = newId();
    await custody.listRecovery(tx, {id: reference, userId, asset, amount});
    return chargebacks.recover(tx, chargeback, {
      reference,
      asset,
      amount,
      worth,
    });
  }

  /** Sells as much as covers the debt. A coin that cannot be traded now is left. */
  async function sell(tx, chargeback, {asset, available}, user) {
    const terms = {pair: pairOf(asset, chargeback.currency), side: 'sell'};
    const price = market.goodPrice(terms.pair);
    if (!price || !market.isEnabled(asset)) return;
    const fiatAmount = owedOf(chargeback).plus(CENT);
    const enough = priceTrade({...terms, price, fiatAmount}).amount;
    const amount = Decimal.min(enough, available).toFixed();
    if (Decimal(priceTrade({...terms, price, amount}).total).gt(0))
      await trading.sellNow(tx, user, {pair: terms.pair, amount});
  }

  return id =>
    db.transaction(async tx => {
      const {userId, isLoss, currency} = await chargebacks.find(tx, id);
      if (!isLoss || !userId || !CURRENCIES.includes(currency))
        throw conflict(
          'not_recoverable',
          'No customer owes anything for this.',
        );
      const user = await lockUser(tx, userId);
      let chargeback = await chargebacks.find(tx, id);
      if (owedOf(chargeback).gt(0) && !user.frozen)
        throw conflict('not_recoverable', 'Freeze the account first.');

      for (const asset of new Set([currency, ...CURRENCIES]))
        chargeback = await takeCash(tx, chargeback, asset);
      for (const balance of await availableOf(tx, userId)) {
        if (isFiat(balance.asset) || owedOf(chargeback).lt(CENT)) continue;
        await sell(tx, chargeback, balance, user);
        chargeback = await takeCash(tx, chargeback, currency);
      }
      return chargeback;
    });
}
