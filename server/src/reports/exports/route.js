import {CURRENCIES} from '@exchange/core/assets';
import {TIME, choice, file, object} from '../../platform/schemas.js';
import {CSV, csvOf, sendFile} from '../files.js';
import {BATCH_SIZE} from '../pacing.js';
import {FORMATS} from './formats.js';
import {asTransactions} from './transactions.js';

const EXPORT = {
  summary: 'Every trade, deposit and withdrawal, for a tax tool to import',
  querystring: object(
    {format: choice(Object.keys(FORMATS))},
    {from: TIME, to: TIME, currency: choice(CURRENCIES)},
  ),
  response: file(CSV),
};

export function addExportRoute(
  app,
  {db, ledger, funding, custody, download, paced},
) {
  async function* withTxHashes(userId, batches) {
    const owners = Object.entries({deposit: funding, withdrawal: custody});
    for await (const transactions of batches) {
      const hashes = new Map();
      for (const [type, owner] of owners) {
        const ids = transactions
          .filter(each => each.type === type)
          .map(({reference}) => reference);
        if (ids.length === 0) continue;
        for (const {id, txHash} of await owner.txHashesOf(db, userId, ids))
          hashes.set(id, txHash);
      }
      yield transactions.map(each => ({
        ...each,
        txHash: hashes.get(each.reference),
      }));
    }
  }

  app.get('/export.csv', download(EXPORT), (request, reply) => {
    const {user, query} = request;
    const {format, from, to, currency = user.displayCurrency} = query;
    const {columns, lineOf} = FORMATS[format](currency);
    const entries = ledger.movementsOf(db, user.id, {
      from,
      to,
      batchSize: BATCH_SIZE,
    });
    const csv = csvOf({
      columns,
      batches: paced(
        request,
        withTxHashes(user.id, asTransactions(entries, currency)),
      ),
      linesOf: transaction => [lineOf(transaction)],
      options: {escape_formulas: true},
    });
    return sendFile(reply, {name: `${format}.csv`, type: CSV}, csv);
  });
}
