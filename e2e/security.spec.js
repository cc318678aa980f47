// Two-step verification, the password, the e-mail address and the devices.
import {codeOf, turnOnSecondFactor} from '../testing/authenticator.js';
import {
  expect,
  expectAccessible,
  field,
  press,
  shows,
  test,
} from './support/index.js';
import {loseNextReply} from './support/wire.js';

const NEW_PASSWORD = 'quite another password';
const RECOVERY_CODE = /^\w{4}-\w{4}-\w{4}$/;

const open = (page, name) => page.getByRole('button', {name}).click();

async function enterPassword(page, email, password) {
  await page.goto('/app/sign-in');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

async function signOut(page) {
  await page.goto('/app/settings');
  await press(page, 'Sign out');
  await expect(page).toHaveURL(/\/app\/?$/);
}

const lettersTo = async (server, email) =>
  (await server.api.get(`/sandbox/mail?to=${email}`)).items;

test('two-step verification is turned on through a lost reply, and then guards sign-in and withdrawals', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 403|ERR_FAILED/);
  await loseNextReply(page, 'POST', '/me/second-factor/confirm');
  const {user, password} = await signIn({balances: {BTC: '1'}});
  await page.goto('/app/account');
  await open(page, /^Security/);
  await open(page, /^Two-step verification/);
  await field(page, 'Password').fill(password);
  await press(page, 'Continue');
  const key = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).textContent();
  const uri = `otpauth://totp/typed?secret=${key.replaceAll(' ', '')}`;
  await expectAccessible(page);
  await field(page, 'Authenticator code').fill(codeOf(uri));
  await press(page, 'Turn on');
  await shows(page, 'We could not reach the server');
  await press(page, 'Turn on');
  await shows(page, 'Save your recovery codes');
  await expectAccessible(page);
  const codes = await page.getByText(RECOVERY_CODE).allTextContents();
  expect(codes).toHaveLength(10);
  await press(page, 'I have saved them');
  await shows(page, 'You have 10 left');

  await signOut(page);
  await enterPassword(page, user.email, password);
  await press(page, 'Use a recovery code');
  await expectAccessible(page);
  await field(page, 'Recovery code').fill(codes[0].toLowerCase());
  await press(page, 'Sign in');
  await expect(page).toHaveURL(/home/);

  await page.goto('/app/withdraw?asset=BTC');
  await field(page, 'Address').fill(
    'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4',
  );
  await field(page, 'Amount').fill('0.5');
  await press(page, 'Review withdrawal');
  await field(page, 'Password').fill(password);
  await field(page, 'Authenticator code').fill(codes[0]);
  await open(page, /^Withdraw 0.5/);
  await expect(
    page.getByText('That recovery code has been used'),
  ).toBeVisible();
  await field(page, 'Authenticator code').fill(
    codeOf(uri, Date.now() + 30_000),
  );
  await open(page, /^Withdraw 0.5/);
  await shows(page, 'Check your e-mail');

  await page.goto('/app/two-step');
  await open(page, /^Turn off/);
  await field(page, 'Password').fill(password);
  await field(page, 'Authenticator code').fill(codes[1]);
  await press(page, 'Turn off two-step verification');
  await shows(page, 'Two-step verification is off');

  const newDevices = async () =>
    (await lettersTo(server, user.email)).filter(({subject}) =>
      /new device/.test(subject),
    );
  const before = await newDevices();
  await signOut(page);
  await enterPassword(page, user.email, password);
  await expect(page).toHaveURL(/home/);
  expect(await newDevices()).toEqual(before);
});

test('the mailed link undoes two-step verification, and Withdraw says that it is on hold', async ({
  page,
  server,
}) => {
  const account = await server.createUser({balances: {BTC: '1'}});
  const {email} = account.user;
  await turnOnSecondFactor(account);
  await page.goto(`/app/outbox?to=${email}`);
  await press(page, 'Open the link');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Save password');
  await shows(page, 'Two-step verification is off');
  await enterPassword(page, email, NEW_PASSWORD);
  await expect(page).toHaveURL(/home/);
  await page.goto('/app/withdraw');
  await shows(page, 'nothing can be withdrawn for another 72 hours');
});

test('a device is signed out, and the password and the address are changed', async ({
  page,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 400/);
  const {api, password, user} = await signIn();
  await page.goto('/app/security');
  await press(page, 'Sign out');
  await expect(page.getByText('Last seen')).toHaveCount(0);
  await expect(api.get('/me')).rejects.toMatchObject({status: 401});

  await open(page, /^Change password/);
  await field(page, 'New password').fill('Password123');
  await field(page, 'Current password').fill(password);
  await press(page, 'Save password');
  await expect(page.getByText('one of the most common')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Save password');
  await shows(page, 'Your password has changed');

  const email = `new-${user.email}`;
  await open(page, /^Change e-mail address/);
  await field(page, 'New e-mail address').fill(email);
  await field(page, 'Password').fill(NEW_PASSWORD);
  await press(page, 'Send the link');
  await press(page, 'Open the sandbox outbox');
  await press(page, 'Open the link');
  await press(page, 'Allow the change');
  await press(page, 'Open the sandbox outbox');
  await shows(page, 'Confirm your e-mail address');
  await press(page, 'Open the link');
  await shows(page, `reset your password through ${email}`);
});
