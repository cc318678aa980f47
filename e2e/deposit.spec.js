import {button, expect, expectAccessible, test} from './support/index.js';

async function startDeposit(page, method, amount) {
  await page.goto('/app/deposit');
  await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
  await page.getByRole('radio', {name: method}).click();
  await button(page, `Deposit €${amount}.00`).click();
}

test('Acceptance 5: E-wallet deposit', async ({page, server, signIn}) => {
  const account = await signIn();
  await startDeposit(page, 'Skrill', '100');
  await page.getByRole('link', {name: 'Back without paying'}).click();

  // This is the address that a paying user returns to as well.
  await expect(page.getByText('Deposit pending')).toBeVisible();
  expect(await account.api.get('/portfolio')).toMatchObject({total: '0.00'});

  const {items} = await account.api.get('/deposits');
  await server.api.post('/sandbox/payments', {
    reference: items[0].id,
    outcome: 'paid',
  });
  await expect(page.getByText('Deposit complete')).toBeVisible();
  await expect(
    page.getByText('EUR balance', {exact: true}).locator('..'),
  ).toContainText('€100.00');

  await button(page, 'Notification: Deposit received').click();
  await expect(page).toHaveURL(`/app/history/deposits/${items[0].id}`);
});

test('a card deposit can be left, resumed and passed through 3-D Secure', async ({
  page,
  signIn,
}) => {
  await signIn();
  await startDeposit(page, 'Card', '60');
  await expect(page.getByText('Test payment page.')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/app/deposit');
  await button(page, 'View').click();
  await button(page, 'Continue payment').click();

  await page.getByLabel('Card number').fill('4111 1111 1111 1111');
  await button(page, 'Pay €60.00').click();
  await expect(page.getByRole('alert')).toContainText('Only the test cards');
  await page.getByRole('link', {name: '3-D Secure step'}).click();
  await button(page, 'Pay €60.00').click();
  await button(page, 'Approve').click();

  await expect(page.getByText('Deposit complete')).toBeVisible();
  await page.goto('/app/inbox');
  await expect(
    page.getByRole('button', {name: 'Unread: Deposit received'}),
  ).toBeVisible();
  await expectAccessible(page);
});
