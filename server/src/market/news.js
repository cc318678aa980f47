import {packRow, unpackRow} from './tickerRows.js';

const TOPIC = 'market';

/** Carries each committed change of the market to every process's board. */
export function createNews({bus, board}) {
  bus.subscribe(TOPIC, ({rows = [], ...news}) =>
    board.apply({...news, tickerRows: rows.map(unpackRow)}),
  );

  return {
    // Our own board does not wait for the bus: a change is in force when its request answers.
    tell: (tx, {tickerRows = [], ...news}) =>
      tx.afterCommit(() => {
        board.apply({...news, tickerRows});
        bus.publish(TOPIC, {...news, rows: tickerRows.map(packRow)});
      }),
  };
}
