import {negate} from '@exchange/core/money';
import {v7 as newId} from 'uuid';
import {transactionOf} from './skrill/report.js';
import {NOBODY} from './suspense.js';

/** A chargeback never takes from a balance: the exchange bears the loss, and staff follow it up. */
export function createChargebacks({db, clock, ledger, accounts, suspense}) {
  /**
   * Records it once for each of Skrill's transactions. `payment` is as it stood
   * before, and is missing if the reference is not ours.
   */
  async function record(tx, payment, report) {
    const {providerRef, amount, currency} = report;
    const reference = transactionOf(report);
    const id = newId();
    const isNew = await tx.one(
      `INSERT INTO chargebacks (id, reference, payment_id, user_id, amount, currency, is_loss, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, false, $7) ON CONFLICT (reference) DO NOTHING RETURNING id`,
      [
        id,
        reference,
        payment?.id ?? null,
        payment?.userId ?? null,
        amount,
        currency,
        new Date(clock.now()),
      ],
    );
    if (!isNew) return;
    if (payment) await accounts.setFrozen(tx, payment.userId, true);

    // Money that was never credited is simply gone again.
    const isLoss =
      (await suspense.takeBack(tx, reference)) ||
      (payment?.status === 'paid' && payment.providerRef === providerRef);
    if (!isLoss) return;
    await tx.query('UPDATE chargebacks SET is_loss = true WHERE id = $1', [id]);
    await ledger.post(tx, {
      userId: payment?.userId ?? NOBODY,
      type: 'chargeback',
      reference: id,
      legs: [
        {account: 'loss', asset: currency, amount: negate(amount)},
        {account: 'provider', asset: currency, amount},
      ],
    });
  }

  const covers = async (tx, report) =>
    Boolean(
      await tx.one('SELECT id FROM chargebacks WHERE reference = $1', [
        transactionOf(report),
      ]),
    );

  /** Newest first, with one more than `limit` if there is a next page. */
  const list = ({cursor = null, limit}) =>
    db.query(
      `SELECT id, reference, payment_id, user_id, amount, currency, is_loss, created_at
       FROM chargebacks WHERE $1::uuid IS NULL OR id < $1 ORDER BY id DESC LIMIT $2`,
      [cursor, limit + 1],
    );

  return {record, covers, list};
}
