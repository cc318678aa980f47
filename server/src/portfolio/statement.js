import {isFiat} from '@exchange/core/assets';
import {roundAmount, roundFiat, toEur} from '@exchange/core/money';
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

function valueEurOf({asset, amount, valueEur}, gbpRate) {
  if (valueEur !== null) return roundFiat(valueEur);
  const isCash = isFiat(asset) && (asset === 'EUR' || gbpRate);
  return isCash ? roundFiat(toEur(amount, asset, gbpRate).abs()) : '';
}

const lineOf = (entry, gbpRate) => [
  entry.createdAt.toISOString(),
  entry.type,
  entry.asset,
  roundAmount(entry.amount, entry.asset),
  roundAmount(entry.balance, entry.asset),
  roundAmount(entry.fee ?? 0, entry.feeAsset ?? entry.asset),
  entry.feeAsset,
  valueEurOf(entry, gbpRate),
  entry.reference,
];

/** The statement as pieces of CSV, read a batch at a time. */
export async function* statementCsv({db, ledger, market}, userId, period) {
  yield stringify([COLUMNS]);
  for await (const entries of ledger.movementsOf(db, userId, period)) {
    const inPounds = entries.filter(({asset}) => asset === 'GBP');
    const rates = await market.ratesAt(
      inPounds.map(({createdAt}) => createdAt),
      db,
    );
    const rateOf = new Map(inPounds.map((entry, nth) => [entry, rates[nth]]));
    yield stringify(entries.map(entry => lineOf(entry, rateOf.get(entry))));
  }
}
