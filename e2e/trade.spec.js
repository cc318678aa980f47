import {
  bypassServiceWorker,
  enlargeText,
  expect,
  expectAccessible,
  test,
} from './support/index.js';

const PRICES = {'BTC-EUR': '60000', 'ETH-EUR': '3000', 'ADA-EUR': '0.5'};

const hold = (server, prices) =>
  server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {...PRICES, ...prices},
  });

const button = (scope, name) =>
  scope.getByRole('button', {name, exact: typeof name === 'string'}).first();
const sheetOf = page => page.getByRole('dialog').first();
const amountOf = page => page.getByLabel(/^Amount in/);
const ordersOf = async account => (await account.api.get('/orders')).items;

async function enter(page, side, amount) {
  await button(page, side).click();
  await amountOf(page).fill(amount);
}

async function confirmBoth(page) {
  await button(page, 'Confirm amount').click();
  await button(page, /^Confirm (buy|sell)/).click();
}

const expectOutcome = (page, name) =>
  expect(page.getByRole('heading', {name})).toBeVisible();

test.beforeEach(({server, baseURL}) => baseURL && hold(server));

test('a visitor tries the sandbox, buys, sees it in a second tab and sells', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByText('Sandbox', {exact: true})).toBeVisible();
  await expect(page.getByText('€60,000.00')).toBeVisible();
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
  const account = await signIn();
  await enter(page, 'Buy', '50');
  await confirmBoth(page);
  await page.getByRole('link', {name: /declined/i}).click();
  await button(page, 'Pay €50.00').click();

  await expectOutcome(page, 'Order failed');
  const [{failReason}] = await ordersOf(account);
  await expect(sheetOf(page).getByText(failReason)).toBeVisible();
  expect(await account.api.get('/portfolio')).toMatchObject({total: '0.00'});
  await button(page, 'Try again').click();
  await expect(amountOf(page)).toHaveValue('50.00');
});

test('Acceptance 6: Expired quote', async ({page, server, signIn}) => {
  const account = await signIn({balances: {EUR: '100.00'}});
  await enter(page, 'Buy', '50');
  await button(page, 'Confirm amount').click();
  await expect(page.getByText(/^Price held for/)).toBeVisible();
  await hold(server, {'BTC-EUR': '60600'});
  // The quote is checked here, where a slow check may outlast it.
  await expectAccessible(page);

  await expect(
    page.getByText('The price rose from €60,000.00 to €60,600.00 (+1.00%).'),
  ).toBeVisible({timeout: 45_000});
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
  await page.route('**/orders', async route => {
    await route.fetch();
    await route.abort();
  });
  await enter(page, 'Buy', '50');
  await confirmBoth(page);
  await expectOutcome(page, 'Checking your order');

  await page.unroute('**/orders');
  await page.reload();
  await expectOutcome(page, 'Order filled');
  expect(await ordersOf(account)).toHaveLength(1);
});

test('on a wide screen the trade docks, and works by keyboard alone', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await signIn({balances: {EUR: '100.00'}});
  await button(page, 'Buy').press('Enter');
  await expect(amountOf(page)).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.type('12,50');
  await expect(button(page, 'Confirm amount')).toBeEnabled();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Confirm buy · €12.50')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectOutcome(page, 'Order filled');
});

test('on a small phone the estimate and Confirm stay in view with the pad', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({width: 375, height: 667});
  await signIn({balances: {EUR: '100.00'}});
  await enter(page, 'Buy', '50');
  await expect(amountOf(page)).toHaveAttribute('inputmode', 'none');
  for (const part of [
    page.getByText(/^About /),
    button(page, '0'),
    button(page, 'Confirm amount'),
  ]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
  await page.mouse.click(200, 10);
  await expect(sheetOf(page)).toBeHidden();
});

test('the sheet is a dialog, in which a whole purchase works by keyboard', async ({
  page,
  signIn,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  const account = await signIn({balances: {EUR: '100.00'}});
  const {keyboard} = page;
  async function tabTo(control) {
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate(node => node.matches(':focus'))) break;
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }

  await tabTo(button(page, 'Buy'));
  await keyboard.press('Enter');
  await expect(amountOf(page)).toBeFocused();
  await expect(page.locator('dialog:modal')).toHaveAccessibleName(
    'Buy Bitcoin',
  );
  expect(
    await sheetOf(page).evaluate(sheet => sheet.getAnimations({subtree: true})),
  ).toEqual([]);

  await tabTo(button(page, /^Pay from/));
  await keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(2);
  await keyboard.press('Escape');
  await expect(button(page, /^Pay from/)).toBeFocused();

  await tabTo(button(page, 'BTC / EUR, change'));
  await keyboard.press('Enter');
  await tabTo(page.getByRole('radio', {name: /Ethereum/}));
  await expectAccessible(page);
  await keyboard.press('Space');
  await expect(amountOf(page)).toBeFocused();
  await keyboard.type('30.15');
  await keyboard.press('Enter');
  await expect(button(page, 'Confirm buy · €30.15')).toBeFocused();
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Order filled');
  await expect(button(page, 'Back to Home')).toBeFocused();
  await keyboard.press('Enter');
  await expect(button(page, 'Buy')).toBeFocused();
  expect(await ordersOf(account)).toMatchObject([
    {pair: 'ETH-EUR', amount: '0.01'},
  ]);
});

test('with doubled text on the narrowest phone no digit is cut off', async ({
  page,
  signIn,
}) => {
  const cutOffIn = scope => () =>
    scope.evaluate(root =>
      [...root.querySelectorAll('[dir=auto]')]
        .filter(
          text =>
            text.getBoundingClientRect().right >
              root.ownerDocument.defaultView.innerWidth ||
            text.scrollWidth > text.clientWidth + 1,
        )
        .map(text => text.textContent)
        .filter(words => /\d/.test(words)),
    );
  await page.setViewportSize({width: 320, height: 568});
  await enlargeText(page);
  await signIn({balances: {EUR: '1234567.89'}});
  await expect(page.getByText('Total value')).toHaveCSS('font-size', '28px');
  const total = page.getByTestId('total');
  await expect(total).toHaveText('€1,234,567.89');
  await expect
    .poll(async () => (await total.boundingBox()).height)
    .toBeLessThan(2 * 44);
  await expect.poll(cutOffIn(page.getByRole('main'))).toEqual([]);

  await enter(page, 'Buy', '1234567.89');
  await expect(page.getByRole('alert')).toContainText('€1,000,000.00');
  await expect.poll(cutOffIn(sheetOf(page))).toEqual([]);
  await amountOf(page).fill('999999.99');
  await button(page, 'Confirm amount').click();
  await expect(button(page, 'Confirm buy · €999,999.99')).toBeInViewport({
    ratio: 1,
  });
  await expect.poll(cutOffIn(sheetOf(page))).toEqual([]);
});

test.describe('in a German browser', () => {
  test.use({locale: 'de-DE'});

  test('Max sends the holding with a decimal point', async ({page, signIn}) => {
    await signIn({balances: {ADA: '1234.5'}});
    await expect(button(page, /^Cardano holding, €/)).toBeVisible();
    await button(page, 'Sell').click();
    await button(page, 'Max').click();
    const asked = page.waitForRequest('**/quotes');
    await button(page, 'Confirm amount').click();
    expect((await asked).postDataJSON()).toMatchObject({amount: '1234.5'});
  });
});
