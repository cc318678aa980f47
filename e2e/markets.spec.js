// Markets, Welcome and Fees in a wide window, and the alerts that come by e-mail.
import {
  button,
  expect,
  expectAccessible,
  press,
  shows,
  test,
} from './support/index.js';

const hold = (server, prices) =>
  server.api.post('/sandbox/market', {mode: 'held', prices});

test.beforeEach(({server}) =>
  hold(server, {'BTC-EUR': '60000', 'BTC-GBP': '51600'}),
);

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1440, height: 900}});

  const rowsOf = page => page.getByTestId(/^market-/).filter({visible: true});
  const pairsOf = page =>
    rowsOf(page).evaluateAll(rows =>
      rows.map(({dataset}) => dataset.testid.slice(7)),
    );

  test('Markets is one table with one search, which any column sorts', async ({
    page,
    signIn,
  }) => {
    await signIn({balances: {ADA: '2400'}});
    await page.getByRole('tab', {name: 'Markets'}).click();
    // The sandbox's three largest volumes are far apart. Others may change places.
    await expect
      .poll(async () => (await pairsOf(page)).slice(0, 3))
      .toEqual(['BTC-EUR', 'ETH-EUR', 'XRP-EUR']);
    await expect(page.getByRole('searchbox')).toHaveCount(1);
    await expectAccessible(page);

    await press(page, 'Sort by Price');
    await expect(rowsOf(page).first()).toContainText('Bitcoin BTC€60,000.00');
    await press(page, 'Sort by Price');
    await expect(rowsOf(page).last()).toContainText('Bitcoin BTC');
    await press(page, 'Sort by Held');
    await expect(rowsOf(page).first()).toContainText('2,400 ADA');
    await press(page, 'Hide balances');
    await expect(rowsOf(page).first()).not.toContainText('2,400');

    await page.getByRole('searchbox').fill('zzz');
    await press(page, 'Clear');
    await press(page, 'Buy Cardano');
    await expect(button(page, 'ADA / EUR, change')).toBeVisible();
    await expect(page.getByRole('columnheader', {name: '1h'})).toHaveCount(0);
    await expect(page.getByRole('searchbox')).toHaveCount(1);
  });

  test('Welcome’s costs are those of a real quote, and its Buy leads to Sign up', async ({
    page,
    server,
  }) => {
    const {api} = await server.createUser();
    const {amount, fee} = await api.post('/quotes', {
      pair: 'BTC-EUR',
      side: 'buy',
      fiatAmount: '250.00',
      payMethod: 'card',
    });
    await page.goto('/app/');
    await shows(page, `${amount} BTC`);
    await shows(page, `€${fee}`);
    await expect(rowsOf(page)).toHaveCount(12);
    await expectAccessible(page);

    await press(page, 'All fees');
    await shows(page, '0.0002 BTC');
    await shows(page, 'About €12.00');
    await expectAccessible(page);
    await press(page, 'Back');
    await press(page, 'Buy Ethereum');
    await shows(page, 'You need an account to buy Ethereum.');
  });
});

test('a repeating alert on a move sends a letter, whose link unsubscribes after a tap', async ({
  page,
  server,
  signIn,
}) => {
  const {api, user} = await signIn();
  await page.getByRole('tab', {name: 'Alerts'}).click();
  await press(page, 'New alert');
  for (const name of ['Moves by %', 'Up', '1 hour', 'Every time'])
    await page.getByRole('radio', {name, exact: true}).click();
  await page.getByLabel('Move in percent').fill('150');
  await press(page, 'Create alert');
  await expect(page.getByText('Choose a move from 0.1% to 99%')).toBeVisible();
  await page.getByLabel('Move in percent').fill('62,5 %');
  await expectAccessible(page);
  await press(page, 'Create alert');
  await shows(page, 'BTC up 62.5% in 1 hour');

  await hold(server, {'BTC-EUR': '200000'});
  await shows(page, /^Fired\. Watching again from/);
  const {items} = await server.api.get(`/sandbox/mail?to=${user.email}`);
  const {text} = items.find(({subject}) => subject === 'Price alert: Bitcoin');

  await page.goto(text.split('\n').at(-1));
  await expect(button(page, 'Unsubscribe')).toBeVisible();
  expect((await api.get('/me')).notifications.email).toBe(true);
  await press(page, 'Unsubscribe');
  await shows(page, 'You are unsubscribed');
  await page.goto('/app/settings');
  await expect(
    page.getByRole('switch', {name: 'Also by e-mail'}),
  ).not.toBeChecked();
});
