// The e-mail address of an account, and the links that are sent to it.
import {
  expect,
  expectAccessible,
  field,
  press,
  shows,
  test,
} from './support/index.js';

const password = 'a long enough password';

const signUp = async (server, email) => ({
  ...(await server.api.post('/auth/signup', {email, password, country: 'IE'})),
  password,
});

async function linkSent(server, to, path) {
  const find = async () => {
    const {items} = await server.api.get(`/sandbox/mail?to=${to}`);
    const text = items.map(mail => mail.text).join('\n');
    return new RegExp(`/app/${path}\\?token=\\S+`).exec(text)?.[0];
  };
  await expect.poll(find).toBeDefined();
  return find();
}

test('Home and Verification ask for the confirmation, and a mistyped address can be corrected', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 403/);
  await signIn(await signUp(server, 'grace@exmaple.com'));
  await shows(page, 'Open the link that we sent to grace@exmaple.com');
  await expectAccessible(page);

  await page.goto('/app/verification');
  await press(page, 'Change address');
  await field(page, 'E-mail').fill('grace@example.com');
  await field(page, 'Password').fill('not the password');
  await press(page, 'Save and send a link');
  await expect(page.getByRole('dialog')).toContainText(
    'That password is not right',
  );
  await field(page, 'Password').fill(password);
  await press(page, 'Save and send a link');
  await shows(page, 'Open the link that we sent to grace@example.com');

  await page.goto(await linkSent(server, 'grace@example.com', 'confirm-email'));
  await press(page, 'Go to Home');
  await shows(page, 'No assets yet');
  await expect(page.getByText('Confirm your e-mail address')).toHaveCount(0);
});

test('a link for another account says so, and works after switching', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 409/);
  await signUp(server, 'alan@example.com');
  await signIn(await signUp(server, 'barbara@example.com'));
  await page.goto(
    await linkSent(server, 'barbara@example.com', 'confirm-email'),
  );
  await shows(page, 'Your e-mail address is confirmed');

  await page.goto(await linkSent(server, 'alan@example.com', 'confirm-email'));
  await shows(page, 'you are signed in as barbara@example.com');
  await press(page, 'Switch account');
  await field(page, 'E-mail').fill('alan@example.com');
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
  await shows(page, 'reset your password through alan@example.com');
});

test('a used reset link says so before it asks for anything', async ({
  page,
  server,
  signIn,
  allowConsole,
}) => {
  allowConsole(/status of 400/);
  const email = 'edsger@example.com';
  await signIn(await signUp(server, email));
  await page.goto(await linkSent(server, email, 'confirm-email'));
  await shows(page, 'Your e-mail address is confirmed');
  await server.api.post('/auth/forgot-password', {email});
  const link = await linkSent(server, email, 'reset-password');
  await page.goto(link);
  await field(page, 'New password').fill('a different password');
  await press(page, 'Save password');
  await shows(page, 'Your password has changed');

  await page.goto(link);
  await shows(page, 'This link has already been used');
  await expect(field(page, 'New password')).toHaveCount(0);
  await press(page, 'Get a new link');
  await expect(page).toHaveURL('/app/forgot-password');
});
