import {readFile} from 'node:fs/promises';
import {
  bypassServiceWorker,
  expect,
  expectAccessible,
  test,
} from './support/index.js';

const PRICES = {'BTC-EUR': '60000', 'ETH-EUR': '3000', 'ADA-EUR': '0.5'};
const FUNDED = {balances: {EUR: '5000.00'}};

const button = (page, name) => page.getByRole('button', {name, exact: true});
const row = (page, text) => page.getByRole('button', {name: text});
const line = (page, label) =>
  page.getByText(label, {exact: true}).locator('..');

async function buy({api}, pair, amount, payMethod = 'balance') {
  const {token} = await api.post('/quotes', {
    pair,
    side: 'buy',
    amount,
    payMethod,
  });
  return api.post('/orders', {quoteToken: token});
}

async function exportStatement(page) {
  const started = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  return readFile(await (await started).path(), 'utf8');
}

test.beforeEach(({server}) =>
  server.api.post('/sandbox/market', {mode: 'held', prices: PRICES}),
);

test('orders arrive live, filter by asset and open with every figure', async ({
  page,
  context,
  signIn,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const account = await signIn(FUNDED);
  await page.goto('/app/history');
  await expect(page.getByText('No orders yet')).toBeVisible();

  const order = await buy(account, 'BTC-EUR', '0.01');
  await buy(account, 'ETH-EUR', '0.1');
  await expect(row(page, 'Buy 0.1 ETH, −€301.50, Filled')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'BTC').click();
  await expect(page).toHaveURL(/asset=BTC/);
  await expect(row(page, 'Buy 0.1 ETH,')).toBeHidden();
  await row(page, 'Buy 0.01 BTC, −€603.00, Filled').click();

  await expect(line(page, 'Price per BTC')).toContainText('€60,000.00');
  await expect(line(page, 'Order value')).toContainText('€600.00');
  await expect(line(page, 'Fee')).toContainText('€3.00');
  await expect(line(page, 'Total')).toContainText('€603.00');
  await button(page, 'Copy reference').click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toBe(order.id);
  await expectAccessible(page);
});

test('scrolling reaches the oldest order, and Back returns to it', async ({
  page,
  server,
  signIn,
}) => {
  const account = await server.createUser(FUNDED);
  for (let amount = 21; amount <= 55; amount += 1) {
    await buy(account, 'ADA-EUR', String(amount));
  }
  await signIn(account);
  await page.goto('/app/history');
  await row(page, 'Buy 55 ADA,').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(row(page, 'Buy 21 ADA,')).toBeInViewport({timeout: 300});
  }).toPass();

  await row(page, 'Buy 21 ADA,').click();
  await expect(line(page, 'Total')).toBeVisible();
  await page.goBack();
  await expect(row(page, 'Buy 21 ADA,')).toBeInViewport();
});

test('an unpaid order can be cancelled and an unpaid deposit resumed', async ({
  page,
  server,
  signIn,
}) => {
  const account = await server.createUser();
  await buy(account, 'BTC-EUR', '0.01', 'skrill');
  await account.api.post('/deposits', {
    asset: 'EUR',
    amount: '40.00',
    method: 'skrill',
  });
  await signIn(account);
  await page.goto('/app/history');
  await row(page, /^Buy 0.01 BTC, .*Awaiting payment/).click();
  await button(page, 'Cancel order').click();
  await expect(button(page, 'Continue payment')).toBeHidden();
  await page.goBack();
  await expect(row(page, /^Buy 0.01 BTC, .*Cancelled/)).toBeVisible();

  await page.getByRole('tab', {name: 'Deposits'}).click();
  await row(page, 'Deposit EUR, €40.00, Pending').click();
  await button(page, 'Continue payment').click();
  await expect(
    page.getByRole('link', {name: 'Back without paying'}),
  ).toBeVisible();
});

test('a failed load is not shown as an empty history', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 500/);
  await buy(await signIn(FUNDED), 'BTC-EUR', '0.01');
  const orders = `${server.url}/orders?*`;
  await page.route(orders, route => route.fulfill({status: 500}));
  await page.goto('/app/history');
  await expect(page.getByText('That did not load')).toBeVisible();
  await page.unroute(orders);
  await button(page, 'Retry').click();
  await expect(row(page, 'Buy 0.01 BTC,')).toBeVisible();
});

test.describe('in Berlin', () => {
  test.use({timezoneId: 'Europe/Berlin'});

  test('an order near midnight is listed on its local day', async ({
    page,
    server,
    signIn,
  }) => {
    const account = await signIn(FUNDED);
    await buy(account, 'ETH-EUR', '0.1');
    await buy(account, 'BTC-EUR', '0.01');
    // The server stamps orders with the present, so its reply is backdated.
    const times = ['2026-06-30T22:30:00.000Z', '2026-06-30T21:30:00.000Z'];
    const {items} = await account.api.get('/orders');
    const backdated = items.map((item, index) => ({
      ...item,
      createdAt: times[index],
    }));
    await bypassServiceWorker(page);
    await page.route(`${server.url}/orders?*`, route =>
      route.fulfill({json: {items: backdated, nextCursor: null}}),
    );
    await page.goto('/app/history');
    await expect(page.getByRole('main')).toContainText(
      /Wednesday 1 July.*BTC.*00:30.*Tuesday 30 June.*ETH.*23:30/s,
    );
  });

  test('a statement covers all time, or whole local days', async ({
    page,
    signIn,
  }) => {
    const order = await buy(await signIn(FUNDED), 'BTC-EUR', '0.01');
    await page.goto('/app/statement');
    await page.getByRole('radio', {name: 'CSV'}).click();
    expect(await exportStatement(page)).toContain(order.id);

    await page.getByRole('radio', {name: 'Choose dates'}).click();
    await page.getByRole('textbox', {name: 'First day'}).fill('1.7.2026');
    await page.getByRole('textbox', {name: 'Last day'}).fill('30 June 2026');
    await button(page, 'Export CSV').click();
    await expect(
      page.getByText('The last day is before the first'),
    ).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('radio', {name: 'This year'}).click();
    expect(await exportStatement(page)).toContain(order.id);

    await page.getByRole('radio', {name: 'Choose dates'}).click();
    await page.getByRole('textbox', {name: 'Last day'}).fill('2026-07-01');
    const asked = page.waitForRequest(/statement\.csv/);
    await button(page, 'Export CSV').click();
    const {searchParams} = new URL((await asked).url());
    expect(Object.fromEntries(searchParams)).toEqual({
      from: '2026-06-30T22:00:00.000Z',
      to: '2026-07-01T22:00:00.000Z',
    });
    await expect(page.getByText('Nothing moved in this period')).toBeVisible();
  });
});

test('the chosen small balances become cash, as previewed', async ({
  page,
  signIn,
}) => {
  const account = await signIn({balances: {BTC: '0.0001', ADA: '4', ETH: '1'}});
  await page.goto('/app/small-balances');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', {name: 'Cardano'}).click();
  await expectAccessible(page);
  await button(page, 'Convert to €5.97').click();
  await expect(line(page, 'You received')).toContainText('€5.97');

  const {balances} = await account.api.get('/portfolio');
  const held = Object.fromEntries(
    balances.map(({asset, available}) => [asset, available]),
  );
  expect(held).toMatchObject({EUR: '5.97', ADA: '4', ETH: '1'});
});
