import {
  bypassServiceWorker,
  expect,
  field,
  press,
  shows,
  test,
} from './support/index.js';
import {button, holdPrices} from './support/trading.js';
import {blockSockets, loseNextReply, tapLine} from './support/wire.js';

const UNREACHED = /We could not reach the server/;
const NOT_SAVED = 'Your favourites were not saved.';

const userOf = ({api}) => api.get('/me');

test.beforeEach(({server, allowConsole}) => {
  allowConsole(/ERR_FAILED|ERR_INTERNET_DISCONNECTED/);
  return holdPrices(server);
});

test('an alert whose reply is lost is made once, and can be made again on purpose', async ({
  page,
  signIn,
}) => {
  await loseNextReply(page, 'POST', '/alerts');
  const {api} = await signIn();
  const alerts = async () => (await api.get('/alerts')).items;
  async function create() {
    await press(page, 'New alert');
    await field(page, 'Price in EUR').fill('70000');
    await press(page, 'Create alert');
  }
  await page.getByRole('tab', {name: 'Alerts'}).click();
  await create();
  await expect(page.getByText(UNREACHED)).toBeVisible();
  await press(page, 'Create alert');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await alerts()).toHaveLength(1);

  await create();
  await expect.poll(alerts).toHaveLength(2);
});

test('a sign-up whose reply is lost succeeds at the second tap', async ({
  page,
}) => {
  await loseNextReply(page, 'POST', '/auth/signup');
  await page.goto('/app/sign-up');
  await field(page, 'E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill('correct horse battery');
  await button(page, /^Country/).click();
  await page.getByRole('radio', {name: 'Austria'}).click();
  await press(page, 'Create account');
  await shows(page, UNREACHED);
  await press(page, 'Create account');
  await expect(field(page, 'Legal name')).toBeVisible();
});

test('a reset whose reply is lost says that the password has changed', async ({
  page,
  server,
}) => {
  const {email} = (await server.createUser()).user;
  await server.api.post('/auth/forgot-password', {email});
  const link = async () =>
    JSON.stringify(
      await server.api.get(`/sandbox/mail?to=${encodeURIComponent(email)}`),
    ).match(/\/app\/reset-password\?token=[\w-]+/)?.[0];
  await expect.poll(link).toBeTruthy();

  await loseNextReply(page, 'POST', '/auth/reset-password');
  await page.goto(await link());
  await field(page, 'New password').fill('another horse battery');
  await field(page, 'New password').press('Enter');
  await shows(page, 'Your password has changed');
});

test('a deletion whose reply is lost says that the account is deleted', async ({
  page,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 401/);
  await loseNextReply(page, 'DELETE', '/me');
  const {password} = await signIn();
  await page.goto('/app/delete-account');
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
  await shows(page, /account has been deleted/i);
});

test('a slow reply to one switch does not undo the next', async ({
  page,
  signIn,
}) => {
  await blockSockets(page);
  const account = await signIn();
  const toggle = name => page.getByRole('switch', {name});
  let release;
  const released = new Promise(resolve => (release = resolve));
  await bypassServiceWorker(page);
  await page.route('**/me', async route => {
    if (!route.request().postData()?.includes('order')) return route.fallback();
    const response = await route.fetch();
    await released;
    await route.fulfill({response});
  });
  await page.goto('/app/settings');
  await toggle('Orders').click();
  await toggle('Deposits').click();
  await expect
    .poll(async () => (await userOf(account)).notifications)
    .toMatchObject({order: false, deposit: false, alert: true});

  const refetched = page.waitForResponse(
    reply => reply.url().endsWith('/me') && reply.request().method() === 'GET',
  );
  release();
  await refetched;
  await expect(toggle('Orders')).not.toBeChecked();
  await expect(toggle('Deposits')).not.toBeChecked();
});

test('a star keeps those of another device, and a failed one stops complaining', async ({
  page,
  signIn,
}) => {
  const line = await tapLine(page);
  const account = await signIn();
  await page.getByRole('tab', {name: 'Markets'}).click();
  await shows(page, 'Live');
  await line.cut();
  await press(page, 'Add Bitcoin to favourites');
  await shows(page, NOT_SAVED);
  line.mend();
  await expect(page.getByText(NOT_SAVED)).toBeHidden();

  await page.route('**/me/favourites/BTC', async route => {
    await account.api.patch('/me', {favourites: ['ADA']});
    await route.fallback();
  });
  await press(page, 'Add Bitcoin to favourites');
  await expect(button(page, 'Remove Cardano from favourites')).toBeVisible();
  await expect
    .poll(async () => (await userOf(account)).favourites)
    .toEqual(['ADA', 'BTC']);
});

test('a sign-out made offline reaches the server', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn();
  await page.goto('/app/settings');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect(button(page, 'Sign out')).toBeVisible();
  const [{value: refreshToken}] = await context.cookies();
  await context.setOffline(true);
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
  await expect(
    server.api.post('/auth/refresh', {refreshToken}),
  ).rejects.toMatchObject({status: 401});
});

test('active alerts stay on top, however many newer ones have fired', async ({
  page,
  server,
  signIn,
}) => {
  const account = await server.createUser();
  const create = price =>
    account.api.post('/alerts', {pair: 'BTC-EUR', direction: 'above', price});
  for (const price of ['70000', '80000', '90000']) await create(price);
  for (let price = 1; price <= 105; price++) await create(String(price));
  await signIn(account);
  await page.getByRole('tab', {name: 'Alerts'}).click();
  await shows(page, '3 of 50 active');
  await expect(button(page, /^BTC above/)).toContainText('€90,000.00');
  await page.goto('/app/markets/BTC-EUR');
  await shows(page, 'BTC above €70,000.00');
});
