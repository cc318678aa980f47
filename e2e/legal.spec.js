// What the operator must show, and the customer's own data.
import {readFile} from 'node:fs/promises';
import {
  bypassServiceWorker,
  expect,
  expectAccessible,
  field,
  press,
  shows,
  test,
} from './support/index.js';
import {button, enter, holdPrices, ordersOf} from './support/trading.js';

const sheet = (page, name) => page.getByRole('dialog', {name});

async function close(page, name) {
  await sheet(page, name).getByRole('button', {name: 'Close'}).click();
  await expect(sheet(page, name)).toBeHidden();
}

async function downloadData(page) {
  await page.goto('/app/account');
  await page.getByRole('button', {name: /^Your data/}).click();
  const saving = page.waitForEvent('download');
  await press(page, 'Download my data');
  await shows(page, 'Saved my-data.json');
  return JSON.parse(await readFile(await (await saving).path(), 'utf8'));
}

test('a visitor reads the risks, and who runs the exchange', async ({page}) => {
  await page.goto('/app/');
  await page.getByRole('button', {name: /Take 2 mins to learn more$/}).click();
  await expect(sheet(page, 'The risks')).toContainText('lose everything');
  await close(page, 'The risks');

  await press(page, 'Company, terms and privacy');
  await shows(page, 'Sample Exchange Ltd');
  await shows(page, 'This is a sample');
  await press(page, 'Privacy notice');
  await expect(page).toHaveURL('/app/legal/privacy');
  await page.reload();
  await shows(page, 'What we keep');
  await expectAccessible(page);
});

test('the operator’s text is shown, never run', async ({page}) => {
  const text = '<img src=x onerror="document.title=1"><script>1</script>';
  await bypassServiceWorker(page);
  await page.route(
    ({pathname}) => pathname === '/legal/terms',
    route => route.fulfill({json: {blocks: [{kind: 'paragraph', text}]}}),
  );
  await page.goto('/app/legal/terms');
  await shows(page, text);
});

test('a sign-up accepts the terms that it shows, asks again if they change, and the download says which', async ({
  page,
  server,
  allowConsole,
}) => {
  allowConsole(/409/);
  const legal = await server.api.get('/legal');
  await bypassServiceWorker(page);
  await page.goto('/app/sign-up');
  await field(page, 'E-mail').fill('careful.reader@example.com');
  await press(page, 'Terms of use');
  await expect(sheet(page, 'Terms of use')).toContainText(legal.termsVersion);
  await close(page, 'Terms of use');
  await field(page, 'Password').fill('a long enough password');
  await page.getByRole('button', {name: /^Country/}).click();
  await page.getByRole('radio', {name: 'Portugal'}).click();

  await page.route(
    '**/auth/signup',
    route =>
      route.continue({
        postData: {...route.request().postDataJSON(), termsVersion: 'older'},
      }),
    {times: 1},
  );
  await press(page, 'Create account');
  await expect(page.getByText(/have just changed/)).toBeVisible();
  await press(page, 'Create account');
  await expect(page).not.toHaveURL(/sign-up/);

  const {account, acceptedTerms} = await downloadData(page);
  expect(account[0].email).toBe('careful.reader@example.com');
  expect(acceptedTerms[0].version).toBe(legal.termsVersion);
});

test('a UK buyer reads the risks over the quote, and then buys', async ({
  page,
  server,
  signIn,
}) => {
  await holdPrices(server);
  const account = await signIn({country: 'GB', balances: {GBP: '100'}});
  await enter(page, 'Buy', '50');
  await press(page, 'Confirm amount');
  await press(page, 'Take 2 mins to learn more');
  await expect(sheet(page, 'The risks')).toContainText('lose everything');
  await close(page, 'The risks');
  await button(page, /^Confirm buy/).click();
  await expect.poll(() => ordersOf(account)).toHaveLength(1);
});

test('History says why cash was taken after a chargeback', async ({
  page,
  server,
  signIn,
}) => {
  const {api} = await signIn();
  const {id: reference} = await api.post('/deposits', {
    asset: 'EUR',
    amount: '50',
    method: 'card',
  });
  for (const outcome of ['paid', 'chargeback'])
    await server.api.post('/sandbox/payments', {reference, outcome});
  const [{id}] = (await server.ops.get('/ops/chargebacks')).items;
  await server.ops.post(`/ops/chargebacks/${id}/recover`, {});

  await page.goto('/app/history?tab=withdrawals');
  await page.getByRole('button', {name: /^Repay EUR, .€50.00, Repaid/}).click();
  await shows(page, /took back a payment that we had already credited/);
  await shows(page, 'Taken from your balance');
});
