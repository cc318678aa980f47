import {isFiat, pairOf} from '@exchange/core/assets';
import {negate} from '@exchange/core/money';
import {newsOf} from './withdrawalNews.js';
import {withdrawalOf} from './withdrawalRows.js';

/** What a withdrawal moves on reaching each status, as amounts by account. */
const POSTINGS = {
  processing: ({amount}) => ({available: negate(amount), locked: amount}),
  rejected: ({amount}) => ({locked: negate(amount), available: amount}),
  sent: ({asset, amount, fee, net}) =>
    isFiat(asset)
      ? {locked: negate(amount), provider: amount}
      : {locked: negate(amount), chain: net, fees: fee},
};

export function createWithdrawalBooks({
  ledger,
  market,
  notifications,
  mail,
  tellUser,
}) {
  /** Moves the money for a withdrawal's new status, and tells its owner. */
  async function enter(tx, row, owner) {
    const withdrawal = withdrawalOf(row);
    const {id, userId, asset, status} = withdrawal;
    await ledger.post(tx, {
      userId,
      type: 'withdrawal',
      reference: id,
      priceEur:
        status === 'sent' ? market.lastPrice(pairOf(asset, 'EUR')) : undefined,
      legs: Object.entries(POSTINGS[status](withdrawal)).map(
        ([account, amount]) => ({account, asset, amount}),
      ),
    });
    const news = newsOf(withdrawal);
    await tellUser(tx, userId, {type: 'withdrawal', withdrawal});
    await notifications.notify(tx, userId, news.notification);
    await mail.queue(tx, {to: owner.email, ...news.mail});
  }

  return {enter};
}
