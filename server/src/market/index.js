import {HOUR_MS, MINUTE_MS} from '@exchange/core/durations';
import {createBoard} from './board.js';
import {removeOldCandles} from './candles.js';
import {createRateRefresher} from './ecb.js';
import {createIntake} from './intake.js';
import {createLevels} from './levels/index.js';
import {createNews} from './news.js';
import {createPast} from './past.js';
import {addPublicRoutes} from './routes.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createStatusEditor, readStatus} from './status.js';
import {readTickerRows} from './tickerRows.js';

/** News is lost if its process dies between the commit and the telling. */
const RELOAD_EVERY_MS = 10_000;
const DERIVE_EVERY_MS = 500;

/** Prices, candles, the ECB rate and the switches that stop trading. */
export async function setUpMarket(
  app,
  {settings, log, clock, db, bus, jobs, queue},
) {
  const board = createBoard({clock});
  const news = createNews({bus, board});
  const {noteCrossings, watchLevels} = createLevels({clock, queue});
  const intake = createIntake({clock, news, noteCrossings});
  const {changePrices} = intake;
  const editor = createStatusEditor({db, news, changePrices});
  const storedTickers = async tx => [...(await readTickerRows(tx)).values()];
  const market = {
    ...board.view,
    ...createPast({db}),
    watchLevels,
    ...intake,
    storeRates: editor.storeRates,
    carryRateTo: editor.carryRateTo,
    storedTickers,
  };

  // The version is read first, so rows are never marked as newer than they are.
  const reload = async () =>
    board.apply({
      ...(await readStatus(db)),
      tickerRows: await storedTickers(db),
    });
  await reload();
  const reloading = setInterval(
    () =>
      reload().catch(err =>
        log.warn({err}, 'The market could not be reloaded'),
      ),
    RELOAD_EVERY_MS,
  );
  app.addHook('preClose', async () => clearInterval(reloading));

  // A pair falls silent between its twin's ticks, which may be many seconds apart.
  jobs.every('derive silent pairs', DERIVE_EVERY_MS, async () => {
    if (board.hasPairsToDerive()) await db.transaction(tx => changePrices(tx));
  });

  jobs.every('remove old candles', HOUR_MS, () =>
    removeOldCandles(db, clock.now()),
  );

  if (settings.mode === 'live') {
    const {storeRates} = editor;
    const refreshRates = createRateRefresher({
      url: settings.ecbUrl,
      clock,
      storeRates,
    });
    jobs.every('refresh ECB rates', MINUTE_MS, refreshRates);
  }

  addPublicRoutes(app, {db, clock, market});
  addStaffRoutes(app, {db, clock, market, editor});
  return market;
}
