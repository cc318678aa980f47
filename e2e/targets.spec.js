import {expect, expectAccessible, field, shows, test} from './support/index.js';
import {
  amountOf,
  button,
  enter,
  expectOutcome,
  holdPrices,
  ordersOf,
  placeOrder,
  sheetOf,
} from './support/trading.js';
import {
  balanceOf,
  choose,
  draft,
  placeTarget,
  says,
} from './support/upcoming.js';
import {loseNextReply} from './support/wire.js';

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

async function place(page) {
  await button(page, 'Review order').click();
  await button(page, 'Place order').click();
}

const expectNewest = (account, fields) =>
  expect.poll(async () => (await ordersOf(account))[0]).toMatchObject(fields);

test('a dip is bought while the app is closed', async ({
  page,
  server,
  signIn,
}) => {
  const account = await signIn({balances: {EUR: '1000.00'}});
  await draft(page, 'Buy', 'At a price', '500');
  await field(page, 'When the price falls to').click();
  for (const key of '58000') await button(sheetOf(page), key).click();
  await button(page, 'Done').click();
  await says(page, '3.3% below market');
  await says(
    page,
    'We set aside €500.00 of your cash now, and buy if Bitcoin falls to €58,000.00 or less.',
  );
  await expectAccessible(page);
  await place(page);
  await expectOutcome(page, 'Order placed');
  await button(page, 'Back to Home').click();
  await shows(page, '1 open order');
  await shows(page, '€500.00 set aside');

  await page.goto('about:blank');
  await holdPrices(server, {'BTC-EUR': '57900'});
  await expectNewest(account, {status: 'filled', avgPrice: '57900'});
  await holdPrices(server);

  await page.goto('/app/history');
  await shows(page, 'Buy 0.00859261 BTC');
  await shows(page, /At a price · €57,900.00/);
  await expect(page.getByRole('heading', {name: 'Upcoming'})).toBeHidden();
  await button(page, 'Tax report').click();
  await expect(page).toHaveURL(/\/app\/tax/);
});

for (const [end, price, total] of [
  ['stop', '2690', '1,338.28'],
  ['take-profit', '3310', '1,646.73'],
]) {
  test(`a stop and a take-profit end each other: the ${end} comes first`, async ({
    page,
    server,
    signIn,
  }) => {
    const account = await server.createUser({balances: {EUR: '1507.50'}});
    await placeOrder(account, {pair: 'ETH-EUR', amount: '0.5'});
    await signIn(account);
    await draft(page, 'Sell', 'At a price', '0.5');
    await button(page, 'Done').click();
    await page.getByRole('switch', {name: 'Stop loss'}).click();
    await says(page, '+€134.25 profit');
    await says(page, '−€164.25 loss');
    await expectAccessible(page);
    await place(page);
    await button(page, 'Back to Home').click();
    await button(page, /^1 open order/).click();
    await shows(page, 'At €3,300.00 · 10.0% above market');
    await shows(page, 'Stop €2,700.00 · 10.0% below market');

    await holdPrices(server, {'ETH-EUR': price});
    await shows(page, `+€${total}`);
    await holdPrices(server, {'ETH-EUR': end === 'stop' ? '3400' : '2600'});
    await expect(page.getByRole('heading', {name: 'Upcoming'})).toBeHidden();
    expect(await ordersOf(account)).toHaveLength(2);
    expect(await balanceOf(account, 'ETH')).toEqual({
      available: '0',
      locked: '0',
    });
  });
}

test('an open order is changed with the cash it holds, and then cancelled', async ({
  page,
  signIn,
}) => {
  const account = await signIn({balances: {EUR: '500.00'}});
  const {id} = await placeTarget(account, {fiatAmount: '500', below: '57000'});
  await page.goto(`/app/history/orders/${id}`);
  await expectAccessible(page);
  await button(page, 'Change order').click();
  await button(page, '−10%').click();
  await button(page, 'End date: None').click();
  await field(page, 'Another day').fill('1.1.2020');
  await button(page, 'Use this day').click();
  await expect(page.getByText('That day has passed')).toBeVisible();
  await button(page, /^In a week/).click();
  await button(page, 'Review order').click();
  await button(page, 'Save changes').click();
  await expectOutcome(page, 'Order placed');
  expect(await ordersOf(account)).toMatchObject([
    {status: 'open', below: '54000', expiresAt: expect.any(String)},
    {id, status: 'cancelled'},
  ]);

  await page.goto('/app/history');
  await expectAccessible(page);
  await button(page, /^Cancel: Buy €500.00/).click();
  await button(page, 'Cancel order').click();
  await expect(page.getByRole('heading', {name: 'Upcoming'})).toBeHidden();
  expect((await balanceOf(account, 'EUR')).available).toBe('500.00');
});

