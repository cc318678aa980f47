import {v7 as newId} from 'uuid';
import {transfer} from '../ledger/postings.js';
import {worthNow} from '../market/worth.js';
import {notFound} from '../platform/errors.js';
import {transactionOf} from './skrill/report.js';
import {NOBODY} from './suspense.js';

const CHARGEBACKS = `
  SELECT id, reference, payment_id, user_id, amount, currency, is_loss, created_at,
    (SELECT round(coalesce(sum(worth), 0), 2) FROM recoveries WHERE chargeback_id = chargebacks.id) AS recovered
  FROM chargebacks`;

const POSTINGS = {
  subject: 'chargeback',
  types: ['chargeback'],
  expected: `
    SELECT coalesce(user_id, '${NOBODY}'), 'chargeback', id, '' FROM chargebacks WHERE is_loss
    UNION ALL SELECT user_id, 'chargeback', recoveries.id, 'recovery'
    FROM recoveries JOIN chargebacks ON chargebacks.id = chargeback_id`,
};

/** A chargeback takes from no balance by itself: the exchange bears the loss until staff recover it. */
export function createChargebacks({
  db,
  clock,
  ledger,
  market,
  accounts,
  notifications,
  suspense,
}) {
  ledger.expectPostings(POSTINGS);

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
      legs: transfer({from: 'loss', to: 'provider', asset: currency, amount}),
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
      `${CHARGEBACKS} WHERE $1::uuid IS NULL OR id < $1 ORDER BY id DESC LIMIT $2`,
      [cursor, limit + 1],
    );

  async function find(source, id) {
    const chargeback = await source.one(`${CHARGEBACKS} WHERE id = $1`, [id]);
    if (!chargeback) throw notFound('chargeback');
    return chargeback;
  }

  /** Takes cash, which counts for its `worth`, from the customer. Resolves with the chargeback as it then is. */
  async function recover(tx, {id, userId}, {reference, asset, amount, worth}) {
    await tx.query(
      'INSERT INTO recoveries (id, chargeback_id, worth) VALUES ($1, $2, $3)',
      [reference, id, worth],
    );
    await ledger.post(tx, {
      userId,
      type: 'chargeback',
      reference,
      step: 'recovery',
      legs: transfer({
        from: 'available',
        to: 'loss',
        asset,
        amount,
        value: worthNow(market, {asset, amount}),
      }),
    });
    await notifications.notify(tx, userId, {
      kind: 'deposit.recovered',
      facts: {asset, amount},
    });
    return find(tx, id);
  }

  return {record, covers, list, find, recover};
}
