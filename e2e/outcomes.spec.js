// What the screens say became of an order, a deposit or a withdrawal, and where they lead.
import {expect, expectAccessible, shows, test} from './support/index.js';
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

const line = (page, label) =>
  page.getByText(label, {exact: true}).filter({visible: true}).locator('..');
const settle = (server, {id}, outcome) =>
  server.api.post('/sandbox/payments', {reference: id, outcome});
const deposit = ({api}, amount, method = 'card', asset = 'EUR') =>
  api.post('/deposits', {asset, amount, method});
const BY_CARD = {fiatAmount: '200', payMethod: 'card'};

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

for (const ending of ['declined', 'cancelled']) {
  test(`money that arrives for a ${ending} order is shown as cash, and offered first`, async ({
    page,
    server,
    signIn,
  }) => {
    const account = await signIn();
    const order = await placeOrder(account, BY_CARD);
    if (ending === 'declined') await settle(server, order, 'declined');
    else await account.api.post(`/orders/${order.id}/cancel`);
    await page.goto(`/app/history/orders/${order.id}`);
    await shows(page, 'Nothing was charged');
    await expect(page.getByText(/^(Fee|Total)$/)).toHaveCount(0);

    await settle(server, order, 'paid');
    await shows(page, 'Your money arrived as cash');
    await expect(page.getByText(/declined|Nothing was/)).toHaveCount(0);
    await button(page, 'View deposit').click();
    await shows(page, 'Completed');

    await page.goto(`/app/payment/orders/${order.id}`);
    await expectOutcome(page, 'Your money arrived as cash');
    await expect(line(page, 'Added to your balance')).toContainText('€200.00');
    await expectAccessible(page);
    await button(page, 'Try again').click();
    await expect(page.getByText('Pay from euro balance')).toBeVisible();
    await confirmBoth(page);
    await expectOutcome(page, 'Order filled');
  });
}

test('an order that never arrived is not sent again by closing it and selling', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 500/);
  const account = await signIn({balances: {EUR: '100.00', ETH: '1'}});
  await server.api.post('/sandbox/faults', {
    route: 'POST /orders',
    fault: 'fail',
    times: 1,
  });
  await enter(page, 'Buy', '50');
  await confirmBoth(page);
  await expectOutcome(page, 'Checking your order');
  await button(sheetOf(page), 'Close').click();

  await enter(page, 'Sell', '0.1');
  await confirmBoth(page);
  await expectOutcome(page, 'Order filled');
  expect(await ordersOf(account)).toMatchObject([{side: 'sell'}]);
});

test('a rejected withdrawal, and a deposit that is cancelled or charged back, are no receipts', async ({
  page,
  server,
  signIn,
}) => {
  const account = await signIn({balances: {BTC: '1'}});
  const withdrawal = await account.api.post('/withdrawals', {
    asset: 'BTC',
    amount: '0.1',
    address: 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4',
    password: account.password,
  });
  await server.ops.post(`/ops/withdrawals/${withdrawal.id}/reject`, {
    reason: 'The address is on a sanctions list.',
  });
  await page.goto(`/app/history/withdrawals/${withdrawal.id}`);
  await expect(line(page, 'Returned to your balance')).toContainText('0.1 BTC');
  await expect(page.getByText(/^(Fee|After fee)$/)).toHaveCount(0);

  const cancelled = await deposit(account, '40.00');
  await account.api.post(`/deposits/${cancelled.id}/cancel`);
  const disputed = await deposit(account, '60.00');
  await settle(server, disputed, 'paid');
  await settle(server, disputed, 'chargeback');
  await page.goto('/app/history?tab=deposits');
  await expect(button(page, /^Deposit EUR, €40.00, Cancelled/)).toBeVisible();
  await button(page, /^Deposit EUR, €60.00, Charged back/).click();
  await expect(page.getByText('Completed').filter({visible: true})).toHaveCount(
    0,
  );
  await page.goto(`/app/deposit?id=${cancelled.id}`);
  await expectOutcome(page, 'Deposit cancelled');
});

test('Try again keeps the amount, its unit and its currency', async ({
  page,
  server,
  signIn,
}) => {
  const account = await signIn();
  const order = await placeOrder(account, {
    pair: 'ETH-GBP',
    amount: '0.025',
    payMethod: 'skrill',
  });
  await page.goto(`/app/payment/orders/${order.id}`);
  await expect(line(page, 'Pay by')).toContainText(/\d\d:\d\d/);
  await settle(server, order, 'declined');
  await button(page, 'Try again').click();
  await expect(page.getByLabel('Amount in ETH', {exact: true})).toHaveValue(
    '0.025',
  );
  await expect(button(page, 'ETH / GBP, change')).toBeVisible();
  await expect(page.getByText('Pay with Skrill')).toBeVisible();

  const failed = await deposit(account, '123.45', 'neteller', 'GBP');
  await settle(server, failed, 'declined');
  await page.goto(`/app/payment/deposits/${failed.id}`);
  await button(page, 'Try again').click();
  await expect(button(page, 'Deposit £123.45')).toBeVisible();
  await expect(page.getByRole('radio', {name: /^Neteller/})).toBeChecked();
});

test('an unpaid order that holds the card allowance is named, and can be cancelled', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await placeOrder(account, {...BY_CARD, fiatAmount: '5000'});
  await enter(page, 'Buy', '50');
  await expect(page.getByText(/An unpaid order holds €5,000.00/)).toBeVisible();
  await button(page, 'View unpaid order').click();
  await button(page, 'Cancel order').click();
  await button(page, 'Try again').click();
  await amountOf(page).fill('50');
  await expect(button(page, 'Confirm amount')).toBeEnabled();
});

test('card money past the cap is shown as sent back', async ({
  page,
  server,
  signIn,
}) => {
  const account = await signIn();
  const whole = {...BY_CARD, fiatAmount: '5000'};
  const first = await placeOrder(account, whole);
  await account.api.post(`/orders/${first.id}/cancel`);
  await settle(server, await placeOrder(account, whole), 'paid');
  await settle(server, first, 'paid');
  await page.goto(`/app/history/orders/${first.id}`);
  await expect(line(page, /back to your card/)).toBeVisible();
  await expect(page.getByText(/as cash|Nothing was/)).toHaveCount(0);
});

test('play money and a conversion have rows, and See all keeps to the coin', async ({
  page,
  signIn,
}) => {
  const account = await signIn({balances: {EUR: '100.00', EOS: '1'}});
  await placeOrder(account, {fiatAmount: '50'});
  await page.goto('/app/holdings/EOS');
  await button(page, /^See all/).click();
  await expect(page).toHaveURL(/tab=deposits/);
  await expect(
    button(page, /^Deposit EOS, \+1 EOS, .*Play money/),
  ).toBeVisible();
  await page.getByRole('tab', {name: 'Orders'}).click();
  await shows(page, 'No EOS orders');

  await account.api.post('/sweeps', {assets: ['EOS'], currency: 'EUR'});
  const converted = button(
    page,
    /^Convert 1 EOS, \+€.*Converted.*Small balance/,
  );
  await expect(converted).toBeVisible();
  await page.goto('/app/holdings/EUR');
  await shows(page, 'Small balance converted');
});

test('History left open calls today yesterday after midnight', async ({
  page,
  signIn,
}) => {
  await page.clock.install();
  await placeOrder(await signIn({balances: {EUR: '100.00'}}), {
    fiatAmount: '50',
  });
  await page.goto('/app/history');
  await expectOutcome(page, 'Today');
  await page.clock.fastForward('24:00:00');
  await expectOutcome(page, 'Yesterday');
});
