import {packRow, unpackRow} from './tickerRows.js';

const TOPIC = 'market';

/** Carries each committed change of the market to every process's board. */
export function createNews({bus, board}) {
  bus.subscribe(TOPIC, ({rows = [], ...news}) =>
    board.apply({...news, tickerRows: rows.map(unpackRow)}),
  );

  // Our own board does not wait for the bus: a change is in force when its request answers.
  const tell = (tx, {tickerRows = [], ...news}) =>
    tx.afterCommit(() => {
      board.apply({...news, tickerRows});
      bus.publish(TOPIC, {...news, rows: tickerRows.map(packRow)});
    });

  return {
    /** Takes the market's lock until `tx` ends, and resolves with the change's version. */
    async begin(tx) {
      const rows = await tx.query(
        'UPDATE market SET version = version + 1 RETURNING version::float8',
      );
      return rows[0].version;
    },
    tellTickers: (tx, version, tickerRows) => tell(tx, {version, tickerRows}),
    tellStatus: tell,
  };
}
