// What the app tells its user must be true, be seen, and hide nothing.
import {button, expect, field, press, shows, test} from './support/index.js';

const BITCOIN = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';

const banner = page => page.getByRole('button', {name: /^Notification: /});

async function receiveDeposit(server, account) {
  const {id} = await account.api.post('/deposits', {
    asset: 'EUR',
    amount: '20.00',
    method: 'card',
  });
  await server.api.post('/sandbox/payments', {reference: id, outcome: 'paid'});
}

/** The names of the controls whose visible part lies beneath the banner. */
const coveredControls = page =>
  banner(page).evaluate(push => {
    const {left, top, width, height} = push.getBoundingClientRect();
    return [0.05, 0.5, 0.95]
      .flatMap(down =>
        document.elementsFromPoint(left + width / 2, top + height * down),
      )
      .filter(
        each => each !== push && each.matches('button, [role=tab], input'),
      )
      .map(each => each.ariaLabel);
  });

test('a push covers no control, and waits for a sheet to close', async ({
  page,
  server,
  signIn,
}) => {
  await page.clock.install();
  const account = await signIn();
  for (const path of ['verification', 'alerts', 'delete-account', 'markets']) {
    await page.goto(`/app/${path}`);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(page.getByRole('heading', {level: 1})).toBeVisible();
    await receiveDeposit(server, account);
    expect(await coveredControls(page), path).toEqual([]);
  }

  await press(page, 'Dismiss notification');
  await page.getByRole('button', {name: /^Sorted by/}).click();
  await receiveDeposit(server, account);
  await expect(page.getByLabel('Notifications, 5 unread')).toBeAttached();
  await page.clock.fastForward(10_000);
  await expect(page.getByLabel(/^Notification: /)).toHaveCount(0);
  await press(page, 'Close');
  await expect(banner(page)).toBeVisible();
  await page.clock.fastForward(6000);
  await expect(banner(page)).toHaveCount(0);
});

test('Verification and Delete account say what is really in the way', async ({
  page,
  server,
  signIn,
}) => {
  const account = await signIn({balances: {BTC: '0.01'}});
  await account.api.post('/withdrawals', {
    asset: 'BTC',
    amount: '0.01',
    address: BITCOIN,
    password: account.password,
  });
  await page.goto('/app/delete-account');
  await shows(page, 'Your money is still in use');
  await shows(page, 'withdrawal');
  await expect(button(page, 'Withdraw')).toHaveCount(0);

  await server.ops.post(`/ops/users/${account.user.id}/freeze`, {frozen: true});
  await shows(page, 'A frozen account cannot be deleted');
  await page.goto('/app/verification');
  await shows(page, 'Your account is frozen');
  await press(page, 'Contact support');
  await shows(page, 'New message');
});

test('a refusal stays until the form is changed', async ({
  page,
  server,
  allowConsole,
}) => {
  allowConsole(/status of 5/);
  await page.goto('/app/forgot-password');
  await server.api.post('/sandbox/faults', {
    route: 'POST /auth/forgot-password',
    fault: 'fail',
  });
  await field(page, 'E-mail').fill('ada@example.com');
  await press(page, 'Send reset link');
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'E-mail').fill('ada@example.org');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the withdrawal sheet gives the reason for every refusal, a lock-out too', async ({
  page,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of (403|429)/);
  await signIn({balances: {BTC: '1'}});
  await page.goto('/app/withdraw?asset=BTC');
  await field(page, 'Address').fill(BITCOIN);
  await field(page, 'Amount').fill('0.1');
  await press(page, 'Review withdrawal');

  let reply;
  do {
    await field(page, 'Password').fill('not the password');
    [reply] = await Promise.all([
      page.waitForResponse('**/withdrawals'),
      press(page, 'Withdraw 0.1 BTC'),
    ]);
    const {error} = await reply.json();
    await expect(page.getByRole('dialog')).toContainText(error.message);
    await expect(field(page, 'Password')).toHaveValue('not the password');
  } while (reply.status() !== 429);
});

test('an export is reported only beside the dates that it covered', async ({
  page,
  signIn,
}) => {
  await signIn({balances: {EUR: '10.00'}});
  await page.goto('/app/statement');
  await page.getByRole('radio', {name: 'Choose dates'}).click();
  await field(page, 'First day').fill('1/1/2020');
  await field(page, 'Last day').fill('1/1/2099');
  await press(page, 'Export XLSX');
  await shows(page, /^Exported/);
  await field(page, 'First day').fill('1/1/2021');
  await expect(page.getByText(/^Exported/)).toHaveCount(0);
});
