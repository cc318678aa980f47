import {
  bypassServiceWorker,
  expect,
  expectAccessible,
  test,
} from './support/index.js';

const CASH = 'qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a';
const RIPPLE = 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh';

const field = (page, name) => page.getByLabel(name, {exact: true});
const press = (page, name) => page.getByRole('button', {name}).click();
const shows = (page, text) =>
  expect(page.getByRole('main').getByText(text).first()).toBeVisible();
const withdrawalsOf = async ({api}) => (await api.get('/withdrawals')).items;

test('Acceptance 8: Memo required', async ({page, signIn}) => {
  const account = await signIn({balances: {XRP: '100'}});
  await page.goto('/app/withdraw?asset=XRP');
  await field(page, 'Address').fill(RIPPLE);
  await field(page, 'Amount').fill('50');
  await press(page, 'Review withdrawal');

  await shows(page, 'A memo is required to send XRP');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await withdrawalsOf(account)).toEqual([]);
  await expectAccessible(page);
});

test('a withdrawal survives a lost reply and a reload, and its rejection shows live', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/ERR_FAILED/);
  await bypassServiceWorker(page);
  const account = await signIn({balances: {BCH: '2'}});
  await page.goto('/app/withdraw?asset=BCH');
  await field(page, 'Address').fill(` ${CASH} `);
  await expect(field(page, 'Address')).toHaveValue(`bitcoincash:${CASH}`);
  await field(page, 'Amount').fill('1,50');
  await press(page, 'Review withdrawal');
  await field(page, 'Password').fill(account.password);
  await expectAccessible(page);

  await page.route(
    `${server.url}/withdrawals`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await press(page, 'Withdraw 1.5 BCH');
  await shows(page, 'This withdrawal got no answer');
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(
    account.password,
  );
  await page.reload();
  await press(page, 'Retry');
  await shows(page, 'Withdrawal processing');

  const [first, ...others] = await withdrawalsOf(account);
  expect(others).toEqual([]);
  await server.ops.post(`/ops/withdrawals/${first.id}/reject`, {
    reason: 'Please confirm the address with us',
  });
  await shows(page, /back in your balance.*Please confirm the address/);
});

test('a simulated transfer is pending, then credited', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await page.goto('/app/deposit?asset=EOS');
  await press(page, 'Show the memo as a QR code');
  await expect(
    page.getByRole('img', {name: 'QR code of the memo'}),
  ).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Simulate a transfer');
  await shows(page, 'Completed');
  const {balances} = await account.api.get('/portfolio');
  expect(balances.find(({asset}) => asset === 'EOS').available).not.toBe('0');
});

test('the help page answers, and a ticket keeps its text as text', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/app/support');
  const help = page.frameLocator('iframe');
  await help.getByText('What does it cost?').click();
  await expect(help.getByText(/fee of 0\.5%/)).toBeVisible();

  await press(page, 'Send us a message');
  await field(page, 'Subject').fill('<b>Hello</b>');
  await field(page, 'Message').fill('Is this bold?');
  await press(page, 'Send message');
  await shows(page, 'Message sent');
  await shows(page, '<b>Hello</b>');
  await expectAccessible(page);
});
