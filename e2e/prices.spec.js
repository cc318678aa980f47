import {expect, expectAccessible, test} from './support/index.js';

const hold = (server, prices) =>
  server.api.post('/sandbox/market', {mode: 'held', prices});

test.beforeEach(({server}) =>
  hold(server, {'BTC-EUR': '60000', 'ECA-EUR': '0.00001234'}),
);

test('a sub-cent price keeps its digits in Markets, the chart and an alert', async ({
  page,
  signIn,
}) => {
  await signIn({balances: {BTC: '0.1'}});
  await page.getByRole('tab', {name: 'Markets'}).click();
  const row = page.getByRole('button', {name: /ECA \/ EUR/});
  await expect(row).toContainText('€0.00001234');
  await expectAccessible(page);

  await row.click();
  const chart = page.getByRole('img', {
    name: /Electra price chart.* to €0.00001234/,
  });
  await expect(chart).toBeVisible();
  await expect(page.getByTestId('readout')).toContainText('Close€0.00001234');
  await expectAccessible(page);

  await page.getByRole('button', {name: 'Set alert'}).click();
  await page.getByRole('button', {name: '+10%'}).click();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Create alert'}).click();
  await expect(page.getByText('ECA above €0.000013574')).toBeVisible();
});

test('Acceptance 9: Price alert', async ({page, signIn}) => {
  await signIn();
  await page.getByRole('tab', {name: 'Alerts'}).click();
  await page.getByRole('button', {name: 'New alert'}).click();
  await page.getByLabel('Price in EUR').fill('59999,50');
  await page.getByRole('button', {name: 'Create alert'}).click();

  await expect(
    page.getByRole('button', {name: 'Notification: BTC above €59,999.50'}),
  ).toBeVisible();
  await expect(page.getByText('Inactive')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/app/inbox');
  await page.getByText('Bitcoin reached €60,000.00.').click();
  await expect(page).toHaveURL(/markets\/BTC-EUR/);
});

test('Acceptance 10: Offline', async ({
  page,
  context,
  signIn,
  allowConsole,
}) => {
  allowConsole(/ERR_INTERNET_DISCONNECTED/);
  await signIn({balances: {BTC: '0.1'}});
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => {
    const stored = JSON.stringify({...localStorage});
    return stored.includes('60000') && stored.includes('available');
  });

  await context.setOffline(true);
  await page.reload();
  await expect(
    page.getByText(/^Offline – last updated \d\d:\d\d$/),
  ).toBeVisible();
  await expect(page.getByText('€6,000.00').first()).toBeVisible();
  for (const name of ['Buy', 'Sell', 'Deposit']) {
    await expect(page.getByRole('button', {name, exact: true})).toBeDisabled();
  }
  // The code of these screens has never been loaded.
  await page.getByRole('tab', {name: 'Account'}).click();
  await expect(page.getByRole('button', {name: /^Withdraw/})).toBeDisabled();
  await page.getByRole('tab', {name: 'Markets'}).click();
  await expect(page.getByText('€60,000.00')).toBeVisible();
  await expect(page.getByText('Live', {exact: true})).toBeHidden();

  await context.setOffline(false);
  await expect(page.getByText('Live', {exact: true})).toBeVisible();
});

test('without a socket, prices and balances are polled', async ({
  page,
  server,
  signIn,
}) => {
  await page.routeWebSocket('**/live', socket => socket.close());
  await page.clock.install();
  const {api} = await signIn({balances: {BTC: '0.1'}});
  await page.clock.runFor(5_000);
  await expect(page.getByTestId('total')).toHaveText('€6,000.00');

  const {token} = await api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'sell',
    amount: '0.05',
  });
  await api.post('/orders', {quoteToken: token});
  await hold(server, {'BTC-EUR': '60100'});
  await page.clock.runFor(5_000);
  await expect(page.getByTestId('total')).toHaveText('€5,990.00');
});

test('a socket that dies without a word is replaced', async ({
  page,
  server,
}) => {
  let sockets = 0;
  let isDead = false;
  await page.routeWebSocket('**/live', socket => {
    const isFirst = ++sockets === 1;
    socket
      .connectToServer()
      .onMessage(frame => (isFirst && isDead) || socket.send(frame));
  });
  await page.clock.install();
  await page.goto('/app/markets/BTC-EUR');
  await expect(page.getByText('Live', {exact: true})).toBeVisible();

  isDead = true;
  await hold(server, {'BTC-EUR': '60123'});
  await page.clock.fastForward(26_000);
  await expect.poll(() => sockets).toBe(2);
  await expect(page.getByText('€60,123.00').first()).toBeVisible();
});
