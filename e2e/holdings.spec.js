import {readFile} from 'node:fs/promises';
import {confirmed} from '../testing/withdrawalCode.js';
import {expect, expectAccessible, test} from './support/index.js';
import {trickleThenStall} from './support/slowLink.js';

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

test.describe('a statement', () => {
  test.use({locale: 'de-DE', timezoneId: 'Europe/Berlin'});

  test('is the same file in German as in English, whatever a memo holds', async ({
    page,
    server,
    signIn,
  }) => {
    const account = await signIn({balances: {EUR: '1234.50', EOS: '10.5'}});
    const made = await account.api.post('/withdrawals', {
      asset: 'EOS',
      amount: '2.5',
      address: 'someaccount1',
      memo: 'a,"ä"',
      password: account.password,
    });
    const {id} = await confirmed(account, made);
    await server.ops.post(`/ops/withdrawals/${id}/release`, {
      txHash: 'ab'.repeat(32),
    });
    await page.goto('/app/statement');
    await page.getByRole('radio', {name: 'CSV'}).click();
    const started = page.waitForEvent('download');
    await button(page, 'Export CSV').click();
    const text = await readFile(await (await started).path(), 'utf8');

    expect(text).toBe(await account.api.get('/statement.csv'));
    const [columns, ...rows] = text
      .trim()
      .split('\n')
      .map(row => row.split(','));
    expect(rows.map(row => row[columns.indexOf('amount')]).sort()).toEqual([
      '-2.5',
      '10.5',
      '1234.50',
    ]);
    for (const row of rows) {
      expect(row).toHaveLength(columns.length);
      expect(new Date(row[0]).toISOString()).toBe(row[0]);
    }

    // The file holds no typed text. Its reference leads to the memo, which is intact.
    expect(text).toContain(id);
    expect(text).not.toMatch(/["ä]/);
    await page.goto(`/app/history/withdrawals/${id}`);
    await expect(page.getByText('a,"ä"', {exact: true})).toBeVisible();
  });

  test('may take any time to arrive, but not fall silent', async ({
    page,
    signIn,
  }) => {
    await page.clock.install();
    await signIn();
    await page.goto('/app/statement');
    await page.getByRole('radio', {name: 'CSV'}).click();
    await trickleThenStall(page, {press: 'Export CSV', path: '/statement.csv'});
    await expect(page.getByText('The download stopped')).toBeVisible();
  });
});
