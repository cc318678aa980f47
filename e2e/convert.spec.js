import {expect, expectAccessible, shows, test} from './support/index.js';
import {
  amountOf,
  button,
  expectOutcome,
  holdPrices,
  ordersOf,
} from './support/trading.js';
import {balanceOf, placeTarget, says} from './support/upcoming.js';

test.beforeEach(({server, baseURL}) => baseURL && holdPrices(server));

async function openConvert(page) {
  await page.goto('/app/holdings/ETH');
  await button(page, /^Convert ETH/).click();
}

test('ETH becomes BTC with nothing left over', async ({page, signIn}) => {
  const account = await signIn({balances: {ETH: '0.123456789012345678'}});
  await openConvert(page);
  await button(page, 'Max').click();
  await says(page, '0.00614197');
  await says(page, '1 ETH = 0.05 BTC');
  await expectAccessible(page);
  await button(page, 'Confirm amount').click();
  await says(page, /^Price held for/);
  await expectAccessible(page);
  await button(page, 'Confirm conversion').click();
  await expectOutcome(page, 'Coins converted');
  expect((await balanceOf(account, 'ETH')).available).toBe('0');
  expect((await balanceOf(account, 'BTC')).available).toBe('0.00614197');

  await button(page, 'View order').click();
  await shows(page, 'Convert 0.12345678… ETH');
  await shows(page, '0.05 BTC');
  await page.goto('/app/holdings/BTC');
  await shows(page, '+0.00614197 BTC');
});

test('Max leaves out coins that are set aside, and a moved price is confirmed anew', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/409/);
  const account = await signIn({balances: {ETH: '1'}});
  await placeTarget(account, {
    pair: 'ETH-EUR',
    side: 'sell',
    amount: '0.25',
    above: '4000',
  });
  await openConvert(page);
  await says(page, '0.25 ETH set aside for an open order');
  await button(page, 'Max').click();
  await expect(amountOf(page)).toHaveValue('0.75');
  await button(page, 'Confirm amount').click();
  await says(page, /^Price held for/);
  await holdPrices(server, {'ETH-EUR': '3060'});
  await button(page, 'Confirm conversion').click();
  await says(page, 'The price rose from 0.05 BTC to 0.051 BTC (+2.00%).');
  expect(await ordersOf(account)).toHaveLength(1);
  await button(page, 'Confirm conversion').click();
  await expectOutcome(page, 'Coins converted');
});
