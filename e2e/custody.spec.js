import encodeQR from 'qr';
import {withdrawalCode} from '../testing/withdrawalCode.js';
import {
  button,
  bypassServiceWorker,
  expect,
  expectAccessible,
  field,
  press,
  shows,
  test,
} from './support/index.js';

const CASH = 'qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a';
const RIPPLE = 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh';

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
  await page.keyboard.press('Enter');
  await page.keyboard.type('1,50');
  await page.keyboard.press('Enter');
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
  await shows(page, 'Check your e-mail');
  await page.reload();
  await shows(page, 'Check your e-mail');
  await expectAccessible(page);

  const [first, ...others] = await withdrawalsOf(account);
  expect(others).toEqual([]);
  await field(page, 'Code').fill(
    await withdrawalCode(account.api, account.user.email, first),
  );
  await page.keyboard.press('Enter');
  await shows(page, 'Withdrawal processing');
  await server.ops.post(`/ops/withdrawals/${first.id}/reject`, {
    reason: 'Please confirm the address with us',
  });
  await shows(page, 'Withdrawal rejected');
  await shows(page, 'Please confirm the address with us');
});

test('a trial account is told its password, and can withdraw cash to the wallet it paid from', async ({
  page,
}) => {
  await page.goto('/app/');
  await press(page, 'Try the sandbox');
  await page.getByRole('tab', {name: 'Account'}).waitFor();
  await page.goto('/app/withdraw?asset=GBP');
  await expect(button(page, 'Review withdrawal')).toBeDisabled();
  await press(page, 'Deposit from an e-wallet');
  await page.getByRole('radio', {name: 'Skrill'}).click();
  await field(page, 'Amount').fill('20');
  await page.keyboard.press('Enter');
  await press(page, 'Pay £20.00');
  await shows(page, 'Deposit complete');

  await page.goto('/app/withdraw?asset=GBP');
  await shows(page, 'payer@example.com');
  await press(page, 'Max');
  await press(page, 'Review withdrawal');
  const hint = await page
    .getByText(/^This trial account’s password/)
    .innerText();
  await field(page, 'Password').fill(hint.split(' ').at(-1));
  await press(page, 'Withdraw £2,520.00');
  await press(page, 'Open the sandbox outbox');
  const letter = await page.getByText(/Your code is/).innerText();
  await press(page, 'Back');
  await field(page, 'Code').fill(letter.match(/\d{6}/)[0]);
  await press(page, 'Confirm withdrawal');
  await shows(page, 'Withdrawal processing');
});

test('the camera reads a payment link, and is turned off again', async ({
  page,
  signIn,
  allowConsole,
}) => {
  // Chromium's hint about the canvas that the reader makes for itself.
  allowConsole(/willReadFrequently/);
  const picture = encodeQR(`bitcoincash:${CASH}?amount=0.5`, 'data-url', {
    scale: 8,
    border: 8,
  });
  await page.addInitScript(source => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), {src: source});
      await image.decode();
      const {width, height} = image;
      const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height,
      });
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 50);
      window.camera = canvas.captureStream();
      return window.camera;
    };
  }, picture);
  await signIn({balances: {BCH: '2'}});
  await page.goto('/app/withdraw?asset=BCH');
  await press(page, 'Scan a QR code');
  await expect(field(page, 'Address')).toHaveValue(`bitcoincash:${CASH}`);
  await shows(page, '0.5 BCH');
  await expect
    .poll(() => page.evaluate(() => window.camera.active))
    .toBe(false);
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
