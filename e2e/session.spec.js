import {expect, expectAccessible, test} from './support/index.js';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const field = (page, name) => page.getByLabel(name, {exact: true});

test('signing up explains mistakes, leads to Verification and survives a reload', async ({
  page,
}) => {
  await page.goto('/app/sign-up');
  await field(page, 'E-mail').fill(' Ada.Lovelace@Example.com ');
  await field(page, 'Password').fill('too short');
  await button(page, 'Create account').click();
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();
  await expect(page.getByText('Choose a European country')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Password').fill('long enough at last');
  await page.getByRole('button', {name: /^Country/}).click();
  await page.getByRole('searchbox').fill('uk');
  await expectAccessible(page);
  await page.getByRole('radio', {name: 'United Kingdom'}).click();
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
  await expectAccessible(page);
  await page.goBack();
  await expect(
    page.getByRole('tab', {name: 'Markets', selected: true}),
  ).toBeVisible();
  await page.goto('/app/no-such-page');
  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test('a visitor can look at a price, and is asked to sign in to buy', async ({
  page,
}) => {
  await page.goto('/app/markets/BTC-EUR');
  await expect(button(page, 'Buy')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/markets\/BTC-EUR$/);
  await button(page, 'Buy').click();
  await expect(page).toHaveURL(/\/app\/sign-in$/);
});
