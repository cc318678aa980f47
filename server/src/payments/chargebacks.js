import {negate} from '@exchange/core/money';
import {v7 as newId} from 'uuid';
import {NOBODY} from './suspense.js';

/** A chargeback never takes from a balance: the exchange bears the loss, and staff follow it up. */
export function createChargebacks({clock, ledger, accounts, suspense}) {
  /** `payment` is as it stood before, and is missing if the reference is not ours. */
  async function record(
    tx,
    payment,
    {reference, providerRef, amount, currency},
  ) {
    const id = newId();
    const isNew = await tx.one(
      `insert into chargebacks (id, reference, user_id, amount, currency, is_loss, created_at)
       values ($1, $2, $3, $4, $5, false, $6) on conflict (reference) do nothing returning id`,
      [
        id,
        reference || providerRef,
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
      payment?.status === 'paid' ||
      (await suspense.takeBack(
        tx,
        `skrill:${payment?.providerRef ?? providerRef}`,
      ));
    if (!isLoss) return;
    await tx.query('update chargebacks set is_loss = true where id = $1', [id]);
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

  return {record};
}