test('cancelling an order that has just filled says so', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/409/);
  const account = await signIn({balances: {EUR: '500.00'}});
  await placeTarget(account, {fiatAmount: '100', below: '59500'});
  await button(page, /^1 open order/).click();
  await button(page, /^Cancel: Buy/).click();
  await holdPrices(server, {'BTC-EUR': '59400'});
  await expectNewest(account, {status: 'filled'});
  await button(page, 'Cancel order').click();
  await expect(sheetOf(page).getByRole('alert')).toBeVisible();
  await button(page, 'OK').click();
  await shows(page, 'Filled');
});

test.describe('in Germany', () => {
  test.use({locale: 'de-DE'});

  test('a target is edited on the pad and moved on its chart', async ({
    page,
    signIn,
  }) => {
    await signIn({balances: {EUR: '500.00'}});
    await draft(page, 'Buy', 'At a price', '100');
    const price = field(page, 'When the price falls to');
    await expect(price).toHaveValue('57.000,00');
    await price.click();
    for (const key of ['Delete', 'Delete', '5'])
      await button(sheetOf(page), key).click();
    await button(page, 'Done').click();
    await says(page, /falls to 57\.000,50\s€ or less/);

    await sheetOf(page).getByRole('slider').press('ArrowUp');
    await expect(price).toHaveValue(/^57\.\d*[1-9]\d*,00$/);
  });
});

test('a target that the market has passed offers to buy now, or to turn around', async ({
  page,
  signIn,
}) => {
  await signIn({balances: {EUR: '500.00'}});
  await draft(page, 'Buy', 'At a price', '100');
  await field(page, 'When the price falls to').fill('61000');
  await button(page, 'Done').click();
  await says(page, /^The market is already at €60,000.00/);
  await button(page, /change direction$/).click();
  await says(page, /buy if Bitcoin rises to €61,000.00 or more/);
  await button(page, /change direction$/).click();
  await field(page, 'When the price falls to').fill('60000');
  await button(page, 'Done').click();
  await button(page, 'Buy now instead').click();
  await expect(amountOf(page)).toHaveValue('100');
  await expect(button(page, 'Confirm amount')).toBeEnabled();
});

test('a refusal for want of cash says what it is set aside for', async ({
  page,
  signIn,
}) => {
  const account = await signIn({balances: {EUR: '500.00'}});
  await placeTarget(account, {fiatAmount: '450', below: '57000'});
  await shows(page, '1 open order');
  await enter(page, 'Buy', '100');
  await says(page, '€450.00 set aside for an open order');
  await button(page, 'See what is set aside').click();
  await shows(page, 'Buy €450.00 of BTC');
});

for (const [mode, path, review, confirm, title] of [
  [
    'At a price',
    '/target-orders',
    'Review order',
    'Place order',
    'Order placed',
  ],
  [
    'Repeat',
    '/plans',
    'Review repeating buy',
    'Start repeating buy',
    'Repeating buy saved',
  ],
]) {
  test(`${mode}: a lost reply is recovered without sending anything again`, async ({
    page,
    signIn,
    allowConsole,
  }) => {
    allowConsole(/ERR_FAILED/);
    const sent = [];
    page.on('request', request => {
      if (request.method() === 'POST' && request.url().endsWith(path))
        sent.push(request);
    });
    await loseNextReply(page, 'POST', path);
    await signIn({balances: {EUR: '500.00'}});
    await draft(page, 'Buy', mode, '100');
    await button(page, review).click();
    await button(page, confirm).click();
    await expectOutcome(page, title);
    expect(sent).toHaveLength(1);
  });
}

test('on a wide screen an order at a price is typed and placed by keyboard', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({width: 1440, height: 900});
  const account = await signIn({balances: {EUR: '500.00'}});
  await button(page, 'Buy').click();
  await choose(page, 'At a price');
  await expect(field(page, 'When the price falls to')).toHaveValue('57,000.00');
  await page.keyboard.type('12,50');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Place order')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectNewest(account, {fiatAmount: '12.50', below: '57000'});
});
