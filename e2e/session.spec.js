import {readFileSync} from 'node:fs';
import {
  button,
  expect,
  expectAccessible,
  field,
  press,
  shows,
  test,
} from './support/index.js';

test('signing up explains mistakes, leads to Verification and survives a reload', async ({
  page,
}) => {
  await page.goto('/app/sign-up');
  await field(page, 'E-mail').fill(' Ada.Lovelace@Example.com ');
  await field(page, 'Password').fill('too short');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();
  await expect(page.getByText('Choose a European country')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Password').fill('long enough at last');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Country: Where you live')).toBeFocused();
  await page.keyboard.press('Enter');
  const search = page.getByRole('searchbox');
  await search.fill('osterreich');
  await expect(page.getByRole('radio')).toHaveText(['Austria']);
  await expectAccessible(page);
  await search.fill('uk');
  await search.press('Enter');
  await expect(button(page, 'Country: United Kingdom')).toBeVisible();
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/\/app\/verification$/);

  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/home$/);
  const stored = await page.evaluate(
    () => JSON.stringify(localStorage) + document.cookie,
  );
  expect(stored).toContain('ada.lovelace@example.com');
  expect(stored).not.toMatch(/accessToken|refresh/i);
});

test('a wrong password is explained, and the right one leads Home', async ({
  page,
  server,
  allowConsole,
}) => {
  allowConsole(/status of 401/);
  const {user, password} = await server.createUser();
  await page.goto('/app/');
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill(user.email);
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);
  await expect(field(page, 'Password')).toBeFocused();
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('tabs have addresses, and Back retraces them', async ({page, signIn}) => {
  await signIn();
  await page.getByRole('tab', {name: 'Markets'}).click();
  await expect(page).toHaveURL(/\/app\/markets$/);
  await page.getByRole('tab', {name: 'Account'}).click();
  await expect(page).toHaveTitle('Account · Exchange');
  await page.goBack();
  await expect(
    page.getByRole('tab', {name: 'Markets', selected: true}),
  ).toBeVisible();
  await page.goto('/app/no-such-page');
  await shows(page, 'There is nothing at this address');
  await press(page, 'Go to the start');
  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test('a link opened while signed out survives a reload, and opens after sign-in', async ({
  page,
  server,
}) => {
  const {user, password} = await server.createUser();
  await page.goto('/app/deposit?asset=XRP');
  await shows(page, 'Sign in to open that link.');
  await page.reload();
  await field(page, 'E-mail').fill(user.email);
  await page.keyboard.press('Enter');
  await page.keyboard.type(password);
  await page.keyboard.press('Enter');
  await shows(page, 'Ripple (XRP)');
  await expect(page).toHaveURL('/app/deposit?asset=XRP');
  await press(page, 'Back');
  await expect(page).toHaveURL('/app/home');
});

/** The paths in the app's table of screens, which Node cannot import. One line is one screen. */
function screenPaths() {
  const source = readFileSync(
    new URL('../app/src/containers/RootStack/routes.js', import.meta.url),
    'utf8',
  );
  const pathsIn = table =>
    source
      .split(`export const ${table} = {\n`)[1]
      .split('\n};')[0]
      .split('\n')
      .map(line => /'([^']*)'/.exec(line)[1]);
  return {
    visitors: pathsIn('SIGNED_OUT'),
    users: ['TABS', 'SIGNED_IN', 'PUBLIC'].flatMap(pathsIn),
  };
}

test('axe finds nothing on any screen', async ({page, server, signIn}) => {
  test.slow();
  const account = await server.createUser({
    balances: {EUR: '100.00', BTC: '0.01'},
  });
  const {id} = await account.api.post('/deposits', {
    asset: 'EUR',
    amount: '20.00',
    method: 'card',
  });
  const {id: planId} = await account.api.post('/plans', {
    pair: 'BTC-EUR',
    fiatAmount: '10',
    every: 'week',
    startAt: `${new Date().getFullYear() + 2}-01-01T09:00`,
    timeZone: 'Europe/London',
  });
  const params = {
    planId,
    name: 'terms',
    asset: 'BTC',
    pair: 'BTC-EUR',
    kind: 'deposits',
    id,
  };

  async function check(paths) {
    await page.goto('/app/no-such-page');
    await expect(page).toHaveTitle('Not found · Exchange');
    for (const path of paths) {
      await test.step(`/app/${path}`, async () => {
        const address = `/app/${path.replace(/:(\w+)/g, (_, name) => params[name])}`;
        const before = await page.title();
        // As the browser's own buttons do it, which spares loading the app each time.
        await page.evaluate(url => {
          history.pushState(null, '', url);
          dispatchEvent(new PopStateEvent('popstate'));
        }, address);
        await expect(page).not.toHaveTitle(before);
        await expect(page.getByRole('heading', {level: 1})).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectAccessible(page);
      });
    }
  }

  const {visitors, users} = screenPaths();
  await check(visitors);
  await signIn(account);
  await check(users);
});
