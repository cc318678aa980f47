import {isFiat} from '@exchange/core/assets';
import {Decimal, roundAmount, roundFiat, toEur} from '@exchange/core/money';
import {stringify} from 'csv-stringify/sync';

const COLUMNS = [
  'time',
  'type',
  'asset',
  'amount',
  'balance',
  'fee',
  'fee_asset',
  'value_eur',
  'reference',
];
const BATCH_SIZE = 1000;

const NEXT_ENTRIES = `
  SELECT entries.*,
    (SELECT gbp FROM rates WHERE date <= created_at::date ORDER BY date DESC LIMIT 1) AS gbp_rate
  FROM entries
  WHERE user_id = $1 AND id > $2 AND balance IS NOT NULL
    AND created_at >= $3::text::timestamptz AND created_at < $4::text::timestamptz
  ORDER BY id LIMIT ${BATCH_SIZE}`;

function valueEurOf({asset, amount, valueEur, gbpRate}) {
  if (valueEur !== null) return roundFiat(valueEur);
  const isCash = isFiat(asset) && (asset === 'EUR' || gbpRate);
  return isCash ? roundFiat(toEur(amount, asset, gbpRate).abs()) : '';
}

const lineOf = entry => [
  entry.createdAt.toISOString(),
  entry.type,
  entry.asset,
  roundAmount(entry.amount, entry.asset),
  roundAmount(entry.balance, entry.asset),
  roundAmount(entry.fee ?? 0, entry.feeAsset ?? entry.asset),
  entry.feeAsset,
  valueEurOf(entry),
  entry.reference,
];

/** Locking or unlocking is two entries that cancel out, which is no movement. */
const cancels = (entry, next) =>
  entry?.asset === next?.asset &&
  entry.version === next.version &&
  Decimal(entry.amount).plus(next.amount).isZero();

/** The statement as pieces of CSV, read a batch at a time. */
export async function* statementCsv(
  db,
  userId,
  {from = '-infinity', to = 'infinity'},
) {
  yield stringify([COLUMNS]);
  let previous;
  let hasMore = true;
  while (hasMore) {
    const batch = await db.query(NEXT_ENTRIES, [
      userId,
      previous?.id ?? 0,
      from,
      to,
    ]);
    hasMore = batch.length === BATCH_SIZE;
    // A full batch's last entry is judged with the next batch, where its twin may be.
    const judged = hasMore ? batch.slice(0, -1) : batch;
    const movements = judged.filter(
      (entry, index) =>
        !cancels(batch[index - 1] ?? previous, entry) &&
        !cancels(entry, batch[index + 1]),
    );
    if (movements.length > 0) yield stringify(movements.map(lineOf));
    previous = judged.at(-1);
  }
}
