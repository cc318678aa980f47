import {file} from '../platform/schemas.js';
import {sendFile, streamOf} from './files.js';
import {BATCH_SIZE} from './pacing.js';

const JSON_TYPE = 'application/json';

const OWN_DATA = {
  summary:
    'All that is kept about the user, except secrets and identity photos',
  response: file(JSON_TYPE),
};

/** A JSON object of lists, one item a line, which is never whole in memory. */
async function* jsonPieces(madeAt, batchesByName) {
  yield `{"madeAt": ${JSON.stringify(madeAt)}`;
  for (const [name, batches] of batchesByName) {
    yield `,\n${JSON.stringify(name)}: [`;
    let separator = '\n';
    for await (const batch of batches) {
      if (batch.length === 0) continue;
      yield separator + batch.map(item => JSON.stringify(item)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

export function addOwnDataRoute(
  app,
  {db, clock, ledger, customerRecords, download, paced},
) {
  app.get('/me/data', download(OWN_DATA), async (request, reply) => {
    const {id} = request.user;
    const lists = [
      ...Object.entries(customerRecords).map(([name, kind]) => [
        name,
        kind.batchesOf(db, id, BATCH_SIZE),
      ]),
      ['balances', [await ledger.balancesOf(db, id)]],
      ['holds', [await ledger.holdsOf(db, id)]],
      ['movements', ledger.movementsOf(db, id, {batchSize: BATCH_SIZE})],
    ];
    const pieces = jsonPieces(
      new Date(clock.now()),
      lists.map(([name, batches]) => [name, paced(request, batches)]),
    );
    return sendFile(
      reply,
      {name: 'my-data.json', type: JSON_TYPE},
      streamOf(pieces),
    );
  });
}
