import {fullRow, moveRow} from '@exchange/core/tickers';
import {encode, send} from './clients.js';

/** However fast the feed, this bounds what a phone downloads. */
const LEAST_MS_BETWEEN_FRAMES = 400;

/** Tells every socket about the market, and remembers what they have been told. */
export function createPriceBroadcast({clients, market, clock}) {
  const told = new Map();
  let status = encode({});
  let snapshotBytes;
  let coolingDown;
  let hasWaitingNews = false;

  const frameOf = rows =>
    encode({type: 'tickers', ts: new Date(clock.now()).toISOString(), rows});

  /** What a newcomer needs for later frames to make sense. */
  const snapshot = () =>
    (snapshotBytes ??= frameOf([...told.values()].map(fullRow)));

  function rowOfNews(ticker) {
    const known = told.get(ticker.pair);
    if (known?.stale !== ticker.stale) return fullRow(ticker);
    if (known.last !== ticker.last) return moveRow(ticker);
  }

  function rowsToTell(rowOf) {
    const tickers = market.tickers();
    const rows = tickers.map(rowOf).filter(Boolean);
    tickers.forEach(ticker => told.set(ticker.pair, ticker));
    snapshotBytes = undefined;
    return rows;
  }

  function sendStatus() {
    const next = encode({
      type: 'market',
      rate: market.rate(),
      ...market.switches(),
      maxOrder: market.maxOrders(),
    });
    if (!next.equals(status)) clients.broadcast((status = next));
  }

  /** Sends the pairs that moved, or went stale or fresh: at once, or soon. */
  function sendNews() {
    hasWaitingNews = Boolean(coolingDown);
    if (coolingDown) return;
    sendStatus();
    const rows = rowsToTell(rowOfNews);
    if (rows.length === 0) return;
    coolingDown = setTimeout(() => {
      coolingDown = undefined;
      if (hasWaitingNews) sendNews();
    }, LEAST_MS_BETWEEN_FRAMES).unref();
    clients.broadcastPrices(frameOf(rows), snapshot);
  }

  return {
    sendNews,

    /** Every ticker in full, with the statistics that a move leaves out. */
    sendEverything: () =>
      clients.broadcastPrices(frameOf(rowsToTell(fullRow)), snapshot),

    greet(client) {
      send(client, snapshot());
      send(client, status);
    },
  };
}
