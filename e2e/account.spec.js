import sharp from 'sharp';
import {
  button,
  expect,
  expectAccessible,
  field,
  press,
  shows,
  test,
} from './support/index.js';
import {trickleThenStall} from './support/slowLink.js';

const PASSWORD = 'a long enough password';
const DECIDED = {timeout: 60_000};

test.describe('west of Greenwich, where midnight UTC is the day before', () => {
  test.use({timezoneId: 'Atlantic/Azores'});

  test('Acceptance 1: New account', async ({page}) => {
    test.slow();
    await page.goto('/app/');
    await press(page, 'Sign up');
    await field(page, 'E-mail').fill('new.customer@example.com');
    await field(page, 'Password').fill(PASSWORD);
    await page.getByRole('button', {name: /^Country/}).click();
    await page.getByRole('radio', {name: 'Portugal'}).click();
    await press(page, 'Create account');

    await field(page, 'Legal name').fill('João Conceição');
    await field(page, 'Date of birth').fill('01/01/2000');
    await press(page, 'Use specimen documents');
    await expect(page.getByRole('img', {name: 'Your selfie'})).toBeVisible();
    await expectAccessible(page);
    // A quick check could pass between two looks of an assertion, so this looks at every frame.
    await Promise.all([
      page.waitForFunction(() => /^Pending$/m.test(document.body.innerText)),
      press(page, 'Submit for verification'),
    ]);
    await expect(page.getByText('Verified', {exact: true})).toBeVisible(
      DECIDED,
    );
    await expect(page.getByText('1 January 2000')).toBeVisible();
    await press(page, 'Go to Home');
    await expect(
      page.getByText('No assets yet — add funds to start'),
    ).toBeVisible();
  });
});

test('the photos may take any time to upload, but not fall silent', async ({
  page,
  signIn,
}) => {
  await page.clock.install();
  await signIn({kycStatus: 'none'});
  await page.goto('/app/verification');
  await press(page, 'Use specimen documents');
  await expect(page.getByRole('img', {name: 'Your selfie'})).toBeVisible();
  await trickleThenStall(page, {
    press: 'Submit for verification',
    path: '/kyc',
    isUpload: true,
  });
  await shows(page, 'The upload stopped');
});

test('a photo is cropped before upload, and staff’s decision arrives live', async ({
  page,
  server,
  signIn,
}) => {
  test.slow();
  const {user} = await signIn({kycStatus: 'none'});
  await page.goto('/app/verification');
  await page.getByRole('radio', {name: 'Unclear'}).click();
  await press(page, 'Use specimen documents');

  await press(page, 'Remove selfie');
  const selfie = await (
    await page.request.get('/sandbox/specimens/selfie?kind=unclear')
  ).body();
  const {width} = await sharp(selfie).metadata();
  const buffer = await sharp(selfie).extend({right: width}).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Gallery for selfie');
  await (
    await chooser
  ).setFiles({name: 'wide.png', mimeType: 'image/png', buffer});
  await page.getByRole('slider', {name: 'The top right corner'}).hover();
  const photo = await page
    .getByRole('img', {name: 'Your photo'})
    .first()
    .boundingBox();
  await page.mouse.down();
  await page.mouse.move(photo.x + photo.width / 2, photo.y, {steps: 4});
  await page.mouse.up();
  const corner = page.getByRole('slider', {name: 'The top left corner'});
  await corner.press('ArrowRight');
  await expect(corner).toHaveAttribute('aria-valuenow', '2');
  await corner.press('ArrowLeft');
  await expectAccessible(page);
  await press(page, 'Use photo');
  await press(page, 'Submit for verification');
  await expect(page.getByText('Our team is taking a look')).toBeVisible(
    DECIDED,
  );

  const {items} = await server.ops.get('/ops/kyc?status=pending');
  const {id} = items.find(({userId}) => userId === user.id);
  await server.ops.post(`/ops/kyc/${id}/decision`, {
    status: 'rejected',
    reason: 'The selfie is too dark.',
  });
  await expect(
    page.getByRole('alert').getByText('The selfie is too dark.'),
  ).toBeVisible();
  await press(page, 'Try again');
  await expect(field(page, 'Legal name')).toHaveValue('Erik Specimen');
});

test('Acceptance 12: Account deletion', async ({page, signIn}) => {
  await signIn({balances: {BTC: '0.01'}});
  await page.getByRole('tab', {name: 'Account'}).click();
  await page.getByRole('button', {name: /Settings/}).click();
  await press(page, 'Delete account');
  await expect(page.getByText('Withdraw your funds first')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Delete my account'}),
  ).toHaveCount(0);
});

test('settings are kept, and an empty account can be deleted', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await page.goto('/app/settings');
  const alerts = page.getByRole('switch', {name: 'Price alerts'});
  await alerts.click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect
    .poll(async () => (await account.api.get('/me')).notifications.alert)
    .toBe(false);
  await page.reload();
  await expect(alerts).not.toBeChecked();
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
  await expectAccessible(page);

  await press(page, 'Delete account');
  await field(page, 'Password').fill(account.password);
  await page.keyboard.press('Enter');
  await shows(page, 'Your account has been deleted');
  await expect(button(page, 'Sign up')).toBeVisible();
});

test('a confirmed address can reset the password, also while signed in', async ({
  page,
  server,
}) => {
  const email = 'forgetful@example.com';
  await server.api.post('/auth/signup', {
    email,
    password: PASSWORD,
    country: 'IE',
  });
  await page.goto(`/app/outbox?to=${email}`);
  await press(page, 'Open the link');
  await shows(page, 'Sign in to open that link.');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await shows(page, 'Your e-mail address is confirmed');

  await page.goto('/app/forgot-password');
  await field(page, 'E-mail').fill(email);
  await page.keyboard.press('Enter');
  await press(page, 'Open the sandbox outbox');
  const links = button(page, 'Open the link');
  await expect(links).toHaveCount(2);
  await links.first().click();
  await field(page, 'New password').fill('a different password');
  await page.keyboard.press('Enter');
  await shows(page, 'Your password has changed');
  await expectAccessible(page);

  await press(page, 'Sign in');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('a different password');
  await press(page, 'Sign in');
  await expect(page).toHaveURL('/app/verification');
});

test('a remainder is given up in a step of its own, and then the account can be deleted', async ({
  page,
  signIn,
}) => {
  const account = await signIn({balances: {EUR: '3.07', GBP: '9.99'}});
  await page.goto('/app/delete-account');
  await press(page, 'Give up the remainder');
  await expectAccessible(page);
  await press(page, 'Keep it');
  expect((await account.api.get('/portfolio')).total).not.toBe('0.00');

  await press(page, 'Give up the remainder');
  await press(page, 'Give up €3.07 and £9.99');
  await field(page, 'Password').fill(account.password);
  await press(page, 'Delete my account');
  await shows(page, 'Your account has been deleted');
});
