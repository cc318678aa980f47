import {PRICE_RANGES, rangeStartOf} from '@exchange/core/candles';
import {formatPercent, formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {percentChange} from '@exchange/core/tickers';
import {
  choose,
  crosshairOf,
  drag,
  openChart,
  pastPathsOf,
  pictureOf,
  pointIn,
} from './support/chart.js';
import {
  bypassServiceWorker,
  expect,
  expectAccessible,
  press,
  shows,
  test,
} from './support/index.js';
import {holdPrices} from './support/trading.js';

const FIVE_MINUTES_MS = 300_000;
const euros = price => formatPrice(price, 'EUR');

test.beforeEach(({server}) => holdPrices(server, {'ECA-EUR': '0.0001'}));

/** A range's figures: the server's own where it has them, and else from its candles. */
async function figuresOf({api}, pair, range) {
  const find = async url =>
    (await api.get(url)).items.find(item => item.pair === pair);
  const [day, year] = [await find('/tickers'), await find('/statistics')];
  const {items} = await api.get(
    `/candles?pair=${pair}&interval=${PRICE_RANGES[range].interval}`,
  );
  const startMs = rangeStartOf(range, Date.parse(day.ts));
  const candles = items.filter(({openTime}) => Date.parse(openTime) >= startMs);
  const {high, low, percent} = {
    high: Decimal.max(...candles.map(candle => candle.high)),
    low: Decimal.min(...candles.map(candle => candle.low)),
    percent: percentChange(candles[0].open, day.last),
    ...{
      '1H': {percent: year.change1hPct},
      '1D': {high: day.high24h, low: day.low24h, percent: day.change24hPct},
      '1W': {percent: year.change7dPct},
      '1Y': {high: year.high1y, low: year.low1y, percent: year.change1yPct},
    }[range],
  };
  return {high: euros(high), low: euros(low), change: formatPercent(percent)};
}

test('every range has the high, low and change of the header and the server', async ({
  page,
  server,
}) => {
  await openChart(page, 'ETH-EUR');
  // Gone again before any candle closes on it.
  await holdPrices(server, {'ETH-EUR': '300'});
  await holdPrices(server, {'ETH-EUR': '3000'});
  await expect(page.getByTestId('24h low')).toContainText('€300.00');

  for (const range of Object.keys(PRICE_RANGES)) {
    await choose(page, range);
    for (const kind of ['Candles', 'Line']) {
      await choose(page, kind);
      const read = async () => {
        const {high, low, change} = await figuresOf(server, 'ETH-EUR', range);
        const summary = await pictureOf(page).getAttribute('aria-label');
        const drawn = await page.getByRole('main').textContent();
        return {
          low,
          isSummed: summary.endsWith(`${change}. High ${high}, low ${low}.`),
          isMarked: drawn.includes(`High ${high}Low ${low}`),
          isInHeader: drawn.includes(`(${change})`),
        };
      };
      // Polled, since a range's start moves on with the clock.
      await expect.poll(read, `${range} ${kind}`).toEqual({
        low: '€300.00',
        isSummed: true,
        isMarked: true,
        isInHeader: true,
      });
    }
  }
});

test('the chart survives no candles, one, flat ones, a crash, gaps and a failure', async ({
  page,
  server,
  allowConsole,
}) => {
  allowConsole(/status of 500/);
  await server.api.post('/sandbox/market', {mode: 'silent'});
  const [{ts}] = (await server.api.get('/tickers')).items;
  const newestMs = Date.parse(ts) - (Date.parse(ts) % FIVE_MINUTES_MS);
  /** A candle for each price, ending now. Null leaves one out. */
  const candlesAt = prices =>
    prices.flatMap((price, index) => {
      const ageMs = (prices.length - 1 - index) * FIVE_MINUTES_MS;
      const openTime = new Date(newestMs - ageMs).toISOString();
      const all = {open: price, high: price, low: price, close: price};
      return price ? {openTime, ...all, volume: '0'} : [];
    });
  const flat = (count, price) => Array(count).fill(price);
  let reply;
  await bypassServiceWorker(page);
  await page.route('**/candles?*', route => route.fulfill(reply));
  const openWith = (pair, prices) => {
    reply = {json: {items: candlesAt(prices)}};
    return openChart(page, pair);
  };

  for (const [pair, prices, summary] of [
    ['BTC-EUR', ['60000'], /0\.00%\. High €60,000\.00, low €60,000\.00/],
    ['BTC-EUR', flat(24, '60000'), /0\.00%\. High €60,000\.00/],
    ['ECA-EUR', ['0.000102', '0.0001'], /High €0\.000102, low €0\.000100/],
    ['BTC-EUR', [...flat(23, '600000'), '60000'], /−90\.00%.*low €60,000/],
  ]) {
    await openWith(pair, prices);
    await expect(pictureOf(page)).toHaveAccessibleName(summary);
    for (const kind of ['Candles', 'Line']) {
      await choose(page, kind);
      await crosshairOf(page).hover();
      await expect(page.getByRole('main')).not.toContainText(/NaN|Infinity/);
      expect(await page.getByTestId('live price').innerHTML()).toMatch(
        / d="M[\d\s.MLVhz-]+"/,
      );
    }
  }

  await openWith('BTC-EUR', [...flat(8, '1'), ...flat(8), ...flat(8, '2')]);
  await choose(page, 'Line');
  const [, line] = await pastPathsOf(page);
  expect(line.match(/M/g)).toHaveLength(2);

  reply = {json: {items: []}};
  await page.reload();
  await shows(page, 'No price history yet');

  reply = {
    status: 500,
    json: {error: {code: 'internal', message: 'Something went wrong.'}},
  };
  await page.reload();
  await shows(page, 'Something went wrong.');
  await shows(page, '24h high');
  await press(page, 'Retry');
  await page.unrouteAll();
  await expect(pictureOf(page)).toBeVisible();
});

test('a mouse and a keyboard point, zoom and pan into older candles', async ({
  page,
}) => {
  await openChart(page, 'BTC-EUR');
  await choose(page, 'Candles');
  await page.waitForFunction(() =>
    JSON.stringify({...localStorage}).includes('candles'),
  );
  await page.reload();
  await expect(page.getByRole('radio', {name: 'Candles'})).toBeChecked();
  await choose(page, '1H');
  await expect(pictureOf(page)).toHaveAccessibleName(/1H/);
  const crosshair = crosshairOf(page);
  const readout = page.getByTestId('readout');
  const timeOf = async () =>
    (await crosshair.getAttribute('aria-valuetext')).split(': ')[0];

  await crosshair.hover();
  await expect(crosshair).toHaveAttribute('aria-valuenow', /^[56]\d$/);
  await expect(readout).toContainText(await timeOf());
  await expectAccessible(page);
  await page.mouse.move(0, 0);
  await expect(crosshair).toHaveAttribute('aria-valuenow', '100');
  await crosshair.press('ArrowLeft');
  await expect(crosshair).toHaveAttribute('aria-valuenow', /^9\d$/);
  await expect(crosshair).toHaveAttribute(
    'aria-valuetext',
    /: Open €[\d,.]+, High €[\d,.]+, Low €[\d,.]+, Close €[\d,.]+, Volume /,
  );

  const back = page.getByRole('button', {name: 'Back to 1H'});
  const older = page.waitForResponse(/candles.*before=/);
  await crosshair.press('+');
  await older;
  await crosshair.press('Escape');
  await expect(back).toBeHidden();

  const candleCount = async () =>
    (await pastPathsOf(page))[0].match(/M/g).length;
  const atRest = await candleCount();
  await crosshair.hover();
  await page.mouse.wheel(0, -2000);
  await expect.poll(candleCount).toBeLessThan(atRest / 2);
  await back.click();
  await page.mouse.move(0, 0);

  const latest = await timeOf();
  await drag(page, await pointIn(crosshair, 0.05), 300, 0);
  await page.mouse.move(0, 0);
  await expect(back).toBeVisible();
  expect(await timeOf()).not.toBe(latest);
  await expect(readout).not.toContainText('€60,000.00');
});

test('a finger holds the crosshair, and two pinch', async ({page}) => {
  await openChart(page, 'BTC-EUR');
  const devTools = await page.context().newCDPSession(page);
  const crosshair = crosshairOf(page);
  const {y} = await pointIn(crosshair);
  const touch = (type, ...xs) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({x, y, id})),
    });
  const back = page.getByRole('button', {name: 'Back to 1D'});

  await touch('touchStart', 160);
  await expect(crosshair).toHaveAttribute('aria-valuenow', /^[45]\d$/);
  await touch('touchMove', 90);
  await expect(crosshair).toHaveAttribute('aria-valuenow', /^2\d$/);
  await touch('touchEnd');
  await expect(crosshair).toHaveAttribute('aria-valuenow', '100');
  await expect(back).toBeHidden();

  const latest = await crosshair.getAttribute('aria-valuetext');
  await touch('touchStart', 140, 180);
  await touch('touchMove', 100, 220);
  await touch('touchMove', 60, 260);
  await touch('touchEnd');
  await expect(back).toBeVisible();
  await expect(crosshair).not.toHaveAttribute('aria-valuetext', latest);
});
