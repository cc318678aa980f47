import {isFiat} from '@exchange/core/assets';
import {negate} from '@exchange/core/money';
import {worthNow} from '../market/worth.js';
import {withdrawalOf} from './withdrawalRows.js';

const WITHDRAWAL_POSTINGS = {
  subject: 'withdrawal',
  types: ['withdrawal'],
  expected: `
    SELECT user_id, 'withdrawal', id, 'hold' FROM withdrawals
    UNION ALL SELECT user_id, 'withdrawal', id, '' FROM withdrawals WHERE status = 'sent'
    UNION ALL SELECT user_id, 'withdrawal', id, 'release' FROM withdrawals WHERE status = 'rejected'`,
};

const holdOf = ({id, userId, asset, amount}) => ({
  userId,
  reason: 'withdrawal',
  reference: id,
  asset,
  amount,
});

export function createWithdrawalBooks({
  ledger,
  market,
  notifications,
  tellUser,
}) {
  ledger.expectPostings(WITHDRAWAL_POSTINGS);

  function spendHold(tx, withdrawal) {
    const {id, userId, asset, amount, fee, net} = withdrawal;
    const value = worthNow(market, withdrawal);
    return ledger.post(tx, {
      userId,
      type: 'withdrawal',
      reference: id,
      legs: [
        {account: 'locked', asset, amount: negate(amount), value},
        {account: isFiat(asset) ? 'provider' : 'chain', asset, amount: net},
        {account: 'fees', asset, amount: fee},
      ],
    });
  }

  const moves = {
    processing: (tx, withdrawal) => ledger.hold(tx, holdOf(withdrawal)),
    rejected: (tx, withdrawal) => ledger.release(tx, holdOf(withdrawal)),
    sent: spendHold,
  };

  /** Moves the money for a withdrawal's new status, and tells its owner. */
  async function enter(tx, row) {
    const withdrawal = withdrawalOf(row);
    const {id, userId, status, asset, amount, net} = withdrawal;
    const {method, address, memo, rejectReason} = withdrawal;
    await moves[status](tx, withdrawal);
    tellUser(tx, userId, {type: 'withdrawal', withdrawal});
    await notifications.notify(tx, userId, {
      kind: `withdrawal.${status}`,
      subjectId: id,
      facts: {asset, amount, net, method, address, memo, rejectReason},
    });
  }

  return {enter};
}
