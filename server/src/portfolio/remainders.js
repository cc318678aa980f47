import {formatFiat} from '@exchange/core/format';
import {MIN_ORDER_TOTAL, isRemainder} from '@exchange/core/limits';
import {v7 as newId} from 'uuid';
import {assertActive, lockUser} from '../accounts/users.js';
import {transfer} from '../ledger/postings.js';
import {worthNow} from '../market/worth.js';
import {unprocessable} from '../platform/errors.js';
import {idempotencyKeys} from '../platform/idempotency.js';

const keys = idempotencyKeys({
  subject: 'remainder',
  movesMoney: true,
  fingerprintOf: ({assets}) => assets.toSorted().join(),
});

function remainderIn(balances, asset) {
  const amount = balances.find(held => held.asset === asset)?.available ?? '0';
  if (isRemainder(amount)) return {asset, amount};
  const message = `Only a balance under ${formatFiat(MIN_ORDER_TOTAL, asset)} can be given up, and yours is ${formatFiat(amount, asset)}.`;
  throw unprocessable({code: 'not_a_remainder', message}, 'assets');
}

/** Gives up cash that is too little to spend, and would keep its account from being deleted. */
export const giveUpRemainders =
  ({db, ledger, market, notifications}) =>
  attempt =>
    db.transaction(async tx => {
      const {userId, body} = attempt;
      const user = await lockUser(tx, userId);
      const spent = await keys.find(tx, attempt);
      if (spent) return {result: spent.result, isNew: false};
      assertActive(user);

      const balances = await ledger.balancesOf(tx, userId);
      const items = body.assets.map(asset => remainderIn(balances, asset));
      const result = {id: newId(), items};
      await ledger.post(tx, {
        userId,
        type: 'remainder',
        reference: result.id,
        legs: items.flatMap(item =>
          transfer({
            from: 'available',
            to: 'house',
            ...item,
            value: worthNow(market, item),
          }),
        ),
      });
      await notifications.notify(tx, userId, {
        kind: 'withdrawal.given_up',
        facts: {items},
      });
      await keys.spend(tx, attempt, result);
      return {result, isNew: true};
    });
