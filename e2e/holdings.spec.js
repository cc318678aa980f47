import {expect, expectAccessible, test} from './support/index.js';

const hold = (server, price = '60000') =>
  server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {'BTC-EUR': price, 'ETH-EUR': '3000'},
  });

const totalOf = page => page.getByTestId('total');
const button = (page, name) => page.getByRole('button', {name});

test.beforeEach(({server, baseURL}) => baseURL && hold(server));

test('Acceptance 11: Display currency', async ({page, server, signIn}) => {
  await server.api.post('/sandbox/rates', {GBP: '0.85'});
  const account = await signIn({balances: {EUR: '400.01', BTC: '0.01'}});
  await expect(totalOf(page)).toHaveText('€1,000.01');
  await expectAccessible(page);
  await page.getByRole('tab', {name: 'Account'}).click();
  await page.getByRole('radio', {name: '£ Pound'}).click();
  await page.getByRole('tab', {name: 'Home'}).click();

  await expect(totalOf(page)).toHaveText('£850.01');
  await expect(button(page, 'Bitcoin holding, £510.00')).toBeVisible();
  await expect(
    page.getByLabel(/^Account value chart.*£850\.01$/),
  ).toBeVisible();
  await hold(server, '61000');
  await expect(totalOf(page)).toHaveText('£858.51');
  expect(await account.api.get('/portfolio')).toMatchObject({total: '858.51'});
});

test('a failed load offers Retry and never looks like an empty account', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 500.*\/portfolio/);
  const fault = {route: 'GET /portfolio', fault: 'fail', times: 1000};
  await server.api.post('/sandbox/faults', fault);
  await signIn({balances: {ETH: '0.5'}});
  await expect(page.getByText('Your balances did not load')).toBeVisible();
  await expect(totalOf(page)).toHaveText('—');
  await expect(page.getByText('No assets yet')).toBeHidden();
  await button(page, 'Retry').click();

  await server.api.post('/sandbox/faults', {fault: 'clear'});
  await expect(totalOf(page)).toHaveText('€1,500.00');
});

test('a coin without a price shows its amount and marks the total incomplete', async ({
  page,
  signIn,
}) => {
  await page.routeWebSocket(/./, socket => {
    socket.connectToServer().onMessage(message => {
      const frame = JSON.parse(message);
      frame.rows &&= frame.rows.filter(([pair]) => !pair.startsWith('EOS'));
      socket.send(JSON.stringify(frame));
    });
  });
  await page.route('**/tickers', route => route.fulfill({json: {items: []}}));
  await signIn({balances: {EUR: '100.00', EOS: '10'}});
  await expect(page.getByText('Incomplete: some prices')).toBeVisible();
  await expect(button(page, 'EOS holding, No price, 10 EOS')).toBeVisible();
  await expect(totalOf(page)).toHaveText('€100.00');
});

test('a holding has its own address, and balances stay hidden after a reload', async ({
  page,
  signIn,
}) => {
  await signIn({balances: {BTC: '0.01'}});
  await button(page, 'Bitcoin holding, €600.00').click();
  await expect(page).toHaveURL(/\/app\/holdings\/BTC$/);
  await expect(page.getByText('Return on €600.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Hide balances').click();
  await page.waitForFunction(() =>
    Object.values(localStorage).join().includes('"hideBalances":true'),
  );
  await page.reload();
  await expect(page.getByText('Return on ••••')).toBeVisible();
  await expect(page.getByText('0.01 BTC')).toHaveCount(0);
});
