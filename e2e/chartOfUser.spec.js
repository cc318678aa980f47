import {
  choose,
  drag,
  openChart,
  pastPathsOf,
  pictureOf,
  pointIn,
} from './support/chart.js';
import {
  button,
  expect,
  expectAccessible,
  press,
  shows,
  test,
} from './support/index.js';
import {holdPrices, placeOrder} from './support/trading.js';

const priceOf = async grip => {
  const text = await grip.getAttribute('aria-valuetext');
  return Number(text.replace(/[€,]/g, ''));
};

test.beforeEach(({server}) => holdPrices(server));

test('the chart shows trades, cost, orders and alerts, and a marker opens its order', async ({
  page,
  signIn,
}) => {
  const account = await signIn({balances: {EUR: '2000.00'}});
  const {api} = account;
  const first = await placeOrder(account, {amount: '0.01'});
  await placeOrder(account, {amount: '0.005'});
  await api.post('/target-orders', {
    pair: 'BTC-EUR',
    side: 'buy',
    fiatAmount: '500',
    below: '1000',
  });
  for (const pair of ['BTC-EUR', 'BTC-GBP']) {
    await api.post('/alerts', {pair, direction: 'above', price: '900000'});
  }
  await openChart(page, 'BTC-EUR');
  await shows(page, /^Average cost$/);
  await shows(page, '€60,300');
  await shows(page, '↓ Open order: buy €500.00');
  await expect(page.getByText('↑ Your alert')).toHaveCount(1);

  const sale = await placeOrder(account, {side: 'sell', amount: '0.002'});
  const sold = button(page, /^Sold 0.002 BTC at €60,000.00/);
  await expect(sold).toBeVisible();
  await expectAccessible(page);
  await sold.click();
  await expect(page).toHaveURL(new RegExp(sale.id));
  await press(page, 'Back');

  await press(page, /^2 buys/);
  await press(page, /^Bought 0.01 BTC/);
  await expect(page).toHaveURL(new RegExp(first.id));

  await page.setViewportSize({width: 1440, height: 900});
  await press(page, 'Back');
  await press(page, 'Hide balances');
  await expect(button(page, /^Sold •••• at/)).toBeVisible();
  await shows(page, '↓ Open order: buy ••••');
});

test('a dragged line becomes an alert, and moves the target of an order', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({width: 1440, height: 900});
  const {api} = await signIn({balances: {EUR: '2000.00'}});
  await openChart(page, 'BTC-EUR');
  await press(page, 'Set a target');
  const own = page.getByRole('slider', {name: 'Drag to move', exact: true});
  const before = await priceOf(own);
  await drag(page, await pointIn(own), 0, 10);
  await expect.poll(() => priceOf(own)).toBeLessThan(before);
  const price = await priceOf(own);
  await expectAccessible(page);
  await press(page, 'Alert at this price');
  await press(page.getByRole('dialog'), /^(Create|Set) alert$/);
  await expect(own).toBeHidden();
  expect((await api.get('/alerts')).items).toMatchObject([
    {price: String(price), direction: price > 60000 ? 'above' : 'below'},
  ]);

  await press(page, 'Set a target');
  const chosen = await priceOf(own);
  await press(page, 'Buy at this price');
  const drafted = page.getByRole('slider', {name: /^New order/});
  expect(await priceOf(drafted)).toBe(chosen);
  // The sheet takes the focus when it has loaded, and would take the key with it.
  await expect(page.locator('input:focus')).toBeVisible();
  await drafted.press('PageDown');
  await expect.poll(() => priceOf(drafted)).toBeLessThan(chosen);
  const text = await drafted.getAttribute('aria-valuetext');
  await expect(
    page.getByRole('textbox', {name: /^When the price/}),
  ).toHaveValue(text.slice(1));
});

test('a tick redraws the last candle and none before it', async ({
  page,
  server,
}) => {
  await openChart(page, 'BTC-EUR');
  await choose(page, 'Candles');
  // A week's candle is the least likely to end during the test.
  await choose(page, 'All');
  await expect(pictureOf(page)).toHaveAccessibleName(/All/);
  const past = await pastPathsOf(page);
  const live = await page.getByTestId('live price').innerHTML();
  const summary = await pictureOf(page).getAttribute('aria-label');
  const [high, low] = summary
    .match(/High €(.*), low €(.*)\.$/)
    .slice(1)
    .map(text => Number(text.replaceAll(',', '')));

  const further = high - 60000 > 60000 - low ? high : low;
  const price = String(Math.round((3 * 60000 + further) / 4));
  await holdPrices(server, {'BTC-EUR': price});
  await expect
    .poll(() => page.getByTestId('live price').innerHTML())
    .not.toBe(live);
  expect((await pastPathsOf(page)).slice(1)).toEqual(past.slice(1));
});
