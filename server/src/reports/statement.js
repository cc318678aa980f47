import {isFiat} from '@exchange/core/assets';
import {fromEur, roundAmount, roundFiat, toEur} from '@exchange/core/money';
import {TIME, file, object} from '../platform/schemas.js';
import {renderDocument} from './documents/index.js';
import {CSV, XLSX, csvOf, sendFile} from './files.js';
import {BATCH_SIZE} from './pacing.js';

const PERIOD = object({}, {from: TIME, to: TIME});

const AS_CSV = {
  summary: 'Every movement of the balances, as CSV',
  querystring: PERIOD,
  response: file(CSV),
};

const AS_XLSX = {
  summary: 'Opening and closing balances and every movement, as a spreadsheet',
  querystring: PERIOD,
  response: file(XLSX),
};

const CSV_COLUMNS = {
  time: 'time',
  type: 'type',
  asset: 'asset',
  amount: 'amount',
  balance: 'balance',
  fee: 'fee',
  fee_asset: 'feeAsset',
  value_eur: 'value',
  reference: 'reference',
};

const needsRate = ({asset}, currency) => isFiat(asset) && asset !== currency;

function valueOf(entry, currency, gbpRate) {
  const {asset, amount, valueEur, valueGbp} = entry;
  const noted = currency === 'GBP' ? valueGbp : valueEur;
  if (noted !== null) return roundFiat(noted);
  const size = amount.replace('-', '');
  if (asset === currency) return roundFiat(size);
  if (!gbpRate) return null;
  return roundFiat(fromEur(toEur(size, asset, gbpRate), currency, gbpRate));
}

const lineOf = (entry, currency, gbpRate) => ({
  time: entry.createdAt.toISOString(),
  type: entry.type,
  asset: entry.asset,
  amount: roundAmount(entry.amount, entry.asset),
  balance: roundAmount(entry.balance, entry.asset),
  fee: roundAmount(entry.fee ?? 0, entry.feeAsset ?? entry.asset),
  feeAsset: entry.feeAsset,
  value: valueOf(entry, currency, gbpRate),
  reference: entry.reference,
});

export function addStatementRoutes(app, {db, ledger, market, download, paced}) {
  async function* linesOf(userId, {from, to}, currency) {
    const wanted = {from, to, batchSize: BATCH_SIZE};
    for await (const entries of ledger.movementsOf(db, userId, wanted)) {
      const foreign = entries.filter(entry => needsRate(entry, currency));
      const times = foreign.map(({createdAt}) => createdAt);
      const rates = times.length > 0 ? await market.ratesAt(times, db) : [];
      const rateOf = new Map(foreign.map((entry, nth) => [entry, rates[nth]]));
      yield entries.map(entry => lineOf(entry, currency, rateOf.get(entry)));
    }
  }

  app.get('/statement.csv', download(AS_CSV), (request, reply) => {
    const csv = csvOf({
      columns: Object.keys(CSV_COLUMNS),
      batches: paced(request, linesOf(request.user.id, request.query, 'EUR')),
      linesOf: line => [Object.values(CSV_COLUMNS).map(field => line[field])],
    });
    return sendFile(reply, {name: 'statement.csv', type: CSV}, csv);
  });

  app.get('/statement.xlsx', download(AS_XLSX), async (request, reply) => {
    const {id, email, displayCurrency: currency} = request.user;
    const {from, to} = await db.one(
      'SELECT $1::text::timestamptz AS from, $2::text::timestamptz AS to',
      [request.query.from ?? null, request.query.to ?? null],
    );
    const [opening] = from ? await ledger.heldAt(db, id, [+from]) : [[]];
    const workbook = renderDocument(
      'statement',
      {email, currency, from, to, opening},
      paced(
        request,
        linesOf(
          id,
          {from: from?.toISOString(), to: to?.toISOString()},
          currency,
        ),
      ),
    );
    return sendFile(reply, {name: 'statement.xlsx', type: XLSX}, workbook);
  });
}
