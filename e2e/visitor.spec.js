// Those who are not signed in: what they can reach, and where signing in takes them.
import {button, expect, field, press, shows, test} from './support/index.js';

const search = (page, text) => page.getByRole('searchbox').fill(text);

async function enter(page, {user, password}) {
  await field(page, 'E-mail').fill(user.email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

async function findEthereumAndBuy(page) {
  await page.goto('/app/');
  await press(page, 'Search markets');
  await expect(page).toHaveURL('/app/markets');
  await search(page, 'ether');
  await page.getByRole('button', {name: /^ETH/}).click();
  await press(page, 'Buy');
  await shows(page, 'You need an account to buy Ethereum.');
}

test('a visitor who taps Buy signs up, and is brought back to the asset', async ({
  page,
}) => {
  await findEthereumAndBuy(page);
  await field(page, 'E-mail').fill('ether.fan@example.com');
  await field(page, 'Password').fill('a long enough password');
  await page.getByRole('button', {name: /^Country/}).click();
  await page.getByRole('radio', {name: 'Portugal'}).click();
  await press(page, 'Create account');
  await expect(page).toHaveURL('/app/markets/ETH-EUR');

  await press(page, 'Buy');
  await press(page, 'Use specimen documents');
  await expect(page.getByRole('img', {name: 'Your selfie'})).toBeVisible();
  await press(page, 'Submit for verification');
  await press(page, 'Back to Ethereum');
  await expect(page).toHaveURL('/app/markets/ETH-EUR');
});

test('so is one who signs in instead', async ({page, server}) => {
  await findEthereumAndBuy(page);
  await press(page, 'I already have an account');
  await enter(page, await server.createUser());
  await expect(page).toHaveURL('/app/markets/ETH-EUR');
});

test('Markets searches names and symbols only, and keeps a chosen order', async ({
  page,
}) => {
  const rows = page.getByRole('button', {name: /^Add .* to favourites$/});
  await page.goto('/app/markets');
  for (const [text, count] of [
    ['ce', 0],
    ['e', 8],
    ['eur', 0],
    ['eth/e', 1],
    [' ETHEUR ', 1],
    ['bitcoin-cash', 1],
    ['btc gbp', 1],
  ]) {
    await search(page, text);
    await expect(rows, text).toHaveCount(count);
  }

  await press(page, 'Clear search');
  await page.getByRole('radio', {name: 'Gainers'}).click();
  await press(page, 'Sorted by: Biggest gain');
  await page.getByRole('radio', {name: 'Highest price'}).click();
  await page.getByRole('radio', {name: 'All'}).click();
  await expect(button(page, 'Sorted by: Highest price')).toBeVisible();
});

test('someone who gets no reset link can reach support', async ({
  page,
  server,
}) => {
  await page.goto('/app/forgot-password');
  await field(page, 'E-mail').fill('never.confirmed@example.com');
  await page.keyboard.press('Enter');
  await press(page, 'No e-mail? Contact support');
  await shows(page, (await server.api.get('/support')).email);
  await page.getByRole('tab', {name: 'Help'}).click();
  await expect(page.getByTitle('Help page')).toBeVisible();

  await press(page, 'Send us a message');
  await press(page, 'Sign in to see your messages');
  await enter(page, await server.createUser());
  await shows(page, 'Your tickets');
});

test('a password that is far too long is refused in plain words', async ({
  page,
}) => {
  for (const path of ['sign-in', 'sign-up']) {
    await page.goto(`/app/${path}`);
    await field(page, 'Password').fill('x'.repeat(1001));
    await page.keyboard.press('Enter');
    await shows(page, /at most 200 characters/);
  }
});

test('another user who signs in where a sign-in ended lands on Home', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/401/);
  const first = await signIn();
  const {id} = await first.api.post('/deposits', {
    asset: 'EUR',
    amount: '20.00',
    method: 'card',
  });
  await page.goto(`/app/history/deposits/${id}`);
  await shows(page, '€20.00');
  await page.context().clearCookies();
  await page.reload();
  await shows(page, 'You have been signed out');
  await expect(page).toHaveURL(/sign-in/);

  await page.reload();
  await enter(page, await server.createUser());
  await expect(page).toHaveURL('/app/home');
});
