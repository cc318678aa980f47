import {expect, expectAccessible, shows, test} from './support/index.js';
import {
  button,
  confirmBoth,
  enter,
  expectOutcome,
  holdPrices,
  sheetOf,
} from './support/trading.js';
import {blockSockets, tapLine} from './support/wire.js';

const AS_OF = /As of \d\d:\d\d/;
const NO_ANSWER = /^The exchange is not answering – last updated \d\d:\d\d$/;

const live = page =>
  page.getByText('Live', {exact: true}).filter({visible: true});
const openTab = (page, name) => page.getByRole('tab', {name}).click();
const setAlert = ({api}, direction, price) =>
  api.post('/alerts', {pair: 'BTC-EUR', direction, price});

test.beforeEach(({server, allowConsole}) => {
  allowConsole(/ERR_FAILED|ERR_INTERNET_DISCONNECTED/);
  return holdPrices(server);
});

test('a server that stops takes Live and Buy with it, until it is back', async ({
  page,
  signIn,
}) => {
  const line = await tapLine(page);
  await signIn({balances: {BTC: '0.1'}});
  await page.goto('/app/markets/BTC-EUR');
  await expect(live(page)).toBeVisible();

  await line.cut();
  await shows(page, NO_ANSWER);
  await expect(live(page)).toBeHidden();
  await expect(button(page, /^Your position/)).toContainText(AS_OF);
  await expect(button(page, 'Buy')).toBeDisabled();
  await expectAccessible(page);

  line.mend();
  await expect(live(page)).toBeVisible();
  await expect(button(page, 'Buy')).toBeEnabled();
  await expect(page.getByText(AS_OF).filter({visible: true})).toHaveCount(0);
});

test('a launch against a hung server shows the stored prices as old', async ({
  page,
  signIn,
}) => {
  const line = await tapLine(page);
  await signIn({balances: {BTC: '0.1'}});
  await page.waitForFunction(() => {
    const stored = JSON.stringify({...localStorage});
    return stored.includes('60000') && stored.includes('available');
  });

  line.hang();
  await page.reload();
  await shows(page, NO_ANSWER);
  await expect(button(page, /^Bitcoin holding/)).toContainText(AS_OF);
  await expect(live(page)).toBeHidden();
});

test('one pair that still ticks makes no other look live', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const oldTs = new Date(Date.now() - 2 * 3_600_000).toISOString();
  const time = new Date(oldTs).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/London',
    timeStyle: 'short',
  });
  // What the server sends two hours after its feed stopped for all but one pair.
  const aged = row =>
    row[0] === 'ADA-GBP' || row.length < 9
      ? row
      : [...row.slice(0, 7), oldTs, true];
  await page.routeWebSocket('**/live', socket =>
    socket.connectToServer().onMessage(text => {
      const frame = JSON.parse(text);
      socket.send(JSON.stringify({...frame, rows: frame.rows?.map(aged)}));
    }),
  );
  const account = await server.createUser({balances: {BTC: '0.1'}});
  await setAlert(account, 'above', '70000');
  await signIn(account);
  const old = /As of (\d\d:\d\d|\d+ \w{3})/;

  await button(page, /^Bitcoin holding/).click();
  await expect(page.getByRole('button', {name: /BTC \/ EUR/})).toContainText(
    old,
  );
  await button(page, 'Back').click();

  await openTab(page, 'Alerts');
  await expect(button(page, /BTC above/)).toContainText('Last €60,000.00');
  await button(page, /BTC above/).click();
  await expect(sheetOf(page)).toContainText('€60,000.00');
  await expect(sheetOf(page)).toContainText(old);
  await button(page, 'Close').click();

  await openTab(page, 'Markets');
  await shows(page, 'Prices unavailable');
  await expect(button(page, /ADA \/ EUR/)).toContainText(old);
  await page.getByRole('radio', {name: 'GBP'}).click();
  await shows(page, 'Some prices are old');
  await expect(button(page, /ADA \/ GBP/)).not.toContainText(old);
  await expect(button(page, /BTC \/ GBP/)).toContainText(old);
  await expect(live(page)).toBeHidden();

  await context.setOffline(true);
  await shows(page, `Offline – last updated ${time}`);
});

test('a filled order shows no holding until the server has told it', async ({
  page,
  signIn,
}) => {
  const line = await tapLine(page);
  await signIn({balances: {EUR: '1000.00'}});
  await page.route('**/orders', async route => {
    line.hang();
    const response = await route.fetch();
    await line.cut();
    await route.fulfill({response});
  });
  await enter(page, 'Buy', '603');
  await confirmBoth(page);
  await expectOutcome(page, 'Order filled');
  await expect(sheetOf(page)).toContainText('You now holdChecking…');

  line.mend();
  await expect(sheetOf(page)).toContainText('You now hold0.01 BTC');
});

test('balances that a restored database no longer has are dropped', async ({
  page,
  signIn,
}) => {
  await signIn({balances: {EUR: '100.00'}});
  await page.waitForFunction(() =>
    localStorage.getItem('exchange/user').includes('available'),
  );
  await page.addInitScript(() => {
    const record = JSON.parse(localStorage.getItem('exchange/user'));
    const {EUR} = record.portfolio.balances;
    record.portfolio.balances = {
      EUR: {...EUR, available: '900.00', version: 50},
      GBP: {...EUR, asset: 'GBP', available: '70.00', version: 51},
    };
    localStorage.setItem('exchange/user', JSON.stringify(record));
  });
  await page.reload();
  await expect(page.getByTestId('total')).toHaveText('€100.00');
});

test('without a socket, History, Alerts, the bell and a pause are polled', async ({
  page,
  server,
  signIn,
}) => {
  await blockSockets(page);
  await page.clock.install();
  const account = await signIn({balances: {EUR: '1000.00'}});
  await openTab(page, 'Alerts');
  await shows(page, 'No price alerts yet');
  await setAlert(account, 'above', '100');
  await page.clock.runFor(5_000);
  await shows(page, 'Inactive');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();

  await openTab(page, 'History');
  await shows(page, /No orders/);
  const order = {pair: 'BTC-EUR', side: 'buy', amount: '0.01'};
  const {token} = await account.api.post('/quotes', order);
  await account.api.post('/orders', {quoteToken: token});
  await page.clock.runFor(5_000);
  await shows(page, /0\.01 BTC/);

  await page.goto('/app/markets/TRX-EUR');
  await server.ops.post('/ops/assets/TRX', {enabled: false});
  await shows(page, /is paused for now/);
  await server.ops.post('/ops/assets/TRX', {enabled: true});
});
