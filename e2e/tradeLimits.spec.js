// The sheet at the edges: a price that moves, the house's limits, and the last cent.
import {enlargeText, expect, shows, test} from './support/index.js';
import {
  amountOf,
  button,
  confirmBoth,
  enter,
  expectOutcome,
  holdPrices,
  ordersOf,
  placeOrder,
  sheetOf,
} from './support/trading.js';

const limitAsset = (server, symbol, limits) =>
  server.ops.post(`/ops/assets/${symbol}`, limits);

async function choosePounds(page) {
  await button(page, / \/ EUR, change$/).click();
  await page.getByRole('radio', {name: /GBP/}).click();
  await page.keyboard.press('Escape');
}

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

test('a price that has moved is shown, and asked about again', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 409/);
  const account = await signIn({balances: {EUR: '100.00'}});
  await enter(page, 'Buy', '50');
  await button(page, 'Confirm amount').click();
  await expect(button(page, /^Confirm buy/)).toBeEnabled();
  await holdPrices(server, {'BTC-EUR': '60600'});
  await button(page, /^Confirm buy/).click();

  await expect(page.getByText('The price moved')).toBeInViewport();
  await expect(
    page.getByText(/from €60,000.00 to €60,600.00/),
  ).toBeInViewport();
  expect(await ordersOf(account)).toEqual([]);
  await button(page, /^Confirm buy/).click();
  await expectOutcome(page, 'Order filled');
  expect(await ordersOf(account)).toMatchObject([{avgPrice: '60600'}]);
});

test('Max stops at the largest order, and follows it and the currency', async ({
  page,
  server,
  signIn,
}) => {
  await signIn({balances: {EUR: '2000000.00', GBP: '75.50', BTC: '30'}});
  await button(page, 'Buy').click();
  await button(page, 'Max').click();
  await expect(amountOf(page)).toHaveValue('1000000.00');
  await limitAsset(server, 'BTC', {maxOrder: '20000'});
  await expect(amountOf(page)).toHaveValue('20000.00');
  await choosePounds(page);
  await expect(amountOf(page)).toHaveValue('75.50');
  await page.keyboard.press('Escape');

  await enter(page, 'Sell', '1');
  await expect(page.getByText('The largest order is €20,000.00')).toBeVisible();
  await button(page, 'Max').click();
  await confirmBoth(page);
  await expect(
    page.getByText('€20,000.00', {exact: true}).last(),
  ).toBeVisible();
  await expectOutcome(page, 'Order filled');
  await limitAsset(server, 'BTC', {maxOrder: '1000000'});
});

test('a refusal for the house’s limit, or for want of a price, leads on', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of (422|503)/);
  const refuseOrder = (status, code, message) =>
    server.api.post('/sandbox/faults', {
      route: 'POST /orders',
      fault: 'refuse',
      times: 1,
      ...{status, code, message},
    });
  const account = await signIn({balances: {EUR: '100.00'}});
  await enter(page, 'Buy', '50');
  await refuseOrder(422, 'house_limit', 'We cannot take this much now.');
  await confirmBoth(page);
  await expect(page.getByText('We cannot take this much now.')).toBeVisible();
  await button(page, 'Change order').click();
  await expect(amountOf(page)).toHaveValue('50');

  await refuseOrder(503, 'prices_unavailable', 'Prices are unavailable.');
  await confirmBoth(page);
  await button(page, 'Try again').click();
  await expect(page.getByText('The price has not changed.')).toBeVisible();
  expect(await ordersOf(account)).toEqual([]);
  await button(page, /^Confirm buy/).click();
  await expectOutcome(page, 'Order filled');
});

test('typing what the whole holding would bring sells all of it', async ({
  page,
  server,
  signIn,
}) => {
  await holdPrices(server, {'BTC-EUR': '61234.56'});
  const account = await signIn({balances: {BTC: '0.00178743'}});
  await expect(button(page, /^Bitcoin holding, €/)).toBeVisible();
  await button(page, 'Sell').click();
  await button(page, 'Enter the amount in EUR').click();
  await amountOf(page).fill('108.91');
  await confirmBoth(page);
  await expectOutcome(page, 'Order filled');
  expect(await ordersOf(account)).toMatchObject([
    {amount: '0.00178743', total: '108.91'},
  ]);
});

test('a holding too small to sell leads to its conversion, which skips paused coins', async ({
  page,
  server,
  signIn,
}) => {
  const account = await signIn({balances: {GBP: '10.00', DOGE: '1'}});
  await limitAsset(server, 'DOGE', {enabled: false});
  await account.api.patch('/me', {displayCurrency: 'GBP'});
  const offer = button(page, 'Convert small balances');
  await expect(button(page, /^Dogecoin holding, £/)).toBeVisible();
  await expect(offer).toBeHidden();
  await placeOrder(account, {pair: 'BTC-GBP', fiatAmount: '10'});
  await expect(offer).toBeVisible();

  await button(page, 'Sell').click();
  await expect(page.getByText('The minimum order is £10.00')).toBeVisible();
  await button(page, 'Convert this small balance').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Bitcoin/]);
  await button(page, 'Convert to £9.90').click();
  await expectOutcome(page, 'Converted to GBP');
  await limitAsset(server, 'DOGE', {enabled: true});
});

test('hidden balances stay hidden in a result, a banner, the inbox and Small balances', async ({
  page,
  signIn,
}) => {
  await signIn({balances: {EUR: '100.00', ADA: '4'}});
  await button(page, 'Hide balances').click();
  await enter(page, 'Buy', '50');
  await confirmBoth(page);
  await expectOutcome(page, 'Order filled');
  await expect(sheetOf(page)).not.toContainText(/€50|0\.000/);
  await button(page, 'Back to Home').click();
  const sentence = 'You bought •••• BTC for ••••.';
  await expect(button(page, /^Notification: /)).toContainText(sentence);

  await page.goto('/app/inbox');
  await shows(page, sentence);
  await page.goto('/app/small-balances');
  await expect(page.getByRole('checkbox')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/4 ADA|€1\.99/);
});

test('what must not be missed is in view without scrolling', async ({
  page,
  signIn,
}) => {
  const whole = {ratio: 1};
  await page.setViewportSize({width: 390, height: 844});
  const account = await signIn({balances: {EUR: '100.00'}});
  const {memo} = await account.api.get('/deposit-addresses/XRP');
  await page.goto('/app/deposit?asset=XRP');
  await expect(page.getByText(memo, {exact: true})).toBeInViewport(whole);

  await page.setViewportSize({width: 320, height: 568});
  await page.goto('/app/home');
  await enter(page, 'Buy', '50');
  await expect(button(page, /^Pay from/)).toBeInViewport(whole);
  await expect(page.getByText(/^About /)).toBeInViewport(whole);
});

test('a quote shows eight decimals of Ether, and all of them on a tap', async ({
  page,
  signIn,
}) => {
  await enlargeText(page);
  await signIn({balances: {EUR: '100.00'}});
  await page.goto('/app/holdings/ETH');
  await enter(page, 'Buy', '50');
  await button(page, 'Confirm amount').click();
  await expect(page.getByText('You get', {exact: true})).toBeInViewport({
    ratio: 1,
  });
  await button(page, '0.01658374… ETH, show every digit').click();
  await expect(page.getByText('0.016583747927031509 ETH')).toBeInViewport({
    ratio: 1,
  });
});
