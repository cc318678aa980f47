import {
  bypassServiceWorker,
  expect,
  expectAccessible,
  test,
} from './support/index.js';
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

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

test('a visitor tries the sandbox, buys, sees it in a second tab and sells', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByText('Sandbox', {exact: true})).toBeVisible();
  await expect(button(page, /Bitcoin €60,000.00/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try the sandbox').click();
  await expect(page).toHaveURL(/\/app\/home$/);
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(second.getByText('€10,000.00').first()).toBeVisible();

  await page.bringToFront();
  await button(page, 'Buy').click();
  for (const key of '100') await button(sheetOf(page), key).click();
  await expect(page.getByText('About 0.00165837 BTC after fees')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm amount').click();
  await expect(
    page.getByText('Selling straight back would return €99.00.'),
  ).toBeVisible();
  await button(page, 'Confirm buy · €100.00').click();
  await expectOutcome(page, 'Order filled');
  await expect(second.getByText('0.00165837 BTC', {exact: true})).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back to Home').click();
  await button(page, 'Sell').click();
  await button(page, 'Max').click();
  await confirmBoth(page);
  await expectOutcome(page, 'Order filled');
  await expect(second.getByText('€9,999.00').first()).toBeVisible();
});

test('Acceptance 2: Blocked before verification', async ({page, signIn}) => {
  await signIn({kycStatus: 'none'});
  await button(page, 'Buy').click();
  await expect(page).toHaveURL(/\/app\/verification/);
  await expect(page.getByText('Verify your identity to trade')).toBeVisible();
});

test('Acceptance 3: Card buy', async ({page, signIn}) => {
  await signIn();
  await enter(page, 'Buy', '50');
  await expect(page.getByText('3% fee · €5,000.00 left today')).toBeVisible();
  await confirmBoth(page);
  await button(page, 'Pay €50.00').click();

  await expectOutcome(page, 'Order filled');
  await expect(sheetOf(page).getByText('0.00080906 BTC')).toHaveCount(2);
  await button(page, 'Back to Home').click();
  await expect(button(page, 'Notification: Order filled')).toBeVisible();
});

test('Acceptance 4: Declined card', async ({page, signIn}) => {
  const account = await signIn({balances: {EUR: '5.00', BTC: '0.01'}});
  const {balances} = await account.api.get('/portfolio');
  await enter(page, 'Buy', '50');
  await expect(page.getByText('Pay by card')).toBeVisible();
  await confirmBoth(page);
  await page.getByRole('link', {name: /declined/i}).click();
  await button(page, 'Pay €50.00').click();

  await expectOutcome(page, 'Order failed');
  const [{failReason}] = await ordersOf(account);
  await expect(sheetOf(page).getByText(failReason)).toBeVisible();
  expect(await account.api.get('/portfolio')).toMatchObject({
    total: '605.00',
    balances,
  });
  await expect(page.getByTestId('total')).toHaveText('€605.00');
  await button(page, 'Try again').click();
  await expect(amountOf(page)).toHaveValue(/^50(\.00)?$/);
});

test('Acceptance 6: Expired quote', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 409/);
  const account = await signIn({balances: {EUR: '100.00'}});
  await enter(page, 'Buy', '50');
  // A sleeping device's clock stands still, so it goes on offering the old quote.
  await page.evaluate(() => {
    const moment = performance.now();
    performance.now = () => moment;
  });
  const quoted = page.waitForResponse('**/quotes');
  await button(page, 'Confirm amount').click();
  const {expiresAt} = await (await quoted).json();
  await expect(button(page, /^Confirm buy/)).toBeEnabled();
  await holdPrices(server, {'BTC-EUR': '60600'});
  await expectAccessible(page);
  await expect.poll(Date.now).toBeGreaterThan(Date.parse(expiresAt) + 1000);

  const refused = page.waitForResponse('**/orders');
  await button(page, /^Confirm buy/).click();
  expect((await refused).status()).toBe(409);
  await expect(
    page.getByText('The price rose from €60,000.00 to €60,600.00 (+1.00%).'),
  ).toBeVisible();

  // With its clock back, the app replaces a quote that has run out unasked.
  await page.evaluate(() => delete performance.now);
  await expect(page.getByText('The price has not changed.')).toBeVisible();
  expect(await ordersOf(account)).toEqual([]);
  await button(page, /^Confirm buy/).click();
  await expectOutcome(page, 'Order filled');
  expect(await ordersOf(account)).toMatchObject([{avgPrice: '60600'}]);
});

test('Acceptance 7: Oversized sell', async ({page, signIn}) => {
  await signIn({balances: {ETH: '0.01'}});
  await enter(page, 'Sell', '0.02');
  await expect(page.getByText('Insufficient balance')).toBeVisible();
  await expect(button(page, 'Confirm amount')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(sheetOf(page)).toBeHidden();
  await expect(button(page, 'Sell')).toBeFocused();
});

test('an order whose reply was lost is found after a reload', async ({
  page,
  signIn,
  allowConsole,
}) => {
  allowConsole(/ERR_FAILED/);
  const account = await signIn({balances: {EUR: '100.00'}});
  await bypassServiceWorker(page);
  await page.routeWebSocket('**/live', () => {});
  await page.reload();
  const orders = /\/orders(\?quoteId=.*)?$/;
  await page.route(orders, async route => {
    await route.fetch();
    await route.abort();
  });
  await enter(page, 'Buy', '50');
  await confirmBoth(page);
  await expectOutcome(page, 'Checking your order');

  // Left open, the page would find the order by itself.
  await page.goto('about:blank');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.goto('/app/');
  await expectOutcome(page, 'Order filled');
  expect(await ordersOf(account)).toHaveLength(1);
});

test.describe('in a German browser', () => {
  test.use({locale: 'de-DE'});

  test('Max sends the holding with a decimal point', async ({page, signIn}) => {
    await signIn({balances: {ADA: '1234.5'}});
    await expect(button(page, /^Cardano holding, [\d.,]+\s€/)).toBeVisible();
    await button(page, 'Sell').click();
    await button(page, 'Max').click();
    const asked = page.waitForRequest('**/quotes');
    await button(page, 'Confirm amount').click();
    expect((await asked).postDataJSON()).toMatchObject({amount: '1234.5'});
  });
});

test('a paid order shows its result while the socket is silently dead', async ({
  page,
  server,
  signIn,
}) => {
  // Prices still come, so the app has no reason to doubt this socket.
  await page.routeWebSocket('**/live', socket =>
    socket
      .connectToServer()
      .onMessage(
        frame =>
          ['tickers', 'market', 'authenticated'].includes(
            JSON.parse(frame).type,
          ) && socket.send(frame),
      ),
  );
  const account = await signIn();
  const {id} = await placeOrder(account, {fiatAmount: '50', payMethod: 'card'});
  await page.goto(`/app/payment/orders/${id}`);
  await expectOutcome(page, 'Awaiting payment');
  await server.api.post('/sandbox/payments', {reference: id, outcome: 'paid'});
  await expectOutcome(page, 'Order filled');
});
